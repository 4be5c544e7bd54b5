import { addDaysToDate, countDaysBetween, type IsoDate, WEEKDAYS } from '@sonbit/contract/dates';
import { listDates } from '@sonbit/contract/leave-rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormatter } from '@/lib/format';
import { CompactFontScale } from '@/theme/font-scale';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';

const TILE_MARGIN = 2;

const useStyles = createStylesHook(({ colors, shadows }) => ({
  // A week wraps where seven touch targets do not fit.
  week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_MARGIN },
  target: { width: '14.28%', padding: TILE_MARGIN },
  tile: { alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.tile },
  marked: { backgroundColor: colors.primary },
  unmarked: { boxShadow: shadows.sunken },
}));

interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

interface RosterPickerProps {
  period: DateRange;
  markedDates: IsoDate[];
  onToggle(date: IsoDate): void;
}

function DayToggle({
  date,
  isMarked,
  onPress,
}: {
  date: IsoDate;
  isMarked: boolean;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const { formatDateWith } = useFormatter();
  const color = isMarked ? 'onSolid' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isMarked}
      aria-label={formatDateWith(date, { dateStyle: 'full' })}
      feedback="fade"
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.tile, isMarked ? styles.marked : styles.unmarked]}>
        <Text variant="axis" color={color}>
          {formatDateWith(date, { weekday: 'short' })}
        </Text>
        <Text variant="strong" color={color}>
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
}

function splitIntoWeeks(period: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  for (let start = period.start; start <= period.end; start = addDaysToDate(start, WEEKDAYS.length)) {
    const endOffset = Math.min(WEEKDAYS.length - 1, countDaysBetween(start, period.end));
    weeks.push({ start, end: addDaysToDate(start, endOffset) });
  }
  return weeks;
}

/** A toggle for each date, seven to a row. With several rows, each has its date range as a caption. */
export function RosterPicker({ period, markedDates, onToggle }: RosterPickerProps): ReactNode {
  const styles = useStyles();
  const { formatDateRange } = useFormatter();
  const weeks = splitIntoWeeks(period);
  return (
    <CompactFontScale>
      {weeks.map(({ start, end }) => (
        <Column key={start} gap="none">
          {weeks.length > 1 && <Text variant="footnote">{formatDateRange(start, end)}</Text>}
          <View style={styles.week}>
            {listDates(start, end).map((date) => (
              <DayToggle
                key={date}
                date={date}
                isMarked={markedDates.includes(date)}
                onPress={() => onToggle(date)}
              />
            ))}
          </View>
        </Column>
      ))}
    </CompactFontScale>
  );
}
