import { alertsApi } from '@sonbit/contract/alerts';
import { recordsApi } from '@sonbit/contract/records';
import { describe, expect, it } from 'vitest';
import { createStaff } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { getDownloadStatus } from '../../../test/files';
import { listAllPages } from '../../../test/pages';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { importRecords, RECORD_FIELDS } from '../../../test/work';

const server = setUpTestServer();

/** Reads one item per request, so that every cursor is used. */
function listAllItems(staff, endpoint) {
  return listAllPages(staff, endpoint, { query: { limit: 1 } });
}

async function createStaffWithRecords(section, rows) {
  const staff = await createStaff(server);
  await importRecords(server, staff, section, rows);
  return staff;
}

describe.each([
  ['conductRecords', recordsApi.listConductRecords, 'records'],
  ['missions', recordsApi.listMissions, 'missions'],
  ['feedback', recordsApi.listFeedback, 'feedback'],
  ['reports', recordsApi.listReports, 'reports'],
])('%s', (section, endpoint, segment) => {
  it('lists an imported row', async () => {
    const { file: _path, ...expected } = RECORD_FIELDS[section];
    expect(await listAllItems(await createStaffWithRecords(section), endpoint)).toMatchObject([expected]);
  });

  it('changes nothing on a later import of the same rows', async () => {
    const staff = await createStaffWithRecords(section);
    server.clock.advanceTime({ days: 1 });
    expect(await importRecords(server, staff, section)).toContain('0 added, 0 changed, 1 unchanged');
  });

  it('sends one work alert, however often the row is imported', async () => {
    const staff = await createStaffWithRecords(section);
    await importRecords(server, staff, section);
    expect(await listAllItems(staff, alertsApi.listAlerts)).toMatchObject([
      { category: 'work', targetRoute: `/records?segment=${segment}` },
    ]);
  });

  it('hides an archived row', async () => {
    const staff = await createStaffWithRecords(section);
    await importRecords(server, staff, section, [{ archived: true }]);
    expect(await listAllItems(staff, endpoint)).toEqual([]);
  });

  it('pages through rows that have the same sort value', async () => {
    const items = await listAllItems(await createStaffWithRecords(section, [{}, {}, {}]), endpoint);
    expect([items.length, new Set(items.map(({ id }) => id)).size]).toEqual([3, 3]);
  });

  it('refuses a cursor whose sort value is out of range', async () => {
    const staff = await createStaff(server);
    const cursor = Buffer.from(JSON.stringify([2 ** 40, staff.account.id])).toString('base64url');
    expect(getOutcome(await staff.send(endpoint, { query: { cursor } }))).toBe('400 invalid_cursor');
  });

  it('lists ten rows with as many queries as one', async () => {
    const staff = await createStaffWithRecords(section);
    const expected = await countQueries(() => staff.call(endpoint));
    await importRecords(server, staff, section, Array(10).fill({}));
    expect(await countQueries(() => staff.call(endpoint))).toBe(expected);
  });
});

