import { getMonthStart, type IsoDate, listWeeksOfMonth } from '@sonbit/contract/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const MONTH_STEPS = {
  previousYear: { icon: ChevronsLeft, monthOffset: -12 },
  previousMonth: { icon: ChevronLeft, monthOffset: -1 },
  nextMonth: { icon: ChevronRight, monthOffset: 1 },
  nextYear: { icon: ChevronsRight, monthOffset: 12 },
};

const useStyles = createStylesHook(({ colors }) => ({
  // Seven touch targets need part of the gutter on the narrowest phone.
  week: { flexDirection: 'row', marginHorizontal: -SPACING.lg },
  cell: { flex: 1, alignItems: 'center' },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  today: { borderWidth: 1, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
  // Room for six weeks keeps the month buttons in place while paging.
  weeks: { minHeight: SIZE.touchTarget * 6 },
}));

export interface CalendarProps {
  value: IsoDate | undefined;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onChange(date: IsoDate): void;
}

function clampDate(date: IsoDate, { minDate, maxDate }: CalendarProps): IsoDate {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}

function DayButton({ date, ...props }: CalendarProps & { date: IsoDate }): ReactNode {
  const styles = useStyles();
  const { formatDateWith } = useFormatter();
  const isSelected = date === props.value;
  const isDisabled = date !== clampDate(date, props);
  return (
    <Touchable
      feedback="fade"
      aria-label={formatDateWith(date, { dateStyle: 'full' })}
      disabled={isDisabled}
      style={[
        styles.day,
        date === getServiceToday() && styles.today,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
      onPress={() => props.onChange(date)}
    >
      <Text variant={isSelected ? 'strong' : 'body'} color={isSelected ? 'onSolid' : 'ink'}>
        {Number(date.slice(-2))}
      </Text>
    </Touchable>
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
  const renderDay = (date: IsoDate): ReactNode =>
    getMonthStart(date) === monthStart && <DayButton {...props} date={date} />;

  return (
    <Column gap="sm">
      <Row gap="none">
        {renderStep('previousYear')}
        {renderStep('previousMonth')}
        <Column isFlexible>
          <Text variant="strong" aria-live="polite" isCentered>
            {formatDateWith(monthStart, { year: 'numeric', month: 'long' })}
          </Text>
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
    </Column>
  );
}
