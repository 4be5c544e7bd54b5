import { alertsApi } from '@sonbit/contract/alerts';
import { authApi } from '@sonbit/contract/auth';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createMember,
  createOperator,
  createOrganization,
  createStaff,
  type TestUser,
} from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { buildMaterial, importCatalog } from '../../../test/learning';
import { listAllPages } from '../../../test/pages';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createAlerts } from './alerts';

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

function addAlerts({ account }, bodies, kind = 'booking_confirmed') {
  const newAlerts = bodies.map((body) => ({ accountId: account.id, kind, body, targetRoute: '/alerts' }));
  return createAlerts(server.context.db, server.clock.now(), newAlerts);
}

async function listAlerts(user, headers = {}) {
  return (await user.call(alertsApi.listAlerts, {}, headers)).items;
}

describe('the inbox', () => {
  it('announces an assignment with a route to its material', async () => {
    const staff = await createStaff(server);
    const ids = await importCatalog(server, {
      materials: [buildMaterial('Gloves')],
      assignments: [{ key: 'gloves', ...staff.reference, material: 'Gloves' }],
    });
    expect(await listAlerts(staff)).toMatchObject([
      { category: 'learning', body: 'Gloves', targetRoute: `/materials/${ids.Gloves}`, read: false },
    ]);
  });

  it('lists the newest alert first', async () => {
    await addAlerts(member, ['Older']);
    server.clock.advanceTime({ seconds: 1 });
    await addAlerts(member, ['Newer']);
    expect(await listAlerts(member)).toMatchObject([{ body: 'Newer' }, { body: 'Older' }]);
  });

  it('pages through alerts that share a timestamp', async () => {
    await addAlerts(member, [...'abcde']);
    const items = await listAllPages(member, alertsApi.listAlerts, { query: { limit: 2 } });
    expect(items.map(({ body }) => body).sort()).toEqual([...'abcde']);
  });

  it('is read in the request language', async () => {
    await addAlerts(member, ['Wound care']);
    expect(await listAlerts(member, { 'accept-language': 'ja' })).toMatchObject([
      { title: '予約が確定しました', body: 'Wound care' },
    ]);
  });

  it('keeps the alerts of a muted category', async () => {
    await member.call(authApi.updateAccount, { body: { mutedCategories: ['training'] } });
    await addAlerts(member, ['Wound care']);
    expect(await listAlerts(member)).toHaveLength(1);
  });

  it('hides the alerts of a feature whose flag is off', async () => {
    const organization = await createOrganization(server, { featureFlags: { missions: true } });
    const staff = await createStaff(server, { organization });
    await addAlerts(staff, ['Hidden'], 'conduct_recorded');
    await addAlerts(staff, ['Visible'], 'mission_assigned');
    expect(await listAlerts(staff)).toMatchObject([{ body: 'Visible' }]);
    expect(await staff.call(alertsApi.getUnreadCount)).toEqual({ unreadCount: 1 });
  });

  it('is not available to an operator', async () => {
    const operator = await createOperator(server);
    expect(getOutcome(await operator.send(alertsApi.listAlerts))).toBe('403 account_type');
  });

  it('needs no more queries for more alerts', async () => {
    await addAlerts(member, ['a']);
    const expectedCount = await countQueries(() => listAlerts(member));
    await addAlerts(member, [...'bcdef']);
    expect(await countQueries(() => listAlerts(member))).toBe(expectedCount);
  });
});

describe('marking alerts read', () => {
  it('lowers the unread count once per alert', async () => {
    await addAlerts(member, ['a', 'b']);
    const [{ id }] = await listAlerts(member);
    await member.call(alertsApi.markRead, { params: { id } });
    expect(await member.call(alertsApi.markRead, { params: { id } })).toMatchObject({ id, read: true });
    expect(await member.call(alertsApi.getUnreadCount)).toEqual({ unreadCount: 1 });
  });

  it('does not find another account’s alert', async () => {
    await addAlerts(member, ['a']);
    const [{ id }] = await listAlerts(member);
    const otherMember = await createMember(server);
    expect(getOutcome(await otherMember.send(alertsApi.markRead, { params: { id } }))).toBe('404 not_found');
  });

  it('marks all of the account’s alerts, and no others', async () => {
    const otherMember = await createMember(server);
    await addAlerts(member, ['a', 'b']);
    await addAlerts(otherMember, ['c']);
    await member.call(alertsApi.markAllRead);
    expect(await member.call(alertsApi.getUnreadCount)).toEqual({ unreadCount: 0 });
    expect(await otherMember.call(alertsApi.getUnreadCount)).toEqual({ unreadCount: 1 });
  });
});
