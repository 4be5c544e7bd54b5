import { adminApi } from '@sonbit/contract/admin';
import { createAdministrator } from '@sonbit/server/test/accounts';
import { getOutcome } from '@sonbit/server/test/api-client';
import { dumpRows } from '@sonbit/server/test/database-dump';
import { beforeAll, describe, expect, it } from 'vitest';
import { setUpOwners } from './owners';
import { buildRequest } from './route-table';
import { ADMIN_ROUTES } from './table/admin';

// The scope of each administrator. access.test.ts has members, staff and an operator without `canAdminister`.

const REQUESTS = Object.entries(ADMIN_ROUTES).flatMap(([route, { variants, refusal }]) =>
  variants.map((variant) => ({
    name: `${route.replace(':kind', variant.kind)} ${JSON.stringify(variant.query ?? {})}`,
    route,
    variant,
    refusal,
  })),
);

const { server, owners } = setUpOwners();
const administrators = {};

beforeAll(async () => {
  Object.assign(administrators, owners.administrators, {
    'other organization': await createAdministrator(server),
  });
  // Gives the organization's audit report a row.
  await administrators.organization.call(adminApi.enableStaff, { body: owners.staff.reference });
});

/** Returns text that is in every listed row of the owner in `scope`. */
function getOwnerMarker(scope) {
  return scope === 'organization' ? owners.staff.organization.code : owners.member.account.email;
}

describe.each(REQUESTS.map((request) => [request.name, request]))('%s', (_, { route, variant, refusal }) => {
  const { scope } = variant;
  const sendAs = (name) => administrators[name].send(...buildRequest(route, owners.rows, variant));
  const outsiders = ['organization', 'other organization', 'publisher'].filter((name) => name !== scope);

  if (refusal) {
    it.each(outsiders)('refuses the %s, and changes nothing', async (name) => {
      const expectedRows = await dumpRows(server.context.db);
      expect(getOutcome(await sendAs(name))).toBe(refusal);
      expect(await dumpRows(server.context.db)).toEqual(expectedRows);
    });

    it(`succeeds for the ${scope}`, async () => {
      expect(getOutcome(await sendAs(scope))).toMatch(/^20[04]$/);
    });
  } else {
    it.each(outsiders)(`hides the ${scope}’s rows from the %s`, async (name) => {
      const response = await sendAs(name);
      expect(getOutcome(response)).toBe('200');
      expect(response.body).not.toContain(getOwnerMarker(scope));
    });

    it(`lists them for the ${scope}`, async () => {
      expect((await sendAs(scope)).body).toContain(getOwnerMarker(scope));
    });
  }
});
