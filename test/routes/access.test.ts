import {
  ALL_FEATURE_FLAGS,
  createMember,
  createOperator,
  createOrganization,
  createStaff,
} from '@sonbit/server/test/accounts';
import { getOutcome } from '@sonbit/server/test/api-client';
import { dumpRows } from '@sonbit/server/test/database-dump';
import { describe, expect, it } from 'vitest';
import { PRIVATE_TEXT, setUpOwners } from './owners';
import { buildRequest, listRegisteredRoutes, ROUTE_TABLE } from './route-table';

const SUCCESS = /^2\d\d/;
// What the handler itself answers to a new account, which lacks what the table's request names.
const HANDLER_REFUSALS = {
  'POST /auth/verify': '400 wrong_code',
  'DELETE /me': '400 wrong_password',
  'POST /me/email': '400 wrong_password',
  'POST /me/email/confirm': '400 wrong_code',
  'POST /me/password': '400 wrong_password',
  'POST /uploads': '400 file_missing',
  'POST /review-items': '404 not_found',
  'POST /applications': '409 resume_required',
  'POST /documents': '400 upload_not_found',
};
const OTHER_ACCOUNTS = [
  { type: 'member', description: 'another member', createAccount: createMember },
  { type: 'staff', description: 'staff of another organization', createAccount: createStaff },
  { type: 'operator', description: 'an operator without canAdminister', createAccount: createOperator },
];

const { server, owners } = setUpOwners();

async function dumpOwnerRows() {
  const accountIds = [owners.member.account.id, owners.staff.account.id];
  return (await dumpRows(server.context.db)).filter((line) => accountIds.some((id) => line.includes(id)));
}

it('has a table entry for exactly the routes that the server registers', async () => {
  expect((await listRegisteredRoutes(server.context)).sort()).toEqual(Object.keys(ROUTE_TABLE).sort());
});

describe.each(Object.entries(ROUTE_TABLE))('%s', (route, rule) => {
  const sendAs = (client) => client.send(...buildRequest(route, owners.rows));

  it(`${rule.isPublic ? 'does not require' : 'requires'} sign-in`, async () => {
    expect((await sendAs(server.anonymous)).statusCode === 401).toBe(!rule.isPublic);
  });

  for (const { type, description, createAccount } of rule.isPublic ? [] : OTHER_ACCOUNTS) {
    if (!rule[type]) {
      it(`rejects ${description}`, async () => {
        const expectedCode = rule.administrator && type === 'operator' ? 'not_administrator' : 'account_type';
        expect(getOutcome(await sendAs(await createAccount(server)))).toBe(`403 ${expectedCode}`);
      });
    } else if (rule.row && !rule.isShared) {
      it(`hides the owner’s row from ${description}`, async () => {
        expect(getOutcome(await sendAs(await createAccount(server)))).toBe('404 not_found');
      });
    } else {
      it(`serves ${description} without the owners’ data`, async () => {
        const response = await sendAs(await createAccount(server));
        expect(getOutcome(response)).toMatch(HANDLER_REFUSALS[route] ?? SUCCESS);
        expect(response.body).not.toContain(PRIVATE_TEXT);
      });
    }
  }

  if (typeof rule.staff === 'string') {
    it(`rejects staff whose ${rule.staff} flag is off`, async () => {
      const organization = await createOrganization(server, {
        featureFlags: { ...ALL_FEATURE_FLAGS, [rule.staff]: false },
      });
      expect(getOutcome(await sendAs(await createStaff(server, { organization })))).toBe('403 feature_flag');
    });
  }

  if (!route.startsWith('GET')) {
    it('changes none of the owners’ rows when others call it', async () => {
      const rowsBefore = await dumpOwnerRows();
      for (const { createAccount } of OTHER_ACCOUNTS) await sendAs(await createAccount(server));
      expect(await dumpOwnerRows()).toEqual(rowsBefore);
    });
  }
});
