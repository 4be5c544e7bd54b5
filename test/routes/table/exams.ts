import { LEARNERS } from './callers';

export const EXAMS_ROUTES = {
  'POST /exams/:id/attempts': { ...LEARNERS, row: 'exam' },
  'GET /exams/:id/attempts': { ...LEARNERS, row: 'exam', isShared: true },
  'GET /attempts/:id': { ...LEARNERS, row: 'attempt' },
  'PUT /attempts/:id/answers': { ...LEARNERS, row: 'attempt', body: { answers: [0, 1] } },
  'POST /attempts/:id/submit': { ...LEARNERS, row: 'attempt' },
  'POST /attempts/:id/review': { ...LEARNERS, row: 'attempt' },
  'GET /courses/:id/practice': { ...LEARNERS, row: 'course' },
  'GET /courses/:id/practice/questions': { ...LEARNERS, row: 'course' },
  'GET /practice/weakest-topic': LEARNERS,
  'POST /practice-answers': {
    ...LEARNERS,
    body: ({ practiceQuestion }) => ({ questionId: practiceQuestion.id, answer: 0 }),
  },
};
