import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildApp } from '@sonbit/server/app';
import { toEndpoint } from './owners';

// Who may call a route. For staff, a string names the organization flag that must be on.
const PUBLIC = { isPublic: true, member: true, staff: true, operator: true };
const ANY_ACCOUNT = { member: true, staff: true, operator: true };
const MEMBERS = { member: true };
const MEMBERS_AND_STAFF = { member: true, staff: true };
const LEARNERS = { member: true, staff: 'learning' };
const UPLOADERS = { member: true, staff: 'documents' };

const EMAIL = 'someone@example.com';
const PASSWORD = 'quiet harbor lantern';
const TIMESTAMP = '2027-01-08T01:00:00.000Z';

function buildEntryRoutes(path, row, body) {
  return {
    [`GET ${path}`]: MEMBERS,
    [`POST ${path}`]: { ...MEMBERS, body },
    [`GET ${path}/:id`]: { ...MEMBERS, row },
    [`PATCH ${path}/:id`]: { ...MEMBERS, row, body },
    [`DELETE ${path}/:id`]: { ...MEMBERS, row },
  };
}

/**
 * Every route, with who may call it and a valid request.
 * - `row` names the owners' row in the path. It must be 404 for anyone else, unless `isShared`.
 * - `body` is the request body, or a function of the owners' rows.
 */
export const ROUTE_TABLE = {
  'OPTIONS *': PUBLIC,
  'GET /health': PUBLIC,
  'GET /openapi.json': PUBLIC,
  'POST /auth/member/signup': { ...PUBLIC, body: { email: EMAIL, password: PASSWORD, displayName: 'Name' } },
  'POST /auth/member/login': { ...PUBLIC, body: { email: EMAIL, password: PASSWORD } },
  'POST /auth/staff/login': {
    ...PUBLIC,
    body: { organizationCode: 'code', staffId: 'id', password: PASSWORD },
  },
  'POST /auth/password/forgot': { ...PUBLIC, body: { email: 'unknown@example.com' } },
  'POST /auth/password/reset': { ...PUBLIC, body: { email: EMAIL, code: '000000', password: PASSWORD } },
  'POST /auth/logout': ANY_ACCOUNT,
  'POST /auth/verify': { ...MEMBERS, body: { code: '000000' } },
  'POST /auth/verify/resend': MEMBERS,
  'GET /me': ANY_ACCOUNT,
  'PATCH /me': { ...ANY_ACCOUNT, body: { locale: 'ja', mutedCategories: ['work'] } },
  'DELETE /me': { ...MEMBERS, body: { password: PASSWORD } },
  'POST /me/password': { ...ANY_ACCOUNT, body: { currentPassword: 'wrong', newPassword: PASSWORD } },

  'POST /uploads': UPLOADERS,
  'DELETE /uploads/:id': { ...UPLOADERS, row: 'upload' },
  'GET /files/:id': { ...ANY_ACCOUNT, row: 'proof' },
  'GET /files/:id/details': { ...ANY_ACCOUNT, row: 'proof' },
  'POST /files/:id/signed-url': { ...ANY_ACCOUNT, row: 'proof' },

  'GET /alerts': MEMBERS_AND_STAFF,
  'GET /alerts/unread-count': MEMBERS_AND_STAFF,
  'POST /alerts/:id/read': { ...MEMBERS_AND_STAFF, row: 'alert' },
  'POST /alerts/read-all': MEMBERS_AND_STAFF,

  'GET /learn': LEARNERS,
  'GET /materials': LEARNERS,
  'GET /materials/:id': { ...LEARNERS, row: 'material' },
  'PUT /materials/:id/progress': { ...LEARNERS, row: 'material', body: { pageIndex: 1 } },
  'GET /courses': LEARNERS,
  'GET /courses/:id': { ...LEARNERS, row: 'course' },
  'POST /study-sessions': { ...LEARNERS, body: { seconds: 60 } },
  'GET /progress': LEARNERS,
  'GET /progress/history': LEARNERS,
  'POST /exams/:id/attempts': { ...LEARNERS, row: 'exam' },
  'GET /exams/:id/attempts': { ...LEARNERS, row: 'exam', isShared: true },
  'GET /attempts/:id': { ...LEARNERS, row: 'attempt' },
  'PUT /attempts/:id/answers': { ...LEARNERS, row: 'attempt', body: { answers: [0, 1] } },
  'POST /attempts/:id/submit': { ...LEARNERS, row: 'attempt' },
  'POST /attempts/:id/review': { ...LEARNERS, row: 'attempt' },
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
  'GET /review-items': LEARNERS,
  'GET /review-items/schedule': LEARNERS,
  'POST /review-items': { ...LEARNERS, body: ({ note }) => ({ sourceType: 'note', sourceId: note.id }) },
  'POST /review-items/:id/grade': { ...LEARNERS, row: 'reviewItem', body: { result: 'again' } },
  'DELETE /review-items/:id': { ...LEARNERS, row: 'reviewItem' },

  'GET /programs': MEMBERS,
  'GET /programs/:id': { ...MEMBERS, row: 'program', isShared: true },
  'GET /bookings': MEMBERS,
  'GET /bookings/overview': MEMBERS,
  'GET /bookings/:id': { ...MEMBERS, row: 'booking' },
  'POST /bookings': {
    ...MEMBERS,
    body: ({ program }) => ({ programId: program.id, sessionId: program.sessions[1].id }),
  },
  'POST /notices/:id/read': { ...MEMBERS, row: 'notice' },
  'POST /bookings/:id/cancel': { ...MEMBERS, row: 'booking' },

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

  'GET /leave-balances': { staff: 'leave' },
  'GET /leave-calendar': { staff: 'leave', query: { startYear: 2027 } },
  'GET /leave-requests': { staff: 'leave' },
  'GET /leave-requests/:id': { staff: 'leave', row: 'leaveRequest' },
  'POST /leave-requests': { staff: 'leave', body: { type: 'sick', start: '2027-03-03', end: '2027-03-04' } },
  'POST /leave-requests/:id/cancel': { staff: 'leave', row: 'leaveRequest' },
  'GET /documents': { staff: 'documents' },
  'POST /documents': {
    staff: 'documents',
    body: ({ staffUpload }) => ({ title: 'Title', fileUrl: staffUpload.url }),
  },
  'DELETE /documents/:id': { staff: 'documents', row: 'document' },
  'GET /staff-card': { staff: 'idCard' },
  'GET /conduct-records': { staff: 'records' },
  'GET /missions': { staff: 'missions' },
  'POST /missions/:id/done': { staff: 'missions', row: 'mission' },
  'GET /feedback': { staff: 'feedback' },
  'GET /reports': { staff: 'reports' },
};

/** Returns the arguments for `client.send` that make the route's valid request. */
export function buildRequest(route, rows) {
  const { row, query, body } = ROUTE_TABLE[route];
  const id = rows[row]?.id;
  return [
    toEndpoint(route),
    { params: { id, accountId: id }, query, body: typeof body === 'function' ? body(rows) : body },
  ];
}

/** Builds another app, and records each route as Fastify registers it. HEAD routes mirror GET routes. */
export async function listRegisteredRoutes(context) {
  const routes = [];
  const observeApp = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', observeApp);
  const app = await buildApp(context);
  unsubscribe('fastify.initialization', observeApp);
  await app.ready();
  await app.close();
  return routes.filter((route) => !route.startsWith('HEAD'));
}