describe('keys and alerts', () => {
  it('lets two organizations use the same key', async () => {
    const staff = await createStaffWithRecords('missions', [{ title: 'First' }]);
    await createStaffWithRecords('missions', [{ title: 'Second' }]);
    expect(await listAllItems(staff, recordsApi.listMissions)).toMatchObject([{ title: 'First' }]);
  });

  it('refuses a key that belongs to a colleague', async () => {
    const { organization } = await createStaffWithRecords('missions');
    const colleague = await createStaff(server, { organization });
    await expect(importRecords(server, colleague, 'missions')).rejects.toThrow(
      'belongs to another staff member',
    );
  });

  it.each([{ archived: true }, { status: 'done' }])(
    'sends no alert for a mission that arrives with %o',
    async (fields) => {
      const staff = await createStaffWithRecords('missions', [fields]);
      expect(await listAllItems(staff, alertsApi.listAlerts)).toEqual([]);
    },
  );

  it('replaces the text of a corrected note in its alert', async () => {
    const staff = await createStaffWithRecords('conductRecords');
    await importRecords(server, staff, 'conductRecords', [{ note: 'Corrected' }]);
    expect(await listAllItems(staff, alertsApi.listAlerts)).toMatchObject([{ body: 'Corrected' }]);
  });

  it.each([1, 3])('deletes the alert of %i rows once all are archived', async (rowCount) => {
    const staff = await createStaffWithRecords('conductRecords', Array(rowCount).fill({}));
    await importRecords(server, staff, 'conductRecords', Array(rowCount).fill({ archived: true }));
    expect(await listAllItems(staff, alertsApi.listAlerts)).toEqual([]);
  });

  it('sends one summary for 200 rows', async () => {
    const staff = await createStaffWithRecords('conductRecords', Array(200).fill({}));
    expect(await listAllItems(staff, alertsApi.listAlerts)).toMatchObject([{ title: '200 new records' }]);
  });

  it('removes an archived row from its summary', async () => {
    const staff = await createStaffWithRecords('conductRecords', [{ note: 'Mistaken' }, { note: 'Kept' }]);
    await importRecords(server, staff, 'conductRecords', [{ archived: true }]);
    expect(await listAllItems(staff, alertsApi.listAlerts)).toMatchObject([
      { title: 'New record', body: 'Kept' },
    ]);
  });

  it('ends a shortened note at a whole word', async () => {
    const staff = await createStaffWithRecords('conductRecords', [{ note: 'patient '.repeat(10) }]);
    const [alert] = await listAllItems(staff, alertsApi.listAlerts);
    expect(alert.body).toMatch(/ patient…$/);
  });

  it('shortens a long note in its alert', async () => {
    const staff = await createStaffWithRecords('conductRecords', [{ note: '👍'.repeat(61) }]);
    expect(await listAllItems(staff, alertsApi.listAlerts)).toMatchObject([{ body: `${'👍'.repeat(60)}…` }]);
  });
});

describe('a mission', () => {
  async function createDoneMission() {
    const staff = await createStaffWithRecords('missions');
    const [{ id }] = await listAllItems(staff, recordsApi.listMissions);
    return { staff, mission: await staff.call(recordsApi.markMissionDone, { params: { id } }) };
  }

  it('is listed open before done, each from the nearest due date', async () => {
    const expected = [
      { status: 'open', due: '2027-01-06' },
      { status: 'open', due: '2999-12-31' },
      { status: 'done', due: '2027-01-03' },
      { status: 'done', due: '2026-12-20' },
    ];
    const staff = await createStaffWithRecords('missions', expected.toReversed());
    expect(await listAllItems(staff, recordsApi.listMissions)).toMatchObject(expected);
  });

  it('is unchanged by a second Mark done', async () => {
    const { staff, mission } = await createDoneMission();
    expect(await staff.call(recordsApi.markMissionDone, { params: { id: mission.id } })).toEqual(mission);
  });

  it('stays done when an import says that it is open', async () => {
    const { staff } = await createDoneMission();
    await importRecords(server, staff, 'missions', [{ status: 'open', title: 'Renamed' }]);
    expect(await listAllItems(staff, recordsApi.listMissions)).toMatchObject([
      { status: 'done', title: 'Renamed' },
    ]);
  });

  it('cannot be marked done by a colleague', async () => {
    const staff = await createStaffWithRecords('missions');
    const colleague = await createStaff(server, { organization: staff.organization });
    const [{ id }] = await listAllItems(staff, recordsApi.listMissions);
    expect(getOutcome(await colleague.send(recordsApi.markMissionDone, { params: { id } }))).toBe(
      '404 not_found',
    );
  });
});

describe('feedback', () => {
  it.each([0, 6, 4.5])('refuses a rating of %d', async (rating) => {
    await expect(createStaffWithRecords('feedback', [{ rating }])).rejects.toThrow('rating: ');
  });

  it('is listed newest first', async () => {
    const staff = await createStaffWithRecords('feedback', [{ date: '2026-12-01' }, { date: '2027-01-01' }]);
    expect(await listAllItems(staff, recordsApi.listFeedback)).toMatchObject([
      { date: '2027-01-01' },
      { date: '2026-12-01' },
    ]);
  });
});

describe('a report', () => {
  it('cannot be downloaded once it is archived', async () => {
    const staff = await createStaffWithRecords('reports');
    const [{ url }] = await listAllItems(staff, recordsApi.listReports);
    await importRecords(server, staff, 'reports', [{ archived: true }]);
    expect(await getDownloadStatus(server, staff, url)).toBe(404);
  });

  it('is refused with a publishedAt in the future', async () => {
    const rows = [{ publishedAt: '2027-02-01T09:00:00+09:00' }];
    await expect(createStaffWithRecords('reports', rows)).rejects.toThrow('Must not be in the future');
  });
});
