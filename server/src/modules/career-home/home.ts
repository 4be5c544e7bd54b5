import type { Account } from '@sonbit/contract/auth';
import type { CareerHome } from '@sonbit/contract/career-home';
import { getServiceDate } from '@sonbit/contract/dates';
import { toJobFilters } from '@sonbit/contract/jobs';
import { sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { defineSqlQuery, getOnlyRow } from '../../database/queries';
import { getOwnProfile } from '../career/profiles';
import { listMatchingJobs } from '../jobs/job-list';

const IS_OWN_ROW = sql`account_id = ${sql.placeholder('accountId')}`;

const selectSummary = defineSqlQuery<Omit<CareerHome, 'profile' | 'matchingJobs'>>(
  'career_home',
  sql`select
    (
      select json_build_object(
        'prefRegion', pref_region, 'prefEmployment', pref_employment,
        'prefMinSalaryKrw', pref_min_salary_krw, 'prefShift', pref_shift
      )
      from resumes where ${IS_OWN_ROW}
    ) as "preferredConditions",
    (select count(*)::int from work_positions where ${IS_OWN_ROW}) as "positionCount",
    (select count(*)::int from skills where ${IS_OWN_ROW}) as "skillCount",
    (
      select coalesce(json_object_agg(verify_status, row_count), '{}')
      from (select verify_status, count(*) as row_count from qualifications where ${IS_OWN_ROW} group by 1) statuses
    ) as "qualificationCounts",
    (select count(*)::int from applications where ${IS_OWN_ROW}) as "applicationCount",
    (
      select coalesce(sum(job_count), 0)::int from job_counts where closes_on >= ${sql.placeholder('today')}
    ) as "openJobCount"`,
);

export async function getCareerHome(context: AppContext, account: Account): Promise<CareerHome> {
  const { db, clock } = context;
  const today = getServiceDate(clock.now());
  const summary = getOnlyRow(await selectSummary(db, { accountId: account.id, today }));
  const [profile, matchingJobs] = await Promise.all([
    getOwnProfile(context, account),
    listMatchingJobs(db, account.id, toJobFilters(summary.preferredConditions), today),
  ]);
  return { ...summary, profile, matchingJobs };
}
