import { getServiceDate } from '@sonbit/contract/dates';
import { type Application, canWithdrawApplication, jobsApi } from '@sonbit/contract/jobs';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { ListCard, ListRow } from '@/components/list-card';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ResumeDocument } from '@/features/career/resume/resume-document';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useFormatter } from '@/lib/format';
import { APPLICATION_STATUS_STYLES } from './application-status';
import { JobRow } from './job-row';
import { WithdrawButton } from './withdraw-button';

function ApplicationContent({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { job, jobId, status, decisionReason, resume, createdAt } = application;
  const date = useFormatter().formatDate(getServiceDate(new Date(createdAt)));
  return (
    <>
      <ListCard>
        <JobRow job={job} onPress={() => router.push(`/jobs/${jobId}`)} />
        <ListRow
          {...APPLICATION_STATUS_STYLES[status]}
          title={t(`jobs.statuses.${status}.label`)}
          caption={t(`jobs.statuses.${status}.hint`)}
        />
      </ListCard>
      {decisionReason ? (
        <Card>
          <Text variant="label">{t('jobs.applications.employerMessage')}</Text>
          <Text selectable>{decisionReason}</Text>
        </Card>
      ) : null}
      <Section title={t('jobs.applications.sentResume', { date })}>
        <ResumeDocument resume={resume} />
      </Section>
    </>
  );
}

export function ApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const applicationQuery = useApiQuery(jobsApi.getApplication, { params: { id } });
  const application = getVisibleData(applicationQuery);
  return (
    <Screen
      header={<DetailHeader title={t('jobs.applications.detail')} parentHref="/applications" />}
      footer={application && canWithdrawApplication(application) && <WithdrawButton applicationId={id} />}
      onRefresh={applicationQuery.refetch}
    >
      <QueryState query={applicationQuery} skeleton={['rows', 'heading', 'page']}>
        {(data) => <ApplicationContent application={data} />}
      </QueryState>
    </Screen>
  );
}
