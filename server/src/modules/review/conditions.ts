import type { IsoDate } from '@sonbit/contract/dates';
import { and, eq, lte, not, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { buildWithdrawnCondition } from '../exams/reviewed-questions';
import { reviewItems } from './tables';

/** The item of a withdrawn question is hidden, not deleted, so that restoring the question restores it. */
export function isInReviewOf(accountId: string | SQLWrapper): SQL | undefined {
  const isWithdrawn = sql`(${reviewItems.sourceType} = 'question' and ${buildWithdrawnCondition(reviewItems.sourceId)})`;
  return and(eq(reviewItems.accountId, accountId), not(isWithdrawn));
}

export function isDueFor(accountId: string | SQLWrapper, today: IsoDate | SQLWrapper): SQL | undefined {
  return and(isInReviewOf(accountId), lte(reviewItems.dueDate, today));
}
