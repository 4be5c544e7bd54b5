import { canUseFeature } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { and, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { examAttempts, questionVersions } from './tables';

/** True if an attempt that matches `attemptCondition` asked any version of the question `questionId`. */
export function buildAskedCondition(questionId: SQLWrapper, attemptCondition: SQL | undefined): SQL {
  return sql`${questionId} in (
    select asked.question_id
    from ${examAttempts} join ${questionVersions} asked on asked.id = any(${examAttempts.questionVersionIds})
    where ${attemptCondition}
  )`;
}

/** An exam question's picture opens only for an account that was asked the question. */
export async function canReadExamPicture(
  { db }: AppContext,
  account: Account,
  fileId: string,
): Promise<boolean> {
  if (!canUseFeature(account, 'learning')) return false;
  const wasAsked = buildAskedCondition(questionVersions.questionId, eq(examAttempts.accountId, account.id));
  return (await db.$count(questionVersions, and(eq(questionVersions.imageFileId, fileId), wasAsked))) > 0;
}
