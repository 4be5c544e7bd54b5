import 'dayjs/locale/zh-tw';
import type { IsoDate } from '@sonbit/contract/dates';
import type { Locale } from '@sonbit/contract/locale';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DatePicker, { type DateType } from 'react-native-ui-datepicker';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { useLocale } from '@/lib/i18n';
import { useTheme } from '@/theme/theme-provider';
import { RADIUS, SIZE, TYPOGRAPHY } from '@/theme/tokens';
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

export default function Calendar({ value, onChange, ...limits }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateWith } = useFormatter();
  const locale = useLocale();
  const [month, setMonth] = useState(() =>
    dayjs(value ?? clampDate(getServiceToday(), limits)).startOf('month'),
  );
  const monthStart = toIsoDate(month);
  const isValueInMonth = value !== undefined && month.isSame(value, 'month');
  const styles = useMemo(
    () => ({
      weekday_label: { ...TYPOGRAPHY.label, color: colors.muted },
      day: { borderRadius: RADIUS.tile },
      day_label: { ...TYPOGRAPHY.body, color: colors.ink },
      today: { borderWidth: 1, borderColor: colors.primary },
      disabled_label: { color: colors.muted, opacity: 0.45 },
      ...(isValueInMonth && {
        selected: { backgroundColor: colors.primary },
        selected_label: { ...TYPOGRAPHY.strong, color: colors.onSolid },
      }),
    }),
    [colors, isValueInMonth],
  );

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
        So `date` alone selects the month, and it is drawn as selected only when it is the value.
      */}
      <DatePicker
        key={monthStart}
        mode="single"
        hideHeader
        firstDayOfWeek={1}
        locale={DAYJS_LOCALES[locale]}
        date={isValueInMonth ? value : monthStart}
        disabledDates={(date) => clampDate(toIsoDate(date), limits) !== toIsoDate(date)}
        containerHeight={SIZE.touchTarget * 7}
        styles={styles}
        onChange={({ date }) => onChange(toIsoDate(date))}
      />
    </Column>
  );
}
