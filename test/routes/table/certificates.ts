import { LEARNERS, MEMBERS } from './callers';

export const CERTIFICATES_ROUTES = {
  'GET /certificates': LEARNERS,
  'GET /certificates/:id': { ...LEARNERS, row: 'certificate' },
  'PATCH /certificates/:id': { ...MEMBERS, row: 'certificate', body: { onResume: true } },
};
