import { MEMBERS_AND_STAFF } from './callers';

export const ALERTS_ROUTES = {
  'GET /alerts': MEMBERS_AND_STAFF,
  'GET /alerts/unread-count': MEMBERS_AND_STAFF,
  'POST /alerts/:id/read': { ...MEMBERS_AND_STAFF, row: 'alert' },
  'POST /alerts/read-all': MEMBERS_AND_STAFF,
};
