import { addDaysToDate, dateSchema } from '@sonbit/contract/dates';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import {
  computeSchedule,
  type ReviewItem,
  type ReviewResult,
  type ReviewSchedule,
} from '@sonbit/contract/review';
import { and, count, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { isDueFor, isInReviewOf } from './conditions';
import { getReviewItem, type Learner, selectReviewItems } from './item-reads';
import { reviewItems } from './tables';

async function listItemPage(
  context: AppContext,
  learner: Learner,
  { cursor, limit }: PageQuery,
  condition: SQL | undefined,
): Promise<Page<ReviewItem>> {
  const afterCursor = buildCursorCondition(cursor, {
    columns: [reviewItems.dueDate, reviewItems.id],
    direction: 'asc',
    valueSchema: dateSchema,
  });
  const items = await selectReviewItems(context, learner, {
    condition: and(condition, afterCursor),
    limit: limit + 1,
  });
  return buildPage(items, { limit, getSortKey: (item) => [item.dueDate, item.id], toItem: (item) => item });
}

export function listAllItems(
  context: AppContext,
  learner: Learner,
  query: PageQuery,
): Promise<Page<ReviewItem>> {
  return listItemPage(context, learner, query, isInReviewOf(learner.account.id));
}

export async function listDueItems(
  context: AppContext,
  learner: Learner,
  { daysAhead, ...pageQuery }: PageQuery & { daysAhead: number },
): Promise<Page<ReviewItem> & { dueCount: number }> {
  const { account, today } = learner;
  const [page, dueCount] = await Promise.all([
    listItemPage(context, learner, pageQuery, isDueFor(account.id, addDaysToDate(today, daysAhead))),
    context.db.$count(reviewItems, isDueFor(account.id, today)),
  ]);
  return { ...page, dueCount };
}

export async function getReviewSchedule(db: Executor, { account, today }: Learner): Promise<ReviewSchedule> {
  const { dueDate } = reviewItems;
  const days = await db
    .select({ dueDate, itemCount: count() })
    .from(reviewItems)
    .where(isInReviewOf(account.id))
    .groupBy(dueDate)
    .orderBy(dueDate);
  const dueCount = days.filter((day) => day.dueDate <= today).reduce((sum, day) => sum + day.itemCount, 0);
  return { dueCount, upcoming: days.filter((day) => day.dueDate > today) };
}

/** An item that is not due stays unchanged, so a retried request cannot double the interval twice. */
export async function gradeReviewItem(
  context: AppContext,
  learner: Learner,
  itemId: string,
  result: ReviewResult,
): Promise<ReviewItem> {
  const { account, today } = learner;
  const item = await getReviewItem(context, learner, itemId);
  const schedule = computeSchedule(item, result, today);
  const { rowCount } = await context.db
    .update(reviewItems)
    .set(schedule)
    .where(and(eq(reviewItems.id, itemId), isDueFor(account.id, today)));
  return rowCount ? { ...item, ...schedule } : getReviewItem(context, learner, itemId);
}

export async function removeReviewItem(db: Executor, accountId: string, itemId: string): Promise<void> {
  const [removed] = await db
    .delete(reviewItems)
    .where(and(eq(reviewItems.id, itemId), eq(reviewItems.accountId, accountId)))
    .returning({ id: reviewItems.id });
  requireFound(removed);
}
