import { getServiceDate } from '@sonbit/contract/dates';
import { type Application, canWithdrawApplication, jobsApi } from '@sonbit/contract/jobs';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { LabeledText } from '@/components/labeled-text';
import { ListCard, ListRow } from '@/components/list-card';
import { Pill } from '@/components/pill';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { ResumeDocument } from '@/features/career/resume/resume-document';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useFormatter } from '@/lib/format';
import { useDisclosure } from '@/lib/use-disclosure';
import { APPLICATION_STATUS_STYLES } from './application-status';
import { JobRow } from './job-row';
import { WithdrawSheet } from './withdraw-sheet';

function ApplicationContent({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const { job, jobId, status, decisionReason, resume, createdAt } = application;
  const date = useFormatter().formatDate(getServiceDate(new Date(createdAt)));
  return (
    <>
      <ListCard>
        <JobRow
          job={job}
          pill={job.archived && <Pill label={t('jobs.archived')} />}
          onPress={() => router.navigate(`/jobs/${jobId}`)}
        />
        <ListRow
          {...APPLICATION_STATUS_STYLES[status]}
          title={t(`jobs.statuses.${status}.label`)}
          caption={t(`jobs.statuses.${status}.hint`)}
        />
      </ListCard>
      {decisionReason ? (
        <Card>
          <LabeledText label={t('jobs.applications.employerMessage')} text={decisionReason} />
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
  const withdrawSheet = useDisclosure();
  const canWithdraw = application && canWithdrawApplication(application);
  return (
    <Screen
      header={<DetailHeader title={t('jobs.applications.detail')} parentHref="/applications" />}
      onRefresh={applicationQuery.refetch}
    >
      <QueryState query={applicationQuery} skeleton={['rows', 'heading', 'page']}>
        {(data) => <ApplicationContent application={data} />}
      </QueryState>
      {canWithdraw && (
        <TextButton tone="danger" label={t('jobs.withdraw.action')} onPress={withdrawSheet.open} />
      )}
      {withdrawSheet.isOpen && <WithdrawSheet applicationId={id} onClose={withdrawSheet.close} />}
    </Screen>
  );
}
