import type { JobFilters } from '@sonbit/contract/jobs';
import { normalizeSearchText } from '@sonbit/contract/text';
import { and, eq, gte, isNull, like, or, type SQL } from 'drizzle-orm';
import { buildSearchPattern } from '../../database/queries';
import { jobs } from './tables';

/** Drops spaces, because Korean compounds are written both ways: "피부 관리사" and "피부관리사". */
export function buildJobSearchText({ title, employerName }: { title: string; employerName: string }): string {
  return [title, employerName].map((text) => normalizeSearchText(text).replace(/\s/g, '')).join('\n');
}

/** Every word of `q` must occur in the title or in the employer's name. */
export function buildSearchCondition({
  q = '',
  region,
  employment,
  minSalaryKrw,
  shift,
}: JobFilters & { q?: string }): SQL | undefined {
  const words = q.match(/\S+/g) ?? [];
  return and(
    ...words.map((word) => like(jobs.searchText, buildSearchPattern(word))),
    region && eq(jobs.region, region),
    employment && eq(jobs.employment, employment),
    shift && or(isNull(jobs.shift), eq(jobs.shift, shift)),
    minSalaryKrw ? or(isNull(jobs.salaryKrw), gte(jobs.salaryKrw, minSalaryKrw)) : undefined,
  );
}
