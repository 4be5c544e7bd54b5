import { LEARNERS } from './callers';

export const LEARNING_ROUTES = {
  'GET /learn': LEARNERS,
  'GET /materials': LEARNERS,
  'GET /materials/:id': { ...LEARNERS, row: 'material' },
  'GET /materials/:id/cards': { ...LEARNERS, row: 'material' },
  'PUT /materials/:id/progress': { ...LEARNERS, row: 'material', body: { pageIndex: 1 } },
  'GET /subtitles/:id': { ...LEARNERS, row: 'subtitleTrack' },
  'GET /search': LEARNERS,
  'GET /courses': LEARNERS,
  'GET /courses/:id': { ...LEARNERS, row: 'course' },
  'GET /courses/:id/manifest': { ...LEARNERS, row: 'course' },
  'POST /study-sessions': { ...LEARNERS, body: { seconds: 60 } },
  'GET /progress': LEARNERS,
  'GET /progress/history': LEARNERS,
};
