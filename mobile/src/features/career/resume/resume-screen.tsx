import { careerApi } from '@sonbit/contract/career';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useApiQuery } from '@/lib/api/use-api-query';
import { ResumeDocument } from './resume-document';

export function ResumeScreen(): ReactNode {
  const { t } = useTranslation();
  const resumeQuery = useApiQuery(careerApi.getResume, {});
  return (
    <Screen
      header={<DetailHeader title={t('career.resume.title')} parentHref="/career" />}
      footer={
        getVisibleData(resumeQuery) && (
          <Button
            icon={Pencil}
            label={t('career.resume.edit')}
            onPress={() => router.navigate('/resume/edit')}
          />
        )
      }
      onRefresh={resumeQuery.refetch}
    >
      <QueryState query={resumeQuery} skeleton={['page']}>
        {(resume) => (
          <>
            {!resume.savedAt && <Banner icon={Info} message={t('career.resume.unsavedHint')} />}
            <ResumeDocument resume={resume} />
            <Text variant="caption" isCentered>
              {t('career.resume.sourceHint')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
