import { addDaysToDate, getWeekStart } from '@sonbit/contract/dates';
import type { ProgramFilter } from '@sonbit/contract/training';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { CalendarSheet } from '@/components/date-field';
import { OptionSheet } from '@/components/option-sheet';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { useDisclosure } from '@/lib/use-disclosure';

const PRESETS = ['any', 'thisWeek', 'nextWeek', 'next30Days'] as const;
const CHOICES = [...PRESETS, 'custom'] as const;

type DateRange = Pick<ProgramFilter, 'from' | 'to'>;

function getPresetRanges(): Record<(typeof PRESETS)[number], DateRange> {
  const today = getServiceToday();
  const monday = getWeekStart(today);
  return {
    any: {},
    thisWeek: { from: monday, to: addDaysToDate(monday, 6) },
    nextWeek: { from: addDaysToDate(monday, 7), to: addDaysToDate(monday, 13) },
    next30Days: { from: today, to: addDaysToDate(today, 30) },
  };
}

export function DateFilter({
  range: { from, to },
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const optionSheet = useDisclosure();
  const calendarSheet = useDisclosure();
  const presetRanges = getPresetRanges();
  const choice =
    PRESETS.find((name) => presetRanges[name].from === from && presetRanges[name].to === to) ?? 'custom';

  function getChipLabel(): string {
    if (!from || !to) return t('training.filters.date');
    return choice === 'custom' ? formatDateRange(from, to) : t(`training.filters.dates.${choice}`);
  }

  return (
    <>
      <Chip label={getChipLabel()} isSelected={choice !== 'any'} hasMenu onPress={optionSheet.open} />
      {optionSheet.isOpen && (
        <OptionSheet
          label={t('training.filters.date')}
          options={CHOICES.map((value) => ({ value, label: t(`training.filters.dates.${value}`) }))}
          value={choice}
          onChange={(value) => (value === 'custom' ? calendarSheet.open() : onChange(presetRanges[value]))}
          onClose={optionSheet.close}
        />
      )}
      {calendarSheet.isOpen && (
        <CalendarSheet
          title={t('training.filters.dates.custom')}
          value={choice === 'custom' ? from : undefined}
          minDate={getServiceToday()}
          onChange={(date) => onChange({ from: date, to: date })}
          onClose={calendarSheet.close}
        />
      )}
    </>
  );
}
