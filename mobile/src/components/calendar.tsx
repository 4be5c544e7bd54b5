import { getMonthStart, type IsoDate, listWeeksOfMonth } from '@sonbit/contract/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServiceToday } from '@/lib/clock';
import { joinCaption, useFormatter } from '@/lib/format';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/theme/tokens';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { LiveText } from './live-text';
import { Text } from './text';
import { Touchable } from './touchable';

const DOT_SIZE = 5;
const WEEK_GAP = 2;

const MONTH_STEPS = {
  previousYear: { icon: ChevronsLeft, monthOffset: -12 },
  previousMonth: { icon: ChevronLeft, monthOffset: -1 },
  nextMonth: { icon: ChevronRight, monthOffset: 1 },
  nextYear: { icon: ChevronsRight, monthOffset: 12 },
};

const useStyles = createStylesHook(({ colors, tints }) => ({
  // Seven touch targets need part of the gutter on the narrowest phone.
  week: { flexDirection: 'row', marginHorizontal: -SPACING.lg },
  cell: { flex: 1, alignItems: 'center' },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  today: { borderWidth: 1, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
  dayOff: { backgroundColor: tints.muted },
  holidayDot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
  dotInDay: { position: 'absolute', bottom: SPACING.xs },
  dotInSelectedDay: { backgroundColor: colors.onSolid },
  dayOffSwatch: { width: SPACING.lg, height: SPACING.lg, borderRadius: SPACING.xs },
  // Room for two lines of holiday names, for the same reason as `weeks`.
  legend: { minHeight: TYPOGRAPHY.caption.lineHeight * 2 },
  // Room for six weeks keeps the month buttons in place while paging.
  weeks: { gap: WEEK_GAP, minHeight: (SIZE.touchTarget + WEEK_GAP) * 6 },
}));

interface CalendarMarks {
  getHolidayName(date: IsoDate): string | undefined;
  isDayOff(date: IsoDate): boolean;
}

export interface CalendarProps {
  value: IsoDate | undefined;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  marks?: CalendarMarks;
  onChange(date: IsoDate): void;
  /** Reports the first day of each month that is shown. Must keep its identity between renders. */
  onMonthChange?(monthStart: IsoDate): void;
}

function clampDate(date: IsoDate, { minDate, maxDate }: CalendarProps): IsoDate {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}

function DayButton({ date, ...props }: CalendarProps & { date: IsoDate }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateWith } = useFormatter();
  const isSelected = date === props.value;
  const isDisabled = date !== clampDate(date, props);
  const holidayName = props.marks?.getHolidayName(date);
  const isDayOff = props.marks?.isDayOff(date);
  const unselectedColor = holidayName ? 'danger' : 'ink';
  return (
    <Touchable
      feedback="fade"
      aria-label={formatDateWith(date, { dateStyle: 'full' })}
      accessibilityHint={holidayName ?? (isDayOff ? t('common.calendar.dayOff') : undefined)}
      disabled={isDisabled}
      style={[
        styles.day,
        isDayOff && styles.dayOff,
        date === getServiceToday() && styles.today,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
      onPress={() => props.onChange(date)}
    >
      <Text variant={isSelected ? 'strong' : 'body'} color={isSelected ? 'onSolid' : unselectedColor}>
        {Number(date.slice(-2))}
      </Text>
      {holidayName ? (
        <View style={[styles.holidayDot, styles.dotInDay, isSelected && styles.dotInSelectedDay]} />
      ) : null}
    </Touchable>
  );
}

function MarksLegend({ marks, dates }: { marks: CalendarMarks; dates: IsoDate[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const holidayNames = new Set(dates.flatMap((date) => marks.getHolidayName(date) ?? []));
  return (
    <Row gap="lg" style={styles.legend}>
      <Row gap="sm">
        <View style={[styles.dayOffSwatch, styles.dayOff]} />
        <Text variant="caption">{t('common.calendar.dayOff')}</Text>
      </Row>
      {holidayNames.size > 0 && (
        <Row gap="sm" isFlexible>
          <View style={styles.holidayDot} />
          <Text variant="caption">{joinCaption(...holidayNames)}</Text>
        </Row>
      )}
    </Row>
  );
}

function WeekRow({
  dates,
  renderCell,
}: {
  dates: IsoDate[];
  renderCell(date: IsoDate): ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {dates.map((date) => (
        <View key={date} style={styles.cell}>
          {renderCell(date)}
        </View>
      ))}
    </View>
  );
}

/** Works on plain dates, so neither the selection nor "today" depends on the device's time zone. */
export function Calendar(props: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateWith } = useFormatter();
  const [monthStart, setMonthStart] = useState(() =>
    getMonthStart(props.value ?? clampDate(getServiceToday(), props)),
  );
  const weeks = listWeeksOfMonth(monthStart);
  const isInMonth = (date: IsoDate): boolean => getMonthStart(date) === monthStart;
  const { marks, onMonthChange } = props;
  useEffect(() => onMonthChange?.(monthStart), [onMonthChange, monthStart]);

  const renderStep = (name: keyof typeof MONTH_STEPS): ReactNode => (
    <IconButton
      icon={MONTH_STEPS[name].icon}
      label={t(`common.calendar.${name}`)}
      isPlain
      onPress={() => setMonthStart(getMonthStart(monthStart, MONTH_STEPS[name].monthOffset))}
    />
  );
  const renderWeekday = (date: IsoDate): ReactNode => (
    <Text variant="label" color="muted">
      {formatDateWith(date, { weekday: 'short' })}
    </Text>
  );
  const renderDay = (date: IsoDate): ReactNode => isInMonth(date) && <DayButton {...props} date={date} />;

  return (
    <Column gap="sm">
      <Row gap="none">
        {renderStep('previousYear')}
        {renderStep('previousMonth')}
        <Column isFlexible>
          <LiveText variant="strong" isCentered>
            {formatDateWith(monthStart, { year: 'numeric', month: 'long' })}
          </LiveText>
        </Column>
        {renderStep('nextMonth')}
        {renderStep('nextYear')}
      </Row>
      <WeekRow dates={weeks[0] ?? []} renderCell={renderWeekday} />
      <View style={styles.weeks}>
        {weeks.map((dates) => (
          <WeekRow key={dates[0]} dates={dates} renderCell={renderDay} />
        ))}
      </View>
      {marks && <MarksLegend marks={marks} dates={weeks.flat().filter(isInMonth)} />}
    </Column>
  );
}
