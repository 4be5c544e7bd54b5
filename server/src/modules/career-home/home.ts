import type { Account } from '@sonbit/contract/auth';
import type { CareerHome } from '@sonbit/contract/career-home';
import { getServiceDate } from '@sonbit/contract/dates';
import { toJobFilters } from '@sonbit/contract/jobs';
import { and, count, eq, gte, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { definePreparedQuery } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { accounts } from '../auth/tables';
import { buildProfileRow, toProfile } from '../career/profiles';
import { profiles, qualifications, resumes, skills, workPositions } from '../career/tables';
import { listMatchingJobs } from '../jobs/job-list';
import { applications, jobs } from '../jobs/tables';

const ACCOUNT_ID = sql.placeholder('accountId');

const getSummaryQuery = definePreparedQuery((db) =>
  db
    .select({
      storedProfile: profiles,
      preferredConditions: resumes,
      positionCount: db.$count(workPositions, eq(workPositions.accountId, ACCOUNT_ID)),
      skillCount: db.$count(skills, eq(skills.accountId, ACCOUNT_ID)),
      applicationCount: db.$count(applications, eq(applications.accountId, ACCOUNT_ID)),
      openJobCount: db.$count(jobs, and(not(jobs.archived), gte(jobs.closesOn, sql.placeholder('today')))),
    })
    .from(accounts)
    .leftJoin(profiles, eq(profiles.accountId, accounts.id))
    .leftJoin(resumes, eq(resumes.accountId, accounts.id))
    .where(eq(accounts.id, ACCOUNT_ID))
    .prepare('career_summary'),
);

const getQualificationCountsQuery = definePreparedQuery((db) =>
  db
    .select({ status: qualifications.verifyStatus, rowCount: count() })
    .from(qualifications)
    .where(eq(qualifications.accountId, ACCOUNT_ID))
    .groupBy(qualifications.verifyStatus)
    .prepare('qualification_counts'),
);

export async function getCareerHome(
  { db, clock, settings }: AppContext,
  account: Account,
): Promise<CareerHome> {
  const today = getServiceDate(clock.now());
  const [[summary], statusCounts] = await Promise.all([
    getSummaryQuery(db).execute({ accountId: account.id, today }),
    getQualificationCountsQuery(db).execute({ accountId: account.id }),
  ]);
  const { storedProfile, preferredConditions, ...counts } = requireFound(summary);
  return {
    ...counts,
    preferredConditions,
    profile: toProfile(settings, buildProfileRow(account, storedProfile)),
    qualificationCounts: Object.fromEntries(statusCounts.map(({ status, rowCount }) => [status, rowCount])),
    matchingJobs: await listMatchingJobs(db, account.id, toJobFilters(preferredConditions), today),
  };
}
