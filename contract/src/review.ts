import * as z from 'zod';
import { idParamsSchema, idSchema, noContentSchema } from './common';
import { dateSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { materialTypeSchema, positionSchema } from './learning';
import { createPageSchema, pageQuerySchema } from './pagination';

export const FIRST_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 60;

export const REVIEW_SOURCE_TYPES = ['note', 'question', 'card'] as const;

const reviewResultSchema = z.enum(['got-it', 'again']);
export type ReviewResult = z.infer<typeof reviewResultSchema>;

export function computeNextInterval(intervalDays: number, result: ReviewResult): number {
  return result === 'again' ? FIRST_INTERVAL_DAYS : Math.min(intervalDays * 2, MAX_INTERVAL_DAYS);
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
  /** The correct option of a question. */
  answer: z.string().nullable(),
  /** A question's explanation, or a card's Markdown text. */
  details: z.string().nullable(),
  imageUrl: z.string().nullable(),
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

export const reviewApi = {
  listDueItems: defineEndpoint({
    method: 'GET',
    path: '/review-items',
    summary: 'List the items due today or earlier',
    access: 'learning',
    query: pageQuerySchema,
    response: createPageSchema(reviewItemSchema).extend({ dueCount: z.int() }),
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
    summary: 'Add an item that is due today. Marking a source again returns its item.',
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
    response: z.object({ itemCount: z.int() }),
  }),
};
