import { getServiceDate } from '@sonbit/contract/dates';
import type { CourseSummary } from '@sonbit/contract/learning';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { useFormatter } from '@/lib/format';
import { getOpenAssignment } from './assignment-status';

/** Explains why a course that was studied before shows as unfinished. */
export function RenewalBanner({ course }: { course: CourseSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const countsFrom = getOpenAssignment(course)?.countsFrom;
  if (!countsFrom) return null;
  const date = formatDate(getServiceDate(new Date(countsFrom)));
  return <Banner icon={Repeat} tone="violet" message={t('learning.countsFrom', { date })} />;
}
