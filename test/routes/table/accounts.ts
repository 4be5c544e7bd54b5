import { ANY_ACCOUNT, MEMBERS, PUBLIC } from './callers';

const EMAIL = 'someone@example.com';
const PASSWORD = 'quiet harbor lantern';

export const ACCOUNTS_ROUTES = {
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
  'POST /me/email': { ...MEMBERS, body: { email: EMAIL, password: PASSWORD } },
  'POST /me/email/confirm': { ...MEMBERS, body: { email: EMAIL, code: '000000' } },
  'POST /me/password': { ...ANY_ACCOUNT, body: { currentPassword: 'wrong', newPassword: PASSWORD } },
};
