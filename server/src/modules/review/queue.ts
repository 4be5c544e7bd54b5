import { addDaysToDate, dateSchema, type IsoDate } from '@sonbit/contract/dates';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import {
  computeNextInterval,
  type ReviewItem,
  type ReviewResult,
  type ReviewSchedule,
} from '@sonbit/contract/review';
import { and, count, eq, lte, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { getReviewItem, selectReviewItems } from './item-reads';
import { reviewItems } from './tables';

function isDueFor(accountId: string, today: IsoDate): SQL | undefined {
  return and(eq(reviewItems.accountId, accountId), lte(reviewItems.dueDate, today));
}

export async function listDueItems(
  context: AppContext,
  accountId: string,
  { cursor, limit }: PageQuery,
  today: IsoDate,
): Promise<Page<ReviewItem> & { dueCount: number }> {
  const afterCursor = buildCursorCondition(cursor, {
    columns: [reviewItems.dueDate, reviewItems.id],
    direction: 'asc',
    valueSchema: dateSchema,
  });
  const [items, dueCount] = await Promise.all([
    selectReviewItems(context, accountId, and(isDueFor(accountId, today), afterCursor), limit + 1),
    context.db.$count(reviewItems, isDueFor(accountId, today)),
  ]);
  return {
    ...buildPage(items, { limit, getSortKey: (item) => [item.dueDate, item.id], toItem: (item) => item }),
    dueCount,
  };
}

export async function getReviewSchedule(
  db: Executor,
  accountId: string,
  today: IsoDate,
): Promise<ReviewSchedule> {
  const { dueDate } = reviewItems;
  const days = await db
    .select({ dueDate, itemCount: count() })
    .from(reviewItems)
    .where(eq(reviewItems.accountId, accountId))
    .groupBy(dueDate)
    .orderBy(dueDate);
  const dueCount = days.filter((day) => day.dueDate <= today).reduce((sum, day) => sum + day.itemCount, 0);
  return { dueCount, upcoming: days.filter((day) => day.dueDate > today) };
}

/** An item that is not due stays unchanged, so a retried request cannot double the interval twice. */
export async function gradeReviewItem(
  context: AppContext,
  accountId: string,
  { itemId, result, today }: { itemId: string; result: ReviewResult; today: IsoDate },
): Promise<ReviewItem> {
  const item = await getReviewItem(context, accountId, itemId);
  const intervalDays = computeNextInterval(item.intervalDays, result);
  const schedule = { intervalDays, dueDate: addDaysToDate(today, intervalDays) };
  const { rowCount } = await context.db
    .update(reviewItems)
    .set(schedule)
    .where(and(eq(reviewItems.id, itemId), isDueFor(accountId, today)));
  return rowCount ? { ...item, ...schedule } : getReviewItem(context, accountId, itemId);
}

export async function removeReviewItem(db: Executor, accountId: string, itemId: string): Promise<void> {
  const [removed] = await db
    .delete(reviewItems)
    .where(and(eq(reviewItems.id, itemId), eq(reviewItems.accountId, accountId)))
    .returning({ id: reviewItems.id });
  requireFound(removed);
}
