import type { IsoDate } from '@sonbit/contract/dates';
import type { LeaveCalendar, LeaveType } from '@sonbit/contract/leave';
import { countWorkingDays, type LeavePeriod, type SkippedRange } from '@sonbit/contract/leave-rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { LiveText } from '@/components/live-text';
import { Text } from '@/components/text';
import { useFormatter } from '@/lib/format';
import { useLeaveBalance } from './queries';
import { RosterPicker } from './roster-picker';

function BalanceCaption({ year, requestedDays }: { year: number; requestedDays: number }): ReactNode {
  const { t } = useTranslation();
  const { data: balance } = useLeaveBalance(year);
  if (balance === undefined) return null;
  const remainingDays = balance?.remainingDays ?? 0;
  const daysAfter = remainingDays - requestedDays;
  return (
    <Text variant="label" color={daysAfter < 0 ? 'danger' : 'muted'}>
      {daysAfter < 0
        ? t('leave.form.balanceUse', { year, remainingDays, requestedDays })
        : t('leave.form.balanceAfter', { year, remainingDays, daysAfter })}
    </Text>
  );
}

function RangesCaption({
  ranges,
  textKey,
}: {
  ranges: SkippedRange[];
  textKey: 'notCounted' | 'holidays';
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  if (ranges.length === 0) return null;
  const descriptions = ranges.map(({ start, end, holidayName }) =>
    t('leave.form.skippedRange', {
      dates: formatDateRange(start, end),
      cause: holidayName ?? t('leave.form.dayOff'),
    }),
  );
  return (
    <Text variant="caption">
      {t(`leave.form.${textKey}`, { dates: descriptions.join(t('leave.form.rangeSeparator')) })}
    </Text>
  );
}

interface WorkingDaysCardProps {
  /** Must be valid. */
  period: LeavePeriod;
  workingDates: IsoDate[] | undefined;
  calendar: LeaveCalendar;
  type: LeaveType;
  onToggleDate(date: IsoDate): void;
}

/** Counts a request on the device, with the rule that the server applies. Rostered staff mark their days here. */
export function WorkingDaysCard({
  period,
  workingDates,
  calendar,
  type,
  onToggleDate,
}: WorkingDaysCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { days, daysByYear, yearWithoutHolidays } = countWorkingDays({ ...period, workingDates }, calendar);
  const usualDaysOff = countWorkingDays(period, calendar).skippedRanges;
  const label = t(workingDates ? 'leave.rosteredDays' : 'leave.workingDays');

  return (
    <Card>
      <Row accessible role="group" aria-label={`${label}: ${formatNumber(days)}`} justify="space-between">
        <Text variant="strong">{label}</Text>
        <LiveText variant="number" color="primary" style={{ flexShrink: 0 }}>
          {formatNumber(days)}
        </LiveText>
      </Row>
      {workingDates ? (
        <>
          <RosterPicker period={period} markedDates={workingDates} onToggle={onToggleDate} />
          <Text variant="caption">{t('leave.form.rosterHint')}</Text>
          <RangesCaption textKey="holidays" ranges={usualDaysOff.filter(({ holidayName }) => holidayName)} />
        </>
      ) : (
        <RangesCaption textKey="notCounted" ranges={usualDaysOff} />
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
