import * as z from 'zod';
import { idParamsSchema, idSchema } from './common';
import { defineEndpoint } from './endpoint';
import { answerSchema, solvedQuestionSchema } from './questions';
import { createTextSchema } from './text';

export const MAX_TOPIC_LENGTH = 100;
export const ROUND_SIZES = [10, 20, 50] as const;
const MAX_ROUND_SIZE = 100;

export const PRACTICE_FILTERS = ['weakest', 'wrong', 'unseen'] as const;
export type PracticeFilter = (typeof PRACTICE_FILTERS)[number];

/** The counts follow the account's latest answer to each question. */
const practiceTopicSchema = z.object({
  /** Null for the questions that have no topic. */
  name: z.string().nullable(),
  questionCount: z.int(),
  correctCount: z.int(),
  wrongCount: z.int(),
});
export type PracticeTopic = z.infer<typeof practiceTopicSchema>;
type AnswerCounts = Pick<PracticeTopic, 'correctCount' | 'wrongCount'>;

const weakestTopicSchema = practiceTopicSchema
  .omit({ questionCount: true })
  .extend({ course: z.object({ id: idSchema, title: z.string() }) });
export type WeakestTopic = z.infer<typeof weakestTopicSchema>;

const roundQuerySchema = z.object({
  /** Omitted or empty for all topics. */
  topic: createTextSchema({ max: MAX_TOPIC_LENGTH }).optional(),
  filter: z.enum(PRACTICE_FILTERS).default('weakest'),
  limit: z.coerce.number<number>().int().min(1).max(MAX_ROUND_SIZE).default(ROUND_SIZES[0]),
});
export type RoundQuery = z.infer<typeof roundQuerySchema>;

const newPracticeAnswerSchema = z.object({
  id: idSchema.optional(),
  questionId: idSchema,
  answer: answerSchema,
});
export type NewPracticeAnswer = z.infer<typeof newPracticeAnswerSchema>;

const practiceAnswerSchema = newPracticeAnswerSchema.extend({ id: idSchema, correct: z.boolean() });
export type PracticeAnswer = z.infer<typeof practiceAnswerSchema>;

/** The fraction of answered questions that are right, or `undefined` if none is answered. */
export function computeAccuracy({ correctCount, wrongCount }: AnswerCounts): number | undefined {
  const answeredCount = correctCount + wrongCount;
  return answeredCount === 0 ? undefined : correctCount / answeredCount;
}

/** Lowest accuracy first, and topics that are not started last. Ties keep their order. */
export function sortWeakestFirst<Topic extends AnswerCounts>(topics: Topic[]): Topic[] {
  const getRank = (topic: Topic): number => computeAccuracy(topic) ?? Number.MAX_VALUE;
  return [...topics].sort((left, right) => getRank(left) - getRank(right));
}

/** Returns `undefined` if no topic has a wrong answer. */
export function findWeakestTopic<Topic extends AnswerCounts>(topics: Topic[]): Topic | undefined {
  return sortWeakestFirst(topics).find(({ wrongCount }) => wrongCount > 0);
}

export const practiceApi = {
  getTopics: defineEndpoint({
    method: 'GET',
    path: '/courses/:id/practice',
    summary: 'Count the practice questions of each topic, and the account’s latest answers to them',
    access: 'learning',
    params: idParamsSchema,
    response: z.object({ topics: z.array(practiceTopicSchema) }),
  }),
  listQuestions: defineEndpoint({
    method: 'GET',
    path: '/courses/:id/practice/questions',
    summary: 'Choose the questions of a practice round. They include their answers.',
    access: 'learning',
    params: idParamsSchema,
    query: roundQuerySchema,
    response: z.object({ items: z.array(solvedQuestionSchema) }),
  }),
  saveAnswer: defineEndpoint({
    method: 'POST',
    path: '/practice-answers',
    summary: 'Record an answer to a practice question',
    access: 'learning',
    body: newPracticeAnswerSchema,
    response: practiceAnswerSchema,
    status: 201,
  }),
  getWeakestTopic: defineEndpoint({
    method: 'GET',
    path: '/practice/weakest-topic',
    summary: 'Find the topic with the lowest share of right answers, in any course',
    access: 'learning',
    response: z.object({ topic: weakestTopicSchema.nullable() }),
  }),
};
