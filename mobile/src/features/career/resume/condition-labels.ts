import { EMPLOYMENT_TYPES, REGIONS } from '@sonbit/contract/career-conditions';
import type { Job } from '@sonbit/contract/jobs';
import { t } from 'i18next';
import type { Option } from '@/components/selection-rows';
import type { Formatter } from '@/lib/format';

export function getRegionOptions(): Option<Job['region']>[] {
  return REGIONS.map((value) => ({ value, label: t(`jobs.regions.${value}`) }));
}

export function getEmploymentOptions(): Option<Job['employment']>[] {
  return EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`jobs.employmentTypes.${value}`) }));
}

export function formatSalary({ formatCompactWon }: Formatter, salaryKrw: number | null): string {
  return salaryKrw === null
    ? t('jobs.negotiable')
    : t('jobs.salaryPerYear', { amount: formatCompactWon(salaryKrw) });
}
