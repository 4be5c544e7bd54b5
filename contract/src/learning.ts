import * as z from 'zod';
import { certificateIdSchema } from './certificates';
import { fieldTagSchema, idParamsSchema, idSchema, noContentSchema } from './common';
import { dateSchema, timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { fileDetailsSchema } from './files';
import { createPageSchema, pageQuerySchema } from './pagination';
import { searchQuerySchema } from './text';
import { playedRangeSchema, reportedRangesSchema, subtitleTrackSchema } from './video';

const SECONDS_PER_DAY = 86_400;

export const MATERIAL_TYPES = ['card', 'document', 'video'] as const;
export const materialTypeSchema = z.enum(MATERIAL_TYPES);
export type MaterialType = z.infer<typeof materialTypeSchema>;

export const MAX_POSITION = SECONDS_PER_DAY;
/** A zero-based card or page index, or a second of a video. */
export const positionSchema = z.int().min(0).max(MAX_POSITION);
const positionParameterSchema = z.coerce.number<number>().int().min(0).max(MAX_POSITION);

const assignmentSchema = z.object({
  dueDate: dateSchema.nullable(),
  /** Only study from this time on counts, in the assignment and in the progress shown with it. */
  countsFrom: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

const lessonProgressSchema = z.object({
  completed: z.boolean(),
  positionSec: z.int(),
  /** The zero-based card or page. */
  pageIndex: z.int(),
  playedRanges: z.array(playedRangeSchema),
  updatedAt: timestampSchema,
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

const storedProgressSchema = lessonProgressSchema.extend({ accountId: idSchema, materialId: idSchema });
export type StoredProgress = z.infer<typeof storedProgressSchema>;

const materialSummarySchema = z.object({
  id: idSchema,
  orgId: idSchema.nullable(),
  type: materialTypeSchema,
  title: z.string(),
  fieldTag: fieldTagSchema,
  requiresVerified: z.boolean(),
  /** The number of cards, pages or seconds. 0 for a PDF whose pages could not be counted. */
  length: z.int(),
  progress: lessonProgressSchema.nullable(),
  assignment: assignmentSchema.nullable(),
});
export type MaterialSummary = z.infer<typeof materialSummarySchema>;

const cardSchema = z.object({
  id: idSchema,
  title: z.string(),
  text: z.string(),
  imageUrl: z.string().nullable(),
});
export type Card = z.infer<typeof cardSchema>;

const deckBodySchema = z.object({
  cards: z.array(cardSchema),
  /** Present only if `cards` is one page of a longer deck. */
  page: z
    .object({
      /** The position of the first of `cards`. */
      offset: z.int(),
      /** The positions of the requested card and of the cards on which the account has notes. */
      anchors: z.array(z.object({ cardId: idSchema, position: z.int() })),
    })
    .optional(),
});

const deckQuerySchema = z.object({
  /** Limits a deck to one page: that of `cardId`, or else of `position`, or else of the saved card. */
  paged: z.union([z.boolean(), z.stringbool()]).default(false),
  cardId: idSchema.optional(),
  position: positionParameterSchema.optional(),
});
export type DeckQuery = z.infer<typeof deckQuerySchema>;

/** `courseId` is the course in which the account is taking the material, which supplies the next lesson. */
const materialBaseSchema = materialSummarySchema.extend({ courseId: idSchema.nullable() });
export type ContinueItem = z.infer<typeof materialBaseSchema>;

const materialSchema = z.discriminatedUnion('type', [
  materialBaseSchema.extend({ type: z.literal('card'), body: deckBodySchema }),
  materialBaseSchema.extend({
    type: z.literal('document'),
    body: z.object({ documentUrl: z.string(), file: fileDetailsSchema }),
  }),
  materialBaseSchema.extend({
    type: z.literal('video'),
    body: z.object({
      videoUrl: z.string(),
      videoUrlExpiresAt: timestampSchema,
      durationSec: z.int(),
      subtitles: z.array(subtitleTrackSchema),
      file: fileDetailsSchema,
    }),
  }),
]);
export type Material<Type extends MaterialType = MaterialType> = Extract<
  z.infer<typeof materialSchema>,
  { type: Type }
>;

const courseSummarySchema = z.object({
  id: idSchema,
  orgId: idSchema.nullable(),
  title: z.string(),
  fieldTag: fieldTagSchema,
  coverUrl: z.string().nullable(),
  lessonIds: z.array(idSchema),
  completedLessonIds: z.array(idSchema),
  completedLessonCount: z.int(),
  completionPercent: z.int(),
  examId: idSchema.nullable(),
  examPassed: z.boolean(),
  assignment: assignmentSchema.nullable(),
});
export type CourseSummary = z.infer<typeof courseSummarySchema>;

const courseExamSchema = z.object({
  id: idSchema,
  title: z.string(),
  questionCount: z.int(),
  passScore: z.int(),
  timeLimitMin: z.int().nullable(),
  unlocked: z.boolean(),
  openAttemptId: idSchema.nullable(),
});
export type CourseExam = z.infer<typeof courseExamSchema>;

const courseSchema = courseSummarySchema.extend({
  description: z.string(),
  lessons: z.array(materialSummarySchema),
  exam: courseExamSchema.nullable(),
  /** Null again while a renewed assignment is unfinished. */
  certificateId: certificateIdSchema,
});
export type Course = z.infer<typeof courseSchema>;

const openAttemptSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  title: z.string(),
  deadline: timestampSchema.nullable(),
});
export type OpenAttemptSummary = z.infer<typeof openAttemptSchema>;

const learnHomeSchema = z.object({
  summary: z.object({ reviewDueCount: z.int(), minutesThisWeek: z.int(), examsPassed: z.int() }),
  openAttempts: z.array(openAttemptSchema),
  /** Unfinished lessons, and the next lesson of each course in progress. */
  continue: z.array(materialBaseSchema),
  courses: z.array(courseSummarySchema),
  materials: z.array(materialSummarySchema),
});
export type LearnHome = z.infer<typeof learnHomeSchema>;

const studyProgressSchema = z.object({
  /** Oldest first. The last entry is the current week. */
  weeks: z.array(z.object({ weekStart: dateSchema, minutes: z.int() })),
  coursesCompleted: z.int(),
  examsPassed: z.int(),
});
export type StudyProgress = z.infer<typeof studyProgressSchema>;

const historyEntrySchema = z.object({
  /** The id of the material, or of the exam attempt. */
  id: idSchema,
  type: z.enum([...MATERIAL_TYPES, 'exam']),
  title: z.string(),
  occurredAt: timestampSchema,
  score: z.int().nullable(),
  passed: z.boolean().nullable(),
  /** True for a material that has been withdrawn, and no longer opens. */
  archived: z.boolean(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const progressUpdateSchema = z
  .object({
    completed: z.boolean(),
    positionSec: z.number().min(0).max(SECONDS_PER_DAY),
    pageIndex: positionSchema,
    /** The course from which the lesson was opened. */
    courseId: idSchema,
    /** True if `pageIndex` was reached by a jump, which completes nothing. */
    jumped: z.boolean(),
    /** Added to the seconds of a video that have already been played. */
    playedRanges: reportedRangesSchema,
    updatedAt: timestampSchema,
  })
  .partial();
export type ProgressUpdate = z.infer<typeof progressUpdateSchema>;

const studyReportSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    /** The lesson on which the time was spent. */
    materialId: idSchema,
    /** The course on whose exam or practice the time was spent. */
    courseId: idSchema,
    seconds: z.int().min(0).max(SECONDS_PER_DAY),
    minutes: z
      .int()
      .min(0)
      .max(SECONDS_PER_DAY / 60),
  })
  .partial()
  .refine(({ seconds, minutes }) => (seconds === undefined) !== (minutes === undefined), {
    path: ['seconds'],
  });
export type StudyReport = z.infer<typeof studyReportSchema>;

export const learningApi = {
  getHome: defineEndpoint({
    method: 'GET',
    path: '/learn',
    summary: 'Read all of Learn home',
    access: 'learning',
    response: learnHomeSchema,
  }),
  listMaterials: defineEndpoint({
    method: 'GET',
    path: '/materials',
    summary: 'List materials, assigned ones first',
    access: 'learning',
    query: pageQuerySchema.extend({ type: materialTypeSchema.optional(), q: searchQuerySchema.optional() }),
    response: createPageSchema(materialSummarySchema),
  }),
  getMaterial: defineEndpoint({
    method: 'GET',
    path: '/materials/:id',
    summary: 'Read a material with its body',
    access: 'learning',
    params: idParamsSchema,
    query: deckQuerySchema,
    response: materialSchema,
  }),
  getCardPage: defineEndpoint({
    method: 'GET',
    path: '/materials/:id/cards',
    summary: 'Read up to 100 cards of a deck, from a zero-based offset',
    access: 'learning',
    params: idParamsSchema,
    query: z.object({ offset: positionParameterSchema.default(0) }),
    response: z.object({ cards: z.array(cardSchema) }),
  }),
  saveProgress: defineEndpoint({
    method: 'PUT',
    path: '/materials/:id/progress',
    summary: 'Save the position in a material. Completion is never undone.',
    access: 'learning',
    params: idParamsSchema,
    body: progressUpdateSchema,
    response: storedProgressSchema,
  }),
  listCourses: defineEndpoint({
    method: 'GET',
    path: '/courses',
    summary: 'List courses: assigned ones, those in progress, then the rest',
    access: 'learning',
    query: pageQuerySchema.extend({ q: searchQuerySchema.optional() }),
    response: createPageSchema(courseSummarySchema),
  }),
  getCourse: defineEndpoint({
    method: 'GET',
    path: '/courses/:id',
    summary: 'Read a course with its lessons and exam',
    access: 'learning',
    params: idParamsSchema,
    response: courseSchema,
  }),
  reportStudyTime: defineEndpoint({
    method: 'POST',
    path: '/study-sessions',
    summary:
      'Report study time in seconds or minutes. Reports with one id count once, at their highest value.',
    access: 'learning',
    body: studyReportSchema,
    response: noContentSchema,
  }),
  getStudyProgress: defineEndpoint({
    method: 'GET',
    path: '/progress',
    summary: 'Read weekly study minutes and totals',
    access: 'learning',
    response: studyProgressSchema,
  }),
  listHistory: defineEndpoint({
    method: 'GET',
    path: '/progress/history',
    summary: 'List completed materials and graded attempts, newest first',
    access: 'learning',
    query: pageQuerySchema,
    response: createPageSchema(historyEntrySchema),
  }),
};
