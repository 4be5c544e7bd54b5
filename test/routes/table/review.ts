import { LEARNERS } from './callers';

export const REVIEW_ROUTES = {
  'GET /review-items': LEARNERS,
  'GET /review-items/all': LEARNERS,
  'GET /review-items/schedule': LEARNERS,
  'POST /review-items': { ...LEARNERS, body: ({ note }) => ({ sourceType: 'note', sourceId: note.id }) },
  'POST /review-items/questions': {
    ...LEARNERS,
    body: ({ practiceQuestion }) => ({ questionIds: [practiceQuestion.id] }),
  },
  'POST /materials/:id/review': { ...LEARNERS, row: 'material' },
  'POST /review-items/:id/grade': { ...LEARNERS, row: 'reviewItem', body: { result: 'again' } },
  'DELETE /review-items/:id': { ...LEARNERS, row: 'reviewItem' },
};
