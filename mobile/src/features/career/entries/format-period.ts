import type { WorkPosition } from '@sonbit/contract/career-entries';
import type { IsoDate } from '@sonbit/contract/dates';
import { t } from 'i18next';
import type { Formatter } from '@/lib/format';

/** "Mar 2021" */
export function formatMonth({ formatDateWith }: Formatter, date: IsoDate): string {
  return formatDateWith(date, { year: 'numeric', month: 'short' });
}

/** "Mar 2021 – Present" */
export function formatPeriod(
  formatter: Formatter,
  { startDate, endDate }: Pick<WorkPosition, 'startDate' | 'endDate'>,
): string {
  const end = endDate ? formatMonth(formatter, endDate) : t('career.workHistory.present');
  return `${formatMonth(formatter, startDate)} – ${end}`;
}
