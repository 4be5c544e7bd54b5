import type { JobFilters } from '@sonbit/contract/jobs';
import { buildSearchText } from '@sonbit/contract/search';
import { and, eq, gte, isNull, or, type SQL } from 'drizzle-orm';
import { jobs } from './tables';

export function buildJobSearchText({ title, employerName }: { title: string; employerName: string }): string {
  return buildSearchText(title, employerName);
}

export function buildFilterCondition({
  region,
  employment,
  minSalaryKrw,
  shift,
}: JobFilters): SQL | undefined {
  return and(
    region && eq(jobs.region, region),
    employment && eq(jobs.employment, employment),
    shift && or(isNull(jobs.shift), eq(jobs.shift, shift)),
    minSalaryKrw ? or(isNull(jobs.salaryKrw), gte(jobs.salaryKrw, minSalaryKrw)) : undefined,
  );
}
