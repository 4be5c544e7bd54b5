import { LEARNERS } from './callers';

const TIMESTAMP = '2027-01-08T01:00:00.000Z';

export const NOTES_ROUTES = {
  'GET /notes': LEARNERS,
  'GET /notes/changes': LEARNERS,
  // A note id is scoped to its account, so another account's write makes a note of its own.
  'PUT /notes/:id': {
    ...LEARNERS,
    row: 'note',
    isShared: true,
    body: { text: 'Text', updatedAt: TIMESTAMP },
  },
  'DELETE /notes/:id': { ...LEARNERS, row: 'note', isShared: true },
};
