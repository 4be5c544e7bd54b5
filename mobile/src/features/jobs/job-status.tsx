import { countDaysBetween } from '@sonbit/contract/dates';
import { isJobOpen, type JobSummary } from '@sonbit/contract/jobs';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { ApplicationStatusPill } from './application-status';

const CLOSING_SOON_DAYS = 7;

/** Whether the member has applied, or else when the job closes. */
export function JobStatus({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = getServiceToday();
  const remainingDays = countDaysBetween(today, job.closesOn);
  const status = job.application?.status;
  if (status === 'withdrawn' || status === 'declined') return <ApplicationStatusPill status={status} />;
  if (status) return <Pill tone="success" icon={Check} label={t('jobs.applied')} />;
  if (!isJobOpen(job, today)) return <Pill label={t('jobs.closed')} />;
  if (remainingDays === 0) return <Pill tone="danger" label={t('jobs.closesToday')} />;
  if (remainingDays <= CLOSING_SOON_DAYS)
    return <Pill tone="warning" label={t('jobs.closesIn', { count: remainingDays })} />;
  return <Text variant="caption">{t('jobs.closesOn', { date: formatDate(job.closesOn) })}</Text>;
}
