import * as z from 'zod';
import { certificateIdSchema } from './certificates';
import { idParamsSchema, idSchema } from './common';
import { timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';
import { answerSchema, MAX_QUESTIONS, questionPromptSchema, questionSchema } from './questions';

const gradedQuestionSchema = questionSchema.extend({
  correct: z.boolean(),
  /** The answer key was corrected after the attempt started, so the earlier key counts too. */
  keyCorrected: z.boolean(),
});
export type GradedQuestion = z.infer<typeof gradedQuestionSchema>;

const attemptSummarySchema = z.object({
  id: idSchema,
  examId: idSchema,
  accountId: idSchema,
  startedAt: timestampSchema,
  deadline: timestampSchema.nullable(),
  submittedAt: timestampSchema.nullable(),
  score: z.int().nullable(),
  passed: z.boolean().nullable(),
});
export type AttemptSummary = z.infer<typeof attemptSummarySchema>;

const attemptBaseSchema = attemptSummarySchema.extend({
  courseId: idSchema,
  title: z.string(),
  passScore: z.int(),
  answers: z.array(answerSchema),
});

const attemptSchema = z.discriminatedUnion('status', [
  attemptBaseSchema.extend({ status: z.literal('open'), questions: z.array(questionPromptSchema) }),
  attemptBaseSchema.extend({
    status: z.literal('graded'),
    questions: z.array(gradedQuestionSchema),
    submittedAt: timestampSchema,
    score: z.int(),
    passed: z.boolean(),
    /** The questions have no answer keys or explanations until the account passes the exam. */
    answersHidden: z.boolean(),
    certificateId: certificateIdSchema,
  }),
]);
export type Attempt = z.infer<typeof attemptSchema>;
export type OpenAttempt = Extract<Attempt, { status: 'open' }>;
export type GradedAttempt = Extract<Attempt, { status: 'graded' }>;

export function computeScore(correctCount: number, questionCount: number): number {
  // Multiplying first keeps halves exact: 23 / 40 * 100 is 57.49999999999999.
  return Math.round((correctCount * 100) / questionCount);
}

export const examsApi = {
  startAttempt: defineEndpoint({
    method: 'POST',
    path: '/exams/:id/attempts',
    summary: 'Start an attempt, or resume the open one',
    access: 'learning',
    params: idParamsSchema,
    response: attemptSchema,
  }),
  listAttempts: defineEndpoint({
    method: 'GET',
    path: '/exams/:id/attempts',
    summary: 'List the account’s attempts at an exam, newest first',
    access: 'learning',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(attemptSummarySchema),
  }),
  getAttempt: defineEndpoint({
    method: 'GET',
    path: '/attempts/:id',
    summary: 'Read an attempt. Answer keys are included once it is graded, unless the exam hides them.',
    access: 'learning',
    params: idParamsSchema,
    response: attemptSchema,
  }),
  saveAnswers: defineEndpoint({
    method: 'PUT',
    path: '/attempts/:id/answers',
    summary:
      'Save one entry per question: an option index or a list of them, -1 for unanswered, or null to keep the saved answer',
    access: 'learning',
    params: idParamsSchema,
    body: z.object({ answers: z.array(answerSchema.nullable()).max(MAX_QUESTIONS) }),
    response: z.object({ answers: z.array(answerSchema) }),
  }),
  submitAttempt: defineEndpoint({
    method: 'POST',
    path: '/attempts/:id/submit',
    summary: 'Grade an attempt on its saved answers. Repeating it returns the same result.',
    access: 'learning',
    params: idParamsSchema,
    response: attemptSchema,
  }),
};
