import { buildImportForm } from '@sonbit/server/test/admin-api';
import { buildJob } from '@sonbit/server/test/career';
import { ADMINISTRATORS } from './callers';

const STAFF_ACTION = {
  ...ADMINISTRATORS,
  refusal: '404 unknown_account',
  variants: [{ scope: 'organization', body: (rows) => rows.staffReference }],
};

const REQUEST_KINDS = [
  { scope: 'organization', kind: 'leave', row: 'leaveRequest', status: 'approved' },
  { scope: 'publisher', kind: 'booking', row: 'booking', status: 'rejected' },
  { scope: 'publisher', kind: 'application', row: 'application', status: 'viewed' },
  { scope: 'publisher', kind: 'qualification', row: 'verificationRequest', status: 'verified' },
];

/**
 * Each of `variants` is a request for the owners' data, which only an administrator of its `scope` may make.
 * Any other administrator gets `refusal` or, without one, a list that has none of that data.
 */
export const ADMIN_ROUTES = {
  'GET /admin/requests/:kind': {
    ...ADMINISTRATORS,
    variants: REQUEST_KINDS.map(({ scope, kind }) => ({
      scope,
      kind,
      query: kind === 'booking' ? { program: 'program' } : {},
    })),
  },
  'GET /admin/requests/:kind/:id': { ...ADMINISTRATORS, refusal: '404 not_found', variants: REQUEST_KINDS },
  'POST /admin/requests/:kind/decisions': {
    ...ADMINISTRATORS,
    refusal: '404 not_found',
    variants: REQUEST_KINDS.map(({ scope, kind, row, status }) => ({
      scope,
      kind,
      body: (rows) => ({ ids: [rows[row].id], status }),
    })),
  },
  'POST /admin/imports': {
    ...ADMINISTRATORS,
    refusal: '400 invalid_import',
    variants: [
      {
        scope: 'organization',
        body: (rows) => buildImportForm({ staff: [{ ...rows.staffReference, displayName: 'Renamed' }] }),
      },
      { scope: 'publisher', body: () => buildImportForm({ jobs: [buildJob('first')] }) },
    ],
  },
  'GET /admin/reports/:kind': {
    ...ADMINISTRATORS,
    variants: [
      ...['completions', 'questions', 'leave', 'missions', 'audit'].map((kind) => ({
        scope: 'organization',
        kind,
      })),
      ...['bookings', 'audit'].map((kind) => ({ scope: 'publisher', kind })),
    ].flatMap((variant) => [variant, { ...variant, query: { format: 'csv' } }]),
  },
  'POST /admin/staff/reset-password': STAFF_ACTION,
  'POST /admin/staff/disable': STAFF_ACTION,
  'POST /admin/staff/enable': STAFF_ACTION,
};
