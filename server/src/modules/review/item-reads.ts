import type { ReviewItem } from '@sonbit/contract/review';
import { and, eq, not, or, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { requireFound } from '../../http/common-errors';
import { accounts } from '../auth/tables';
import { cards, courses, materials } from '../catalog/tables';
import { selectReviewedQuestions } from '../exams/reviewed-questions';
import { getFileUrl } from '../files/urls';
import { notes } from '../notes/tables';
import { reviewItems } from './tables';

// A later import can lock a marked card's material. The item then shows only the material's title.
const isMaterialUnlocked = or(not(materials.requiresVerified), eq(accounts.verified, true));

/** Returns items with the content of their sources, earliest due date first. */
export async function selectReviewItems(
  context: AppContext,
  accountId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<ReviewItem[]> {
  const { db, settings } = context;
  const rows = await db
    .select({
      item: reviewItems,
      noteText: notes.text,
      card: {
        title: cards.title,
        text: cards.text,
        position: cards.position,
        imageFileId: cards.imageFileId,
      },
      material: {
        id: materials.id,
        title: materials.title,
        type: materials.type,
        archived: materials.archived,
      },
      course: { id: courses.id, title: courses.title },
    })
    .from(reviewItems)
    .innerJoin(accounts, eq(accounts.id, reviewItems.accountId))
    .leftJoin(
      notes,
      and(
        eq(reviewItems.sourceType, 'note'),
        eq(notes.accountId, reviewItems.accountId),
        eq(notes.id, reviewItems.sourceId),
      ),
    )
    .leftJoin(materials, eq(materials.id, reviewItems.materialId))
    .leftJoin(
      cards,
      and(eq(reviewItems.sourceType, 'card'), eq(cards.id, reviewItems.sourceId), isMaterialUnlocked),
    )
    .leftJoin(courses, eq(courses.id, reviewItems.courseId))
    .where(condition)
    .orderBy(reviewItems.dueDate, reviewItems.id)
    .limit(limit);

  const questions = await selectReviewedQuestions(
    context,
    accountId,
    rows.map(({ item }) => item.sourceId),
  );
  return rows
    .map((row) => ({ ...row, question: questions.get(row.item.sourceId) }))
    .map(({ item: { position, ...item }, question, noteText, card, material, course }) => ({
      ...item,
      prompt: question?.text ?? card?.title ?? noteText ?? material?.title ?? '',
      answer: question?.answerIndexes?.map((index) => question.options[index]).join(', ') ?? null,
      details: question?.explanation ?? card?.text ?? null,
      imageUrl: card?.imageFileId && !material?.archived ? getFileUrl(settings, card.imageFileId) : null,
      material: material && { ...material, position: card?.position ?? position },
      course,
    }));
}

export async function getReviewItem(
  context: AppContext,
  accountId: string,
  itemId: string,
): Promise<ReviewItem> {
  const [item] = await selectReviewItems(
    context,
    accountId,
    and(eq(reviewItems.id, itemId), eq(reviewItems.accountId, accountId)),
    1,
  );
  return requireFound(item);
}
