import type { JobFilters } from '@sonbit/contract/jobs';
import { normalizeSearchText } from '@sonbit/contract/text';
import { and, eq, gte, isNull, or, type SQL } from 'drizzle-orm';
import { hideFromPlanner } from '../../database/planner';
import { createTextSearch, type TextSearch } from '../../database/text-search';
import { jobs } from './tables';

/** Drops spaces, because Korean compounds are written both ways: "피부 관리사" and "피부관리사". */
export function buildJobSearchText({ title, employerName }: { title: string; employerName: string }): string {
  return [title, employerName].map((text) => normalizeSearchText(text).replace(/\s/g, '')).join('\n');
}

/** Every word of `query` must occur in the title or in the employer's name. */
export function parseJobSearch(query: string): TextSearch | undefined {
  // Normalizing comes first because it can add a space: "´" becomes a space and a combining accent.
  const words = normalizeSearchText(query).match(/\S+/g);
  return words ? createTextSearch(words) : undefined;
}

export function buildFilterCondition({
  region,
  employment,
  minSalaryKrw,
  shift,
}: JobFilters): SQL | undefined {
  return and(
    region && eq(jobs.region, hideFromPlanner(region, 'text')),
    employment && eq(jobs.employment, employment),
    shift && or(isNull(jobs.shift), eq(jobs.shift, shift)),
    minSalaryKrw ? or(isNull(jobs.salaryKrw), gte(jobs.salaryKrw, minSalaryKrw)) : undefined,
  );
}
