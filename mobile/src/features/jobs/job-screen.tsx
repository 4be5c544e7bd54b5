import { isJobOpen, type Job, jobsApi } from '@sonbit/contract/jobs';
import { router, useLocalSearchParams } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FIELD_STYLES } from '@/components/cover';
import { CoverHeader, DetailHeader } from '@/components/header';
import { Column, Row } from '@/components/layout';
import { Markdown } from '@/components/markdown';
import { Pill } from '@/components/pill';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TimeZoneNote } from '@/components/time-zone-note';
import { ConditionRow, ConditionRows } from '@/features/career/resume/condition-rows';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { JobStatus } from './job-status';

function JobHeader({ job }: { job: Job | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!job) return <DetailHeader title={t('jobs.job')} parentHref="/jobs" />;
  if (!job.fieldTag) return <CoverHeader parentHref="/jobs" fieldTag="clinic-service" icon={Briefcase} />;
  return <CoverHeader parentHref="/jobs" fieldTag={job.fieldTag} />;
}

function JobContent({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { fieldTag, description, region, employment, shift, salaryKrw } = job;
  const closingDate = useFormatter().formatDateWithWeekday(job.closesOn);

  return (
    <>
      <Column gap="none">
        <Text role="heading" variant="title">
          {job.title}
        </Text>
        <Text color="muted">{job.employerName}</Text>
      </Column>
      <Row gap="sm" isWrapping>
        {fieldTag && <Pill tone={FIELD_STYLES[fieldTag].tone} label={t(`common.fields.${fieldTag}`)} />}
        <JobStatus job={job} />
        {job.archived && <Pill label={t('jobs.archived')} />}
      </Row>
      <Card>
        <ConditionRows
          region={region}
          employment={employment}
          shift={shift}
          salaryKrw={salaryKrw}
          salaryLabel={t('jobs.salary')}
        />
        {!job.archived && (
          <>
            <ConditionRow label={t('jobs.closingDate')} value={closingDate} />
            <TimeZoneNote />
          </>
        )}
      </Card>
      {description ? (
        <Section title={t('jobs.description')}>
          <Markdown text={description} />
        </Section>
      ) : null}
    </>
  );
}

function MainAction({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { application, archived } = job;
  const isClosed = archived || !isJobOpen(job, getServiceToday());
  return (
    <>
      {isClosed && (
        <Banner icon={Lock} tone="muted" message={t(archived ? 'jobs.archivedHint' : 'jobs.closedHint')} />
      )}
      {application ? (
        <Button
          variant="secondary"
          label={t('jobs.viewApplication')}
          onPress={() => router.navigate(`/applications/${application.id}`)}
        />
      ) : (
        <Button
          icon={Send}
          label={t('jobs.apply.title')}
          isDisabled={isClosed}
          onPress={() => router.navigate(`/jobs/${job.id}/apply`)}
        />
      )}
    </>
  );
}

export function JobScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const jobQuery = useApiQuery(jobsApi.getJob, { params: { id } });
  const job = getVisibleData(jobQuery);
  return (
    <Screen
      header={<JobHeader job={job} />}
      footer={job && <MainAction job={job} />}
      onRefresh={jobQuery.refetch}
    >
      <QueryState query={jobQuery} skeleton={['coverCard', 'rows']}>
        {(data) => <JobContent job={data} />}
      </QueryState>
    </Screen>
  );
}
