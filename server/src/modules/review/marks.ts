import type { Account } from '@sonbit/contract/auth';
import type { IsoDate } from '@sonbit/contract/dates';
import { FIRST_INTERVAL_DAYS, type ReviewItem, type ReviewMark } from '@sonbit/contract/review';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { splitIntoBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import { findPreviousCreate } from '../../database/idempotency';
import { getOnlyRow } from '../../database/queries';
import { commonErrors, requireFound } from '../../http/common-errors';
import { lockAccount } from '../auth/accounts';
import { getReadableMaterial } from '../catalog/access';
import { cards } from '../catalog/tables';
import { assertQuestionsReviewable, listWrongQuestionIds } from '../exams/reviewed-questions';
import { findNote } from '../notes/note-reads';
import { getReviewItem } from './item-reads';
import { reviewItems } from './tables';

type ReviewSource = Omit<typeof reviewItems.$inferInsert, 'accountId' | 'intervalDays' | 'dueDate'>;

async function resolveQuestions(
  db: Executor,
  account: Account,
  questionIds: string[],
  now: Date,
): Promise<ReviewSource[]> {
  const questions = await assertQuestionsReviewable(db, account, questionIds, now);
  return questions.map(({ id, courseId }) => ({ sourceType: 'question', sourceId: id, courseId }));
}

/** Throws unless `account` may read the marked source. */
async function resolveSource(
  tx: Executor,
  account: Account,
  mark: ReviewMark,
  now: Date,
): Promise<ReviewSource> {
  if (mark.sourceType === 'question')
    return requireFound((await resolveQuestions(tx, account, [mark.sourceId], now))[0]);
  if (mark.sourceType === 'note') {
    const note = await findNote(tx, account.id, mark.sourceId);
    if (!note || note.deleted) throw commonErrors.create('not_found');
    return { ...mark, materialId: note.materialId, position: note.position };
  }
  const [card] = await tx
    .select({ materialId: cards.materialId })
    .from(cards)
    .where(eq(cards.id, mark.sourceId));
  const material = await getReadableMaterial(tx, account, card?.materialId ?? mark.sourceId);
  return { ...mark, materialId: material.id };
}

/** A source that already has an item keeps its schedule, and takes the new position or question text. */
function upsertItems(
  db: Executor,
  accountId: string,
  sources: ReviewSource[],
  dueDate: IsoDate,
): Promise<{ id: string }[]> {
  return db
    .insert(reviewItems)
    .values(sources.map((source) => ({ ...source, accountId, intervalDays: FIRST_INTERVAL_DAYS, dueDate })))
    .onConflictDoUpdate({
      target: [reviewItems.accountId, reviewItems.sourceType, reviewItems.sourceId],
      set: {
        position: sql`coalesce(excluded.position, ${reviewItems.position})`,
        question: sql`excluded.question`,
      },
    })
    .returning({ id: reviewItems.id });
}

export async function markForReview(
  context: AppContext,
  account: Account,
  mark: ReviewMark,
  today: IsoDate,
): Promise<ReviewItem> {
  const { id } = await context.db.transaction(async (tx) => {
    const previous = await findPreviousCreate(tx, reviewItems, { id: mark.id, accountId: account.id });
    if (previous) return previous;
    // Serialized with note writes, so that an item cannot outlive a note that is being deleted.
    await lockAccount(tx, account.id);
    const source = await resolveSource(tx, account, mark, context.clock.now());
    return getOnlyRow(await upsertItems(tx, account.id, [source], today));
  });
  return getReviewItem(context, account.id, id);
}

export async function addWrongAnswers(
  context: AppContext,
  account: Account,
  attemptId: string,
  today: IsoDate,
): Promise<{ itemCount: number }> {
  const questionIds = await listWrongQuestionIds(context, account.id, attemptId, { includeUnanswered: true });
  const sources = await resolveQuestions(context.db, account, questionIds, context.clock.now());
  for (const batch of splitIntoBatches(sources)) await upsertItems(context.db, account.id, batch, today);
  return { itemCount: sources.length };
}

export async function removeNoteMark(tx: Executor, accountId: string, noteId: string): Promise<void> {
  await tx
    .delete(reviewItems)
    .where(
      and(
        eq(reviewItems.accountId, accountId),
        eq(reviewItems.sourceType, 'note'),
        eq(reviewItems.sourceId, noteId),
      ),
    );
}
