import { SHIFTS } from '@sonbit/contract/career-conditions';
import type { JobFilters } from '@sonbit/contract/jobs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, FilterChip } from '@/components/chip';
import { getEmploymentOptions, getRegionOptions } from '@/features/career/resume/condition-labels';
import { useFormatter } from '@/lib/format';

const SALARY_STEPS_KRW = [30_000_000, 35_000_000, 40_000_000, 45_000_000, 50_000_000, 60_000_000];

/** A minimum that came from the résumé may lie between the steps. */
function listSalarySteps(selectedKrw: number | undefined): number[] {
  if (!selectedKrw || SALARY_STEPS_KRW.includes(selectedKrw)) return SALARY_STEPS_KRW;
  return [...SALARY_STEPS_KRW, selectedKrw].sort((first, second) => first - second);
}

interface JobFilterChipsProps {
  filters: JobFilters;
  onChange(filters: JobFilters): void;
}

export function JobFilterChips({ filters, onChange }: JobFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCompactWon } = useFormatter();
  const allOption = { value: undefined, label: t('common.all') };
  const shiftOptions = SHIFTS.map((value) => ({ value, label: t(`jobs.shifts.${value}`) }));
  const salaryOptions = listSalarySteps(filters.minSalaryKrw).map((value) => ({
    value,
    label: t('jobs.salaryFrom', { amount: formatCompactWon(value) }),
  }));
  return (
    <ChipRow>
      <FilterChip
        label={t('jobs.region')}
        options={[allOption, ...getRegionOptions()]}
        value={filters.region}
        onChange={(region) => onChange({ ...filters, region })}
      />
      <FilterChip
        label={t('jobs.employment')}
        options={[allOption, ...getEmploymentOptions()]}
        value={filters.employment}
        onChange={(employment) => onChange({ ...filters, employment })}
      />
      <FilterChip
        label={t('jobs.salary')}
        options={[allOption, ...salaryOptions]}
        value={filters.minSalaryKrw}
        onChange={(minSalaryKrw) => onChange({ ...filters, minSalaryKrw })}
      />
      <FilterChip
        label={t('jobs.shift')}
        options={[allOption, ...shiftOptions]}
        value={filters.shift}
        onChange={(shift) => onChange({ ...filters, shift })}
      />
    </ChipRow>
  );
}
