import type { Account } from '@sonbit/contract/auth';
import { FIRST_INTERVAL_DAYS, type ReviewItem, type ReviewMark } from '@sonbit/contract/review';
import { and, eq, not } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { splitIntoBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import { findPreviousCreate } from '../../database/idempotency';
import { getOnlyRow } from '../../database/queries';
import { commonErrors, requireFound } from '../../http/common-errors';
import { lockAccount } from '../auth/accounts';
import { getReadableMaterial } from '../catalog/access';
import { cards } from '../catalog/tables';
import { assertQuestionsReviewable } from '../exams/reviewed-questions';
import { findNote } from '../notes/note-reads';
import { getReviewItem, type Learner } from './item-reads';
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
  { sourceType, sourceId, position }: ReviewMark,
  now: Date,
): Promise<ReviewSource> {
  if (sourceType === 'question') {
    const [source] = await resolveQuestions(tx, account, [sourceId], now);
    return requireFound(source);
  }
  if (sourceType === 'note') {
    const note = await findNote(tx, account.id, sourceId);
    if (!note || note.deleted) throw commonErrors.create('not_found');
    return { sourceType, sourceId, materialId: note.materialId };
  }
  const [card] = await tx.select({ materialId: cards.materialId }).from(cards).where(eq(cards.id, sourceId));
  const material = await getReadableMaterial(tx, account, card?.materialId ?? sourceId);
  return { sourceType, sourceId, materialId: material.id, position: card ? null : position };
}

/** A source that already has an item gets no second one: that item starts again, due today. */
function upsertItems(
  db: Executor,
  { account, today }: Learner,
  sources: ReviewSource[],
): Promise<{ id: string }[]> {
  const schedule = { intervalDays: FIRST_INTERVAL_DAYS, dueDate: today };
  const { accountId, sourceType, sourceId, position } = reviewItems;
  return db
    .insert(reviewItems)
    .values(sources.map((source) => ({ ...source, ...schedule, accountId: account.id })))
    .onConflictDoUpdate({ target: [accountId, sourceType, sourceId, position], set: schedule })
    .returning({ id: reviewItems.id });
}

async function addSources(
  { db }: AppContext,
  learner: Learner,
  sources: ReviewSource[],
): Promise<{ itemCount: number }> {
  await db.transaction(async (tx) => {
    // Two requests that update the same items in different orders would otherwise deadlock.
    await lockAccount(tx, learner.account.id);
    for (const batch of splitIntoBatches(sources)) await upsertItems(tx, learner, batch);
  });
  return { itemCount: sources.length };
}

export async function markForReview(
  context: AppContext,
  learner: Learner,
  mark: ReviewMark,
): Promise<ReviewItem> {
  const { account } = learner;
  const { id } = await context.db.transaction(async (tx) => {
    const previous = await findPreviousCreate(tx, reviewItems, { id: mark.id, accountId: account.id });
    if (previous) return previous;
    // Serialized with note writes, so that an item cannot outlive a note that is being deleted.
    await lockAccount(tx, account.id);
    const source = await resolveSource(tx, account, mark, context.clock.now());
    return getOnlyRow(await upsertItems(tx, learner, [{ ...source, id: mark.id }]));
  });
  return getReviewItem(context, learner, id);
}

export async function addQuestions(
  context: AppContext,
  learner: Learner,
  questionIds: string[],
): Promise<{ itemCount: number }> {
  const sources = await resolveQuestions(context.db, learner.account, questionIds, context.clock.now());
  return addSources(context, learner, sources);
}

export async function addDeck(
  context: AppContext,
  learner: Learner,
  materialId: string,
): Promise<{ itemCount: number }> {
  const { type } = await getReadableMaterial(context.db, learner.account, materialId);
  if (type !== 'card') throw commonErrors.create('not_found');
  const deckCards = await context.db
    .select({ id: cards.id })
    .from(cards)
    .where(and(eq(cards.materialId, materialId), not(cards.archived)));
  const sources = deckCards.map(({ id }): ReviewSource => ({ sourceType: 'card', sourceId: id, materialId }));
  return addSources(context, learner, sources);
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
