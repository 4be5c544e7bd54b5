import { documentsApi } from '@sonbit/contract/documents';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewList } from '@/components/preview-list';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/section';
import { useApiList } from '@/lib/api/use-api-query';
import { DocumentRow } from './document-row';

export function DocumentsSection(): ReactNode {
  const { t } = useTranslation();
  const documentsQuery = useApiList(documentsApi.listDocuments, { query: {} });
  const openForm = (): void => router.navigate('/documents/new');
  return (
    <Section title={t('documents.title')} action={{ label: t('documents.upload'), onPress: openForm }}>
      <QueryState query={documentsQuery} skeleton={['rows']}>
        {(documents) => (
          <PreviewList
            items={documents}
            renderItem={(document) => <DocumentRow document={document} />}
            emptyRow={{
              icon: FileUp,
              title: t('documents.empty'),
              caption: t('documents.emptyHint'),
              onPress: openForm,
            }}
            action={{ label: t('documents.manage'), onPress: () => router.navigate('/documents') }}
          />
        )}
      </QueryState>
    </Section>
  );
}
