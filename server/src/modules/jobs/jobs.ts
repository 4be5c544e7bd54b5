import type { Job } from '@sonbit/contract/jobs';
import { and, eq, isNotNull, not, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { applications, jobs } from './tables';

/** The fields of a `JobSummary`. The query must left-join `applications` on `isApplicationOf`. */
export const JOB_SUMMARY_COLUMNS = {
  id: jobs.id,
  title: jobs.title,
  employerName: jobs.employerName,
  region: jobs.region,
  employment: jobs.employment,
  shift: jobs.shift,
  salaryKrw: jobs.salaryKrw,
  closesOn: jobs.closesOn,
  archived: jobs.archived,
  application: { id: applications.id, status: applications.status },
};

export function isApplicationOf(accountId: string): SQL | undefined {
  return and(eq(applications.accountId, accountId), eq(applications.jobId, jobs.id));
}

/** An archived job stays readable for the members who applied for it. */
export async function getJob(db: Executor, accountId: string, jobId: string): Promise<Job> {
  const [job] = await db
    .select({ ...JOB_SUMMARY_COLUMNS, description: jobs.description, fieldTag: jobs.fieldTag })
    .from(jobs)
    .leftJoin(applications, isApplicationOf(accountId))
    .where(and(eq(jobs.id, jobId), or(not(jobs.archived), isNotNull(applications.id))));
  return requireFound(job);
}
