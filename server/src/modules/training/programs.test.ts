import { addDaysToDate } from '@sonbit/contract/dates';
import { trainingApi } from '@sonbit/contract/training';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import { importContent } from '../../../test/admin';
import { getOutcome } from '../../../test/api-client';
import { createImage } from '../../../test/files';
import { listAllPages } from '../../../test/pages';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  bookSession,
  buildProgram,
  buildSession,
  importWorkshop,
  updateWorkshop,
} from '../../../test/training';

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

async function listTitles(query = {}) {
  const { items } = await member.call(trainingApi.listPrograms, { query });
  return items.map(({ title }) => title);
}

describe('with three programs', () => {
  beforeEach(async () => {
    const tourSession = buildSession('2027-01-15', {
      start: '2027-01-15T00:30:00+09:00',
      end: '2027-01-17T00:00:00+09:00',
    });
    await importContent(server, {
      programs: [
        buildProgram('Tour', { kind: 'tour', sessions: [tourSession] }),
        buildProgram('Twice', { sessions: [buildSession('2027-01-20'), buildSession('2027-01-10')] }),
        buildProgram('Hair', { fieldTag: 'hair', sessions: [buildSession('2027-01-12')] }),
      ],
    });
  });

  it('sorts by the next session', async () => {
    expect(await listTitles()).toEqual(['Twice', 'Hair', 'Tour']);
  });

  it('uses the following session once one has started', async () => {
    server.clock.setTime('2027-01-10T10:00:00+09:00');
    const { items } = await member.call(trainingApi.listPrograms);
    expect([items[2].title, items[2].sessions[0].start]).toEqual(['Twice', '2027-01-20T01:00:00.000Z']);
  });

  it('lists a program until its last session ends', async () => {
    server.clock.setTime('2027-01-12T16:59:59+09:00');
    expect(await listTitles()).toContain('Hair');
    server.clock.advanceTime({ seconds: 1 });
    expect(await listTitles()).not.toContain('Hair');
  });

  it.each([
    [{ kind: 'tour' }, ['Tour']],
    [{ fieldTag: 'hair' }, ['Hair']],
    [{ kind: 'tour', fieldTag: 'hair' }, []],
    [{ from: '2027-01-20', to: '2027-01-20' }, ['Twice']],
    [{ from: '2027-01-16', to: '2027-01-16' }, ['Tour']],
    [{ to: '2027-01-14' }, ['Twice', 'Hair']],
    [{ from: '2027-01-17' }, ['Twice']],
  ])('filters by %j', async (query, expectedTitles) => {
    expect(await listTitles(query)).toEqual(expectedTitles);
  });

  it('omits archived programs and sessions', async () => {
    await importContent(server, {
      programs: [
        { key: 'Hair', archived: true },
        { key: 'Twice', sessions: [{ key: '2027-01-10', archived: true }] },
      ],
    });
    expect(await listTitles()).toEqual(['Tour', 'Twice']);
  });
});

describe('with 1,000 programs', () => {
  beforeEach(async () => {
    const programs = Array.from({ length: 1000 }, (_, index) =>
      buildProgram(`Program ${index}`, {
        description: 'Long description. '.repeat(20),
        sessions: [buildSession(addDaysToDate('2027-02-01', index % 7))],
      }),
    );
    await importContent(server, { programs });
  });

  it('returns them in one page of under 500 bytes each', async () => {
    const response = await member.send(trainingApi.listPrograms, { query: { limit: 1000 } });
    expect(response.json()).toMatchObject({ items: { length: 1000 }, nextCursor: null });
    expect(response.rawPayload.length).toBeLessThan(500_000);
  });

  it('sends as many queries for all of them as for one', async () => {
    expect(await countQueries(() => listTitles({ limit: 1000 }))).toBe(
      await countQueries(() => listTitles({ limit: 1 })),
    );
  });

  it('pages through equal start times without a gap or a repeat', async () => {
    const items = await listAllPages(member, trainingApi.listPrograms, { query: { limit: 90 } });
    expect(items.map(({ title }) => title)).toEqual(await listTitles({ limit: 1000 }));
  });
});

it('puts only the next three sessions in a list item', async () => {
  const dates = ['2027-02-04', '2027-02-03', '2027-02-02', '2027-02-01', '2027-01-01'];
  await importWorkshop(server, { sessions: dates.map((date) => buildSession(date)) });
  const { items } = await member.call(trainingApi.listPrograms);
  expect(items[0].sessions.map(({ start }) => start.slice(0, 10))).toEqual([
    '2027-02-01',
    '2027-02-02',
    '2027-02-03',
  ]);
});

it.each([
  [{ limit: 1001 }, '400 invalid_request'],
  [{ from: '2027-02-30' }, '400 invalid_request'],
  [{ cursor: 'malformed' }, '400 invalid_cursor'],
])('refuses the query %j', async (query, expectedOutcome) => {
  expect(getOutcome(await member.send(trainingApi.listPrograms, { query }))).toBe(expectedOutcome);
});

it('gives the first session with a free seat, also beyond the three listed', async () => {
  const fullSessions = ['2027-02-01', '2027-02-02', '2027-02-03'].map((date) =>
    buildSession(date, { capacity: 0 }),
  );
  await importWorkshop(server, { sessions: [...fullSessions, buildSession('2027-02-04')] });
  expect((await member.call(trainingApi.listPrograms)).items[0].nextOpenStart).toBe(
    '2027-02-04T01:00:00.000Z',
  );
});

it.each([
  ['a member', createMember, 200],
  ['staff', createStaff, 404],
])('answers the request of %s for a cover', async (_description, createUser, expectedStatus) => {
  await importWorkshop(server, { cover: 'cover.png' }, { 'cover.png': await createImage() });
  const [{ coverUrl }] = (await member.call(trainingApi.listPrograms)).items;
  const { headers } = await createUser(server);
  expect((await server.app.inject({ url: coverUrl, headers })).statusCode).toBe(expectedStatus);
});

it('refuses staff', async () => {
  const staff = await createStaff(server);
  expect(getOutcome(await staff.send(trainingApi.listPrograms))).toBe('403 account_type');
});

it('marks only the sessions that the reader booked', async () => {
  const program = await importWorkshop(server, {
    sessions: [buildSession('2027-02-01'), buildSession('2027-02-02')],
  });
  const { id } = await bookSession(member, program, 0);
  await bookSession(await createMember(server), program, 1);
  const { sessions } = await member.call(trainingApi.getProgram, { params: program });
  expect(sessions.map(({ booking }) => booking)).toEqual([{ id, status: 'applied' }, null]);
});

it('shows an archived program only to members who booked it', async () => {
  const program = await importWorkshop(server);
  await bookSession(member, program);
  await updateWorkshop(server, { archived: true });
  const otherMember = await createMember(server);
  expect(await member.call(trainingApi.getProgram, { params: program })).toMatchObject({ sessions: [] });
  expect(getOutcome(await otherMember.send(trainingApi.getProgram, { params: program }))).toBe(
    '404 not_found',
  );
});
