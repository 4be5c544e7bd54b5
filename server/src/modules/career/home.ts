import type { Account } from '@sonbit/contract/auth';
import type { CareerHome } from '@sonbit/contract/career-home';
import { getServiceDate } from '@sonbit/contract/dates';
import { toJobFilters } from '@sonbit/contract/jobs';
import { count, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { countOpenJobs, listMatchingJobs } from '../jobs/jobs';
import { applications } from '../jobs/tables';
import { getOwnProfile } from './profiles';
import { findResumeRow } from './resumes';
import { qualifications, skills, workPositions } from './tables';

async function countQualificationsByStatus(
  db: Executor,
  accountId: string,
): Promise<CareerHome['qualificationCounts']> {
  const rows = await db
    .select({ status: qualifications.verifyStatus, rowCount: count() })
    .from(qualifications)
    .where(eq(qualifications.accountId, accountId))
    .groupBy(qualifications.verifyStatus);
  return Object.fromEntries(rows.map(({ status, rowCount }) => [status, rowCount]));
}

export async function getCareerHome(context: AppContext, account: Account): Promise<CareerHome> {
  const accountId = account.id;
  const { db, clock } = context;
  const today = getServiceDate(clock.now());
  const preferredConditions = (await findResumeRow(db, accountId)) ?? null;
  return {
    profile: await getOwnProfile(context, account),
    preferredConditions,
    positionCount: await db.$count(workPositions, eq(workPositions.accountId, accountId)),
    skillCount: await db.$count(skills, eq(skills.accountId, accountId)),
    qualificationCounts: await countQualificationsByStatus(db, accountId),
    applicationCount: await db.$count(applications, eq(applications.accountId, accountId)),
    openJobCount: await countOpenJobs(db, today),
    matchingJobs: await listMatchingJobs(db, accountId, toJobFilters(preferredConditions), today),
  };
}
