import { setUpTestServer } from '@sonbit/server/test/set-up-test-server';
import { expect, it } from 'vitest';
import { createOwners } from './owners';
import { buildRequest, ROUTE_TABLE } from './route-table';

// The control for the 404s in access.test.ts: the same requests succeed for the row's owner.

const ROW_ROUTES = Object.keys(ROUTE_TABLE).filter((route) => ROUTE_TABLE[route].row);
const PREREQUISITE_ROUTES = { 'POST /attempts/:id/review': 'POST /attempts/:id/submit' };
const isRead = (route) => route.startsWith('GET');

const server = setUpTestServer();

/** Returns the lower status of the two responses. */
async function sendAsOwners(route, { member, staff, rows }) {
  const responses = await Promise.all(
    [member, staff].map((owner) => owner.send(...buildRequest(route, rows))),
  );
  return Math.min(...responses.map(({ statusCode }) => statusCode));
}

it('serves every read to an owner', async () => {
  const owners = await createOwners(server);
  for (const route of ROW_ROUTES.filter(isRead))
    expect.soft(await sendAsOwners(route, owners), route).toBeLessThan(300);
});

// Each write gets rows of its own, because it may change or delete them.
it.each(ROW_ROUTES.filter((route) => !isRead(route)))('%s succeeds for an owner', async (route) => {
  const owners = await createOwners(server);
  if (route in PREREQUISITE_ROUTES) await sendAsOwners(PREREQUISITE_ROUTES[route], owners);
  expect(await sendAsOwners(route, owners)).toBeLessThan(300);
});
