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
import DatePicker from 'react-native-ui-datepicker';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { useLocale } from '@/lib/i18n';
import { useTheme } from '@/theme/theme-provider';
import { RADIUS, SIZE, TYPOGRAPHY } from '@/theme/tokens';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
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

export default function Calendar({ value, minDate, maxDate, onChange }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateWith } = useFormatter();
  const locale = useLocale();
  const [month, setMonth] = useState(() => dayjs(value ?? getServiceToday()).startOf('month'));
  const monthStart = month.format(ISO_DATE_FORMAT);
  const styles = useMemo(
    () => ({
      weekday_label: { ...TYPOGRAPHY.label, color: colors.muted },
      day: { borderRadius: RADIUS.tile },
      day_label: { ...TYPOGRAPHY.body, color: colors.ink },
      today: { borderWidth: 1, borderColor: colors.primary },
      selected: { backgroundColor: colors.primary },
      selected_label: { ...TYPOGRAPHY.strong, color: colors.onSolid },
      disabled_label: { color: colors.muted, opacity: 0.45 },
    }),
    [colors],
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
      <DatePicker
        key={monthStart}
        mode="single"
        hideHeader
        firstDayOfWeek={1}
        locale={DAYJS_LOCALES[locale]}
        month={month.month()}
        year={month.year()}
        date={value}
        minDate={minDate}
        maxDate={maxDate}
        containerHeight={SIZE.touchTarget * 7}
        styles={styles}
        onChange={({ date }) => onChange(dayjs(date).format(ISO_DATE_FORMAT))}
      />
    </Column>
  );
}
