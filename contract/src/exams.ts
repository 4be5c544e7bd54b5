import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { createPageSchema, pageQuerySchema } from './pagination';

export const UNANSWERED = -1;
export const MAX_QUESTIONS = 10_000;
export const OPTION_LETTERS = 'ABCDEFGHIJ';

const questionSchema = z.object({ id: idSchema, text: z.string(), options: z.array(z.string()) });
const gradedQuestionSchema = questionSchema.extend({ answerIndex: z.int(), explanation: z.string() });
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
  answers: z.array(z.int()),
});

// An open attempt's schema has no field for answer keys, so serialization cannot leak them.
const attemptSchema = z.discriminatedUnion('status', [
  attemptBaseSchema.extend({ status: z.literal('open'), questions: z.array(questionSchema) }),
  attemptBaseSchema.extend({
    status: z.literal('graded'),
    questions: z.array(gradedQuestionSchema),
    submittedAt: timestampSchema,
    score: z.int(),
    passed: z.boolean(),
  }),
]);
export type Attempt = z.infer<typeof attemptSchema>;
export type OpenAttempt = Extract<Attempt, { status: 'open' }>;
export type GradedAttempt = Extract<Attempt, { status: 'graded' }>;

interface AnswerSheet {
  questions: Pick<GradedQuestion, 'answerIndex'>[];
  answers: number[];
  passScore: number;
}

export function gradeAnswers({ questions, answers, passScore }: AnswerSheet): {
  score: number;
  passed: boolean;
} {
  const correctCount = questions.filter(({ answerIndex }, index) => answers[index] === answerIndex).length;
  // Multiplying first keeps halves exact: 23 / 40 * 100 is 57.49999999999999.
  const score = Math.round((correctCount * 100) / questions.length);
  return { score, passed: score >= passScore };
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
    summary: 'Read an attempt. Answer keys are included once it is graded.',
    access: 'learning',
    params: idParamsSchema,
    response: attemptSchema,
  }),
  saveAnswers: defineEndpoint({
    method: 'PUT',
    path: '/attempts/:id/answers',
    summary:
      'Save one entry per question: an option index, -1 for unanswered, or null to keep the saved answer',
    access: 'learning',
    params: idParamsSchema,
    body: z.object({ answers: z.array(z.int().min(UNANSWERED).nullable()).max(MAX_QUESTIONS) }),
    response: z.object({ answers: z.array(z.int()) }),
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
