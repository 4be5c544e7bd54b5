import type { Job } from '@sonbit/contract/jobs';
import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';

/** The fields of a `JobSummary`, from the row named `jobs`. */
export function buildSummaryColumns(accountId: string): SQL {
  return sql`id, title, employer_name as "employerName", region, employment, shift,
    salary_krw as "salaryKrw", to_json(closes_on) as "closesOn",
    (
      select json_build_object('id', id, 'status', status) from applications
      where account_id = ${accountId} and job_id = jobs.id
    ) as application`;
}

export function hasApplicationOf(accountId: string): SQL {
  return sql`jobs.id in (select job_id from applications where account_id = ${accountId})`;
}

/** An archived job stays readable for the members who applied for it. */
export async function getJob(db: Executor, accountId: string, jobId: string): Promise<Job> {
  const { rows } = await db.execute<Job>(
    sql`select ${buildSummaryColumns(accountId)}, description, field_tag as "fieldTag" from jobs
      where id = ${jobId} and (not archived or ${hasApplicationOf(accountId)})`,
  );
  return requireFound(rows[0]);
}
