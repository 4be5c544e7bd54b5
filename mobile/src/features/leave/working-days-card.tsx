import { type LeaveType, leaveApi } from '@sonbit/contract/leave';
import {
  countWorkingDays,
  getYearOfDate,
  type LeavePeriod,
  type SkippedRange,
  type WorkingDayCount,
} from '@sonbit/contract/leave-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { QueryState } from '@/components/query-state';
import { Text } from '@/components/text';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useFormatter } from '@/lib/format';
import { useLeaveBalance } from './queries';

function BalanceCaption({ year, requestedDays }: { year: number; requestedDays: number }): ReactNode {
  const { t } = useTranslation();
  const { data: balance } = useLeaveBalance(year);
  if (balance === undefined) return null;
  const remainingDays = balance?.remainingDays ?? 0;
  return (
    <Text variant="caption" color={requestedDays > remainingDays ? 'danger' : 'muted'}>
      {t('leave.form.balanceUse', { year, requestedDays, remainingDays })}
    </Text>
  );
}

function CountSummary({ count, type }: { count: WorkingDayCount; type: LeaveType }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatter();
  const { days, daysByYear, skippedRanges, yearWithoutHolidays } = count;
  const label = t('leave.workingDays');

  function describeRange({ start, end, holidayName }: SkippedRange): string {
    const cause = holidayName ?? t('leave.form.dayOff');
    return t('leave.form.skippedRange', { dates: formatDateRange(start, end), cause });
  }

  return (
    <Card>
      <Row
        accessible
        role="group"
        aria-label={`${label}: ${formatNumber(days)}`}
        aria-live="polite"
        justify="space-between"
      >
        <Text variant="strong">{label}</Text>
        <Text variant="number" color="primary">
          {formatNumber(days)}
        </Text>
      </Row>
      {skippedRanges.length > 0 && (
        <Text variant="caption">
          {t('leave.form.notCounted', {
            dates: skippedRanges.map(describeRange).join(t('leave.form.rangeSeparator')),
          })}
        </Text>
      )}
      {yearWithoutHolidays !== undefined && (
        <Text variant="caption" color="warning">
          {t('leave.form.holidaysNotLoaded', { year: yearWithoutHolidays })}
        </Text>
      )}
      {type === 'annual' &&
        Object.entries(daysByYear).map(([year, requestedDays]) => (
          <BalanceCaption key={year} year={Number(year)} requestedDays={requestedDays} />
        ))}
    </Card>
  );
}

/** Counts a valid `period` on the device, with the rule that the server applies. */
export function WorkingDaysCard({ period, type }: { period: LeavePeriod; type: LeaveType }): ReactNode {
  const calendarQuery = useApiQuery(leaveApi.getCalendar, {
    query: { startYear: getYearOfDate(period.start) },
  });
  return (
    <QueryState query={calendarQuery} skeleton={['card']}>
      {(calendar) => <CountSummary count={countWorkingDays(period, calendar)} type={type} />}
    </QueryState>
  );
}
