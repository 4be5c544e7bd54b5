import { ANY_ACCOUNT, MEMBERS } from './callers';

function buildEntryRoutes(path, row, body) {
  return {
    [`GET ${path}`]: MEMBERS,
    [`POST ${path}`]: { ...MEMBERS, body },
    [`GET ${path}/:id`]: { ...MEMBERS, row },
    [`PATCH ${path}/:id`]: { ...MEMBERS, row, body },
    [`DELETE ${path}/:id`]: { ...MEMBERS, row },
  };
}

export const CAREER_ROUTES = {
  'GET /career': MEMBERS,
  'GET /profile': MEMBERS,
  'PATCH /profile': { ...MEMBERS, body: { headline: 'Headline' } },
  'GET /profiles/:accountId': { ...ANY_ACCOUNT, row: 'memberAccount' },
  'GET /resume': MEMBERS,
  'PUT /resume': { ...MEMBERS, body: { summary: 'Summary' } },
  'PATCH /resume': { ...MEMBERS, body: { summary: 'Summary' } },
  ...buildEntryRoutes('/work-history', 'position', {
    employer: 'Clinic',
    role: 'Nurse',
    startDate: '2021-01-01',
  }),
  ...buildEntryRoutes('/skills', 'skill', { name: 'Skill' }),
  ...buildEntryRoutes('/qualifications', 'qualification', {
    name: 'Licence',
    issuer: 'Board',
    issuedOn: '2021-01-01',
  }),
  'GET /jobs': MEMBERS,
  'GET /jobs/:id': { ...MEMBERS, row: 'openJob', isShared: true },
  'GET /applications': MEMBERS,
  'GET /applications/:id': { ...MEMBERS, row: 'application' },
  'POST /applications': { ...MEMBERS, body: ({ openJob }) => ({ jobId: openJob.id }) },
  'POST /applications/:id/withdraw': { ...MEMBERS, row: 'application' },
};
