import * as z from 'zod';
import { idParamsSchema, idSchema, noContentSchema } from './common';
import { addDaysToDate, dateSchema, type IsoDate } from './dates';
import { defineEndpoint } from './endpoint';
import { materialTypeSchema, positionSchema } from './learning';
import { createPageSchema, DEFAULT_PAGE_SIZE, pageQuerySchema } from './pagination';
import { questionSchema } from './questions';

export const FIRST_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 60;
/** Above the usual limit, so that one request caches the due items for reading offline. */
export const MAX_DUE_PAGE_SIZE = 300;
const MAX_ADDED_QUESTIONS = 100;

export const REVIEW_SOURCE_TYPES = ['note', 'question', 'card'] as const;

const reviewResultSchema = z.enum(['got-it', 'again']);
export type ReviewResult = z.infer<typeof reviewResultSchema>;

export function computeNextInterval(intervalDays: number, result: ReviewResult): number {
  return result === 'again' ? FIRST_INTERVAL_DAYS : Math.min(intervalDays * 2, MAX_INTERVAL_DAYS);
}

/** Returns the interval and the due date of an item after it is graded on `today`. */
export function computeSchedule(
  item: Pick<ReviewItem, 'intervalDays'>,
  result: ReviewResult,
  today: IsoDate,
): Pick<ReviewItem, 'intervalDays' | 'dueDate'> {
  const intervalDays = computeNextInterval(item.intervalDays, result);
  return { intervalDays, dueDate: addDaysToDate(today, intervalDays) };
}

const reviewItemSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  sourceType: z.enum(REVIEW_SOURCE_TYPES),
  /** A note, question or card id. For a document or a video, the material id. */
  sourceId: idSchema,
  intervalDays: z.int(),
  dueDate: dateSchema,
  /** A question, a card's title, a note's text, or a material's title. */
  prompt: z.string(),
  /** A note's answer, or a question's correct options with one on each line. */
  answer: z.string().nullable(),
  /** A question's explanation or a card's text, in Markdown. */
  details: z.string().nullable(),
  imageUrl: z.string().nullable(),
  question: questionSchema.extend({ isPractice: z.boolean() }).nullable(),
  /** The PDF of a marked page, or the video of a marked second. */
  file: z.object({ id: idSchema, name: z.string() }).nullable(),
  /** What is said at a marked second of a video. */
  subtitle: z.string().nullable(),
  material: z
    .object({ id: idSchema, title: z.string(), type: materialTypeSchema, position: z.int().nullable() })
    .nullable(),
  course: z.object({ id: idSchema, title: z.string() }).nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

const reviewMarkSchema = z.object({
  id: idSchema.optional(),
  sourceType: z.enum(REVIEW_SOURCE_TYPES),
  sourceId: idSchema,
  position: positionSchema.optional(),
});
export type ReviewMark = z.infer<typeof reviewMarkSchema>;

const reviewScheduleSchema = z.object({
  dueCount: z.int(),
  /** Future due dates in ascending order. */
  upcoming: z.array(z.object({ dueDate: dateSchema, itemCount: z.int() })),
});
export type ReviewSchedule = z.infer<typeof reviewScheduleSchema>;

const addedItemsSchema = z.object({ itemCount: z.int() });

export const reviewApi = {
  listDueItems: defineEndpoint({
    method: 'GET',
    path: '/review-items',
    summary: 'List the items due today or earlier',
    access: 'learning',
    query: pageQuerySchema.extend({
      limit: z.coerce.number<number>().int().min(1).max(MAX_DUE_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
      /** Also lists the items that become due within this many days. `dueCount` does not count them. */
      daysAhead: z.coerce.number<number>().int().min(0).max(MAX_INTERVAL_DAYS).default(0),
    }),
    response: createPageSchema(reviewItemSchema).extend({ dueCount: z.int() }),
  }),
  listItems: defineEndpoint({
    method: 'GET',
    path: '/review-items/all',
    summary: 'List every item, earliest due date first',
    access: 'learning',
    query: pageQuerySchema,
    response: createPageSchema(reviewItemSchema),
  }),
  getSchedule: defineEndpoint({
    method: 'GET',
    path: '/review-items/schedule',
    summary: 'Count the items due now and on each later date',
    access: 'learning',
    response: reviewScheduleSchema,
  }),
  markForReview: defineEndpoint({
    method: 'POST',
    path: '/review-items',
    summary: 'Add an item that is due today. Marking a source again restarts its item.',
    access: 'learning',
    body: reviewMarkSchema,
    response: reviewItemSchema,
    status: 201,
  }),
  gradeItem: defineEndpoint({
    method: 'POST',
    path: '/review-items/:id/grade',
    summary: 'Reschedule a due item. An item that is not due is returned unchanged.',
    access: 'learning',
    params: idParamsSchema,
    body: z.object({ result: reviewResultSchema }),
    response: reviewItemSchema,
  }),
  removeItem: defineEndpoint({
    method: 'DELETE',
    path: '/review-items/:id',
    summary: 'Remove an item from review',
    access: 'learning',
    params: idParamsSchema,
    response: noContentSchema,
  }),
  addWrongAnswers: defineEndpoint({
    method: 'POST',
    path: '/attempts/:id/review',
    summary: 'Add the wrong answers of a graded attempt to review',
    access: 'learning',
    params: idParamsSchema,
    query: z.object({ includeUnanswered: z.union([z.boolean(), z.stringbool()]).default(true) }),
    response: addedItemsSchema,
  }),
  addQuestions: defineEndpoint({
    method: 'POST',
    path: '/review-items/questions',
    summary: 'Add practice questions, or questions of a graded attempt, to review',
    access: 'learning',
    body: z.object({ questionIds: z.array(idSchema).min(1).max(MAX_ADDED_QUESTIONS) }),
    response: addedItemsSchema,
  }),
  addDeck: defineEndpoint({
    method: 'POST',
    path: '/materials/:id/review',
    summary: 'Add every card of a deck to review',
    access: 'learning',
    params: idParamsSchema,
    response: addedItemsSchema,
  }),
};
