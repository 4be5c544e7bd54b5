import type { Answer, SolvedQuestion } from '@sonbit/contract/questions';
import type { AppContext } from '@sonbit/server/context';
import { getOnlyRow } from '@sonbit/server/database/queries';
import { cards, courses, materials } from '@sonbit/server/modules/catalog/tables';
import { exams } from '@sonbit/server/modules/exams/tables';
import { questions } from '@sonbit/server/modules/questions/tables';
import { and, eq, inArray } from 'drizzle-orm';
import type { MaterialPosition } from './histories';

// The API exposes neither import keys nor answer keys, so these functions read the tables.

export async function getMaterialId({ db }: AppContext, materialKey: string): Promise<string> {
  return getOnlyRow(await db.select().from(materials).where(eq(materials.key, materialKey))).id;
}

export async function getCourseId({ db }: AppContext, courseKey: string): Promise<string> {
  return getOnlyRow(await db.select().from(courses).where(eq(courses.key, courseKey))).id;
}

export async function getExamId(context: AppContext, courseKey: string): Promise<string> {
  const courseId = await getCourseId(context, courseKey);
  return getOnlyRow(await context.db.select().from(exams).where(eq(exams.courseId, courseId))).id;
}

/** `cardId` is undefined for a document or a video. */
export async function resolveAnchor(
  context: AppContext,
  { materialKey, position }: MaterialPosition,
): Promise<{ materialId: string; cardId?: string; position: number }> {
  const materialId = await getMaterialId(context, materialKey);
  const [card] = await context.db
    .select()
    .from(cards)
    .where(and(eq(cards.materialId, materialId), eq(cards.position, position)));
  return { materialId, cardId: card?.id, position };
}

export function buildWrongAnswer({
  answerIndexes,
  options,
}: Pick<SolvedQuestion, 'answerIndexes' | 'options'>): Answer {
  return answerIndexes.map((answerIndex) => (answerIndex + 1) % options.length);
}

/** Returns an answer for each of `askedQuestions`, which is correct except at `wrongQuestionIndexes`. */
export async function buildAnswers(
  { db }: AppContext,
  askedQuestions: { id: string }[],
  wrongQuestionIndexes: number[],
): Promise<Answer[]> {
  const questionIds = askedQuestions.map(({ id }) => id);
  const rows = await db.select().from(questions).where(inArray(questions.id, questionIds));
  return questionIds.map((questionId, index) => {
    const question = getOnlyRow(rows.filter(({ id }) => id === questionId));
    return wrongQuestionIndexes.includes(index) ? buildWrongAnswer(question) : question.answerIndexes;
  });
}
