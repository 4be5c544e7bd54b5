import { isContentLocked } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import type { IsoDate } from '@sonbit/contract/dates';
import type { Locale } from '@sonbit/contract/locale';
import type { Question } from '@sonbit/contract/questions';
import type { ReviewItem } from '@sonbit/contract/review';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { cards, courses, materials } from '../catalog/tables';
import { selectReviewedQuestions } from '../exams/reviewed-questions';
import { files } from '../files/tables';
import { getFileUrl } from '../files/urls';
import { notes } from '../notes/tables';
import { questions } from '../questions/tables';
import { isInReviewOf } from './conditions';
import { selectMarkedSubtitle } from './marked-subtitle';
import { reviewItems } from './tables';

/** The account that sent a request, with the date and the language of its device. */
export interface Learner {
  account: Account;
  today: IsoDate;
  locale: Locale;
}

interface ItemSelection {
  /** Must restrict the items to those of the learner. */
  condition: SQL | undefined;
  limit: number;
}

type ItemRow = Awaited<ReturnType<typeof selectItemRows>>[number];
type ItemContent = Pick<ReviewItem, 'prompt'> & Partial<ReviewItem>;

const NO_CONTENT = {
  answer: null,
  details: null,
  imageUrl: null,
  question: null,
  file: null,
  subtitle: null,
};

function selectItemRows(db: Executor, locale: Locale, { condition, limit }: ItemSelection) {
  const { accountId, sourceType, sourceId } = reviewItems;
  return db
    .select({
      item: reviewItems,
      note: { text: notes.text, answer: notes.answer, position: notes.position },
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
        requiresVerified: materials.requiresVerified,
      },
      file: { id: files.id, name: files.name },
      subtitle: selectMarkedSubtitle(db, locale),
      questionPurpose: questions.purpose,
      course: { id: courses.id, title: courses.title },
    })
    .from(reviewItems)
    .leftJoin(notes, and(eq(sourceType, 'note'), eq(notes.accountId, accountId), eq(notes.id, sourceId)))
    .leftJoin(cards, and(eq(sourceType, 'card'), eq(cards.id, sourceId)))
    .leftJoin(questions, and(eq(sourceType, 'question'), eq(questions.id, sourceId)))
    .leftJoin(materials, eq(materials.id, reviewItems.materialId))
    .leftJoin(files, eq(files.id, materials.fileId))
    .leftJoin(courses, eq(courses.id, reviewItems.courseId))
    .where(condition)
    .orderBy(reviewItems.dueDate, reviewItems.id)
    .limit(limit);
}

function toQuestionContent(question: Question, { questionPurpose }: ItemRow): ItemContent {
  return {
    prompt: question.text,
    answer: question.answerIndexes?.map((index) => question.options[index]).join('\n') ?? null,
    details: question.explanation ?? null,
    imageUrl: question.imageUrl,
    question: { ...question, isPractice: questionPurpose === 'practice' },
  };
}

/** A later import can lock a marked material, which leaves only its title, or archive it, which closes its files. */
function toLessonContent({ settings }: AppContext, account: Account, row: ItemRow): ItemContent {
  const { material, card, file, subtitle } = row;
  if (!material || isContentLocked(account, material)) return { prompt: material?.title ?? '' };
  const { title, archived } = material;
  if (card) {
    const imageUrl = card.imageFileId && !archived ? getFileUrl(settings, card.imageFileId) : null;
    return { prompt: card.title, details: card.text, imageUrl };
  }
  return { prompt: title, subtitle, file: archived ? null : file };
}

/** Returns items with the current content of their sources, earliest due date first. */
export async function selectReviewItems(
  context: AppContext,
  { account, locale }: Learner,
  selection: ItemSelection,
): Promise<ReviewItem[]> {
  const rows = await selectItemRows(context.db, locale, selection);
  const questionIds = rows
    .filter(({ item }) => item.sourceType === 'question')
    .map(({ item }) => item.sourceId);
  const questionsById = await selectReviewedQuestions(context, account.id, questionIds);

  function getContent(row: ItemRow): ItemContent {
    if (row.note) return { prompt: row.note.text, answer: row.note.answer };
    const question = questionsById.get(row.item.sourceId);
    return question ? toQuestionContent(question, row) : toLessonContent(context, account, row);
  }

  return rows.map((row) => {
    const { item, note, card, material, course } = row;
    const { position } = card ?? note ?? item;
    return {
      ...item,
      ...NO_CONTENT,
      ...getContent(row),
      material: material && { ...material, position },
      course,
    };
  });
}

export async function getReviewItem(
  context: AppContext,
  learner: Learner,
  itemId: string,
): Promise<ReviewItem> {
  const condition = and(eq(reviewItems.id, itemId), isInReviewOf(learner.account.id));
  const [item] = await selectReviewItems(context, learner, { condition, limit: 1 });
  return requireFound(item);
}
