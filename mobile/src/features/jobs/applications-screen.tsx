import { getServiceDate } from '@sonbit/contract/dates';
import { type ApplicationSummary, jobsApi } from '@sonbit/contract/jobs';
import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { useApiList } from '@/lib/api/use-api-query';
import { useFormatter } from '@/lib/format';
import { ApplicationStatusPill } from './application-status';
import { JobRow } from './job-row';

function ApplicationRow({ application }: { application: ApplicationSummary }): ReactNode {
  const { t } = useTranslation();
  const { id, job, status, createdAt } = application;
  const date = useFormatter().formatDate(getServiceDate(new Date(createdAt)));
  return (
    <JobRow
      job={job}
      caption={`${job.employerName}\n${t('jobs.applications.appliedOn', { date })}`}
      pill={<ApplicationStatusPill status={status} />}
      onPress={() => router.navigate(`/applications/${id}`)}
    />
  );
}

export function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const applicationsQuery = useApiList(jobsApi.listApplications, { query: {} });
  return (
    <Screen layout="list" header={<DetailHeader title={t('jobs.applications.title')} parentHref="/career" />}>
      <VirtualList
        query={applicationsQuery}
        variant="rows"
        empty={{
          icon: Send,
          tone: 'violet',
          title: t('jobs.applications.empty'),
          message: t('jobs.applications.emptyHint'),
          action: { label: t('jobs.browse'), onPress: () => router.navigate('/jobs') },
        }}
        renderItem={(application) => <ApplicationRow application={application} />}
      />
    </Screen>
  );
}
