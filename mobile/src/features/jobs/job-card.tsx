import type { JobSummary } from '@sonbit/contract/jobs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { formatSalary } from '@/features/career/resume/condition-labels';
import { useFormatter } from '@/lib/format';
import { EmployerAvatar } from './job-row';
import { JobStatus } from './job-status';

export function JobCard({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card onPress={() => router.navigate(`/jobs/${job.id}`)}>
      <Row>
        <EmployerAvatar employerName={job.employerName} />
        <Column gap="none" isFlexible>
          <Text variant="strong" numberOfLines={3}>
            {job.title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {job.employerName}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" isWrapping>
        <Pill label={t(`jobs.regions.${job.region}`)} />
        <Pill label={t(`jobs.employmentTypes.${job.employment}`)} />
        {job.shift && <Pill label={t(`jobs.shifts.${job.shift}`)} />}
      </Row>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="strong" color="primary">
          {formatSalary(formatter, job.salaryKrw)}
        </Text>
        <JobStatus job={job} />
      </Row>
    </Card>
  );
}
