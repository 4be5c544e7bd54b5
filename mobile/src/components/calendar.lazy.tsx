import 'dayjs/locale/zh-tw';
import type { IsoDate } from '@sonbit/contract/dates';
import type { Locale } from '@sonbit/contract/locale';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DatePicker, { type CalendarDay, type DateType } from 'react-native-ui-datepicker';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { useLocale } from '@/lib/i18n';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/theme/tokens';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

const DAYJS_LOCALES: Record<Locale, string> = {
  ko: 'ko',
  en: 'en',
  ja: 'ja',
  'zh-Hans': 'zh',
  'zh-Hant': 'zh-tw',
};

const useStyles = createStylesHook(({ colors }) => ({
  // Seven touch targets need part of the gutter on the narrowest phone.
  picker: { marginHorizontal: -SPACING.lg },
  weekday: { ...TYPOGRAPHY.label, color: colors.muted },
  day: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));

export interface CalendarProps {
  value: IsoDate | undefined;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onChange(date: IsoDate): void;
}

function clampDate(date: IsoDate, { minDate, maxDate }: Pick<CalendarProps, 'minDate' | 'maxDate'>): IsoDate {
  if (minDate && date < minDate) return minDate;
  return maxDate && date > maxDate ? maxDate : date;
}

function toIsoDate(date: DateType): IsoDate {
  return dayjs(date).format('YYYY-MM-DD');
}

/** The picker's own cell would mark today by the device's clock and time zone. */
function DayCell({ day, value }: { day: CalendarDay; value: IsoDate | undefined }): ReactNode {
  const styles = useStyles();
  const date = toIsoDate(day.date);
  const isSelected = date === value;
  const isToday = date === getServiceToday();
  return (
    <View
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
        day.isDisabled && styles.disabled,
      ]}
    >
      <Text variant={isSelected ? 'strong' : 'body'} color={isSelected ? 'onSolid' : 'ink'}>
        {day.text}
      </Text>
    </View>
  );
}

export default function Calendar({ value, onChange, ...limits }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateWith } = useFormatter();
  const locale = useLocale();
  const [month, setMonth] = useState(() =>
    dayjs(value ?? clampDate(getServiceToday(), limits)).startOf('month'),
  );
  const monthStart = toIsoDate(month);
  const renderDay = (day: CalendarDay): ReactNode => <DayCell day={day} value={value} />;

  return (
    <Column gap="xs">
      {/* The picker's own header has English-only accessibility labels. */}
      <Row gap="none">
        <IconButton
          icon={ChevronsLeft}
          label={t('common.calendar.previousYear')}
          isPlain
          onPress={() => setMonth(month.add(-1, 'year'))}
        />
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          isPlain
          onPress={() => setMonth(month.add(-1, 'month'))}
        />
        <Column isFlexible>
          <Text variant="strong" aria-live="polite" isCentered>
            {formatDateWith(monthStart, { year: 'numeric', month: 'long' })}
          </Text>
        </Column>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          isPlain
          onPress={() => setMonth(month.add(1, 'month'))}
        />
        <IconButton
          icon={ChevronsRight}
          label={t('common.calendar.nextYear')}
          isPlain
          onPress={() => setMonth(month.add(1, 'year'))}
        />
      </Row>
      {/*
        The picker ignores `month={0}`, January, and its `minDate` and `maxDate` move the shown month.
        So `date` only chooses the month, and `DayCell` draws the selection.
      */}
      <DatePicker
        key={monthStart}
        mode="single"
        hideHeader
        firstDayOfWeek={1}
        locale={DAYJS_LOCALES[locale]}
        date={monthStart}
        disabledDates={(date) => clampDate(toIsoDate(date), limits) !== toIsoDate(date)}
        containerHeight={SIZE.touchTarget * 7}
        style={styles.picker}
        styles={{ weekday_label: styles.weekday }}
        components={{ Day: renderDay }}
        onChange={({ date }) => onChange(toIsoDate(date))}
      />
    </Column>
  );
}
