import { LEARNERS } from './callers';

export const EXAMS_ROUTES = {
  'POST /exams/:id/attempts': { ...LEARNERS, row: 'exam' },
  'GET /exams/:id/attempts': { ...LEARNERS, row: 'exam', isShared: true },
  'GET /attempts/:id': { ...LEARNERS, row: 'attempt' },
  'PUT /attempts/:id/answers': { ...LEARNERS, row: 'attempt', body: { answers: [0, 1] } },
  'POST /attempts/:id/submit': { ...LEARNERS, row: 'attempt' },
  'POST /attempts/:id/review': { ...LEARNERS, row: 'attempt' },
};
