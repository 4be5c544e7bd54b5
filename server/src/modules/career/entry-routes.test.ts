import { randomUUID } from 'node:crypto';
import {
  MAX_ENTRY_COUNT,
  qualificationsApi,
  skillsApi,
  workHistoryApi,
} from '@sonbit/contract/career-entries';
import { describe, expect, it } from 'vitest';
import { createMember, createStaff } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { POSITION_FIELDS, QUALIFICATION_FIELDS } from '../../../test/career';
import { listAllPages } from '../../../test/pages';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

describe.each([
  { kind: 'work history', api: workHistoryApi, fields: POSITION_FIELDS, textField: 'role' },
  { kind: 'skills', api: skillsApi, fields: { name: 'Laser care' }, textField: 'name' },
  { kind: 'qualifications', api: qualificationsApi, fields: QUALIFICATION_FIELDS, textField: 'name' },
])('$kind', ({ api, fields, textField }) => {
  async function createEntry() {
    const member = await createMember(server);
    const entry = await member.call(api.createEntry, { body: fields });
    return { member, entry, params: { id: entry.id } };
  }

  it('lists a created entry', async () => {
    const { member } = await createEntry();
    expect(await member.call(api.listEntries)).toMatchObject({ items: [fields], nextCursor: null });
  });

  it('changes only the fields in a PATCH body', async () => {
    const { member, entry, params } = await createEntry();
    await member.call(api.updateEntry, { params, body: { [textField]: 'Changed' } });
    expect(await member.call(api.getEntry, { params })).toEqual({ ...entry, [textField]: 'Changed' });
  });

  it('accepts an empty PATCH body', async () => {
    const { member, entry, params } = await createEntry();
    expect(await member.call(api.updateEntry, { params, body: {} })).toEqual(entry);
  });

  it('deletes an entry', async () => {
    const { member, params } = await createEntry();
    await member.call(api.deleteEntry, { params });
    expect((await member.call(api.listEntries)).items).toEqual([]);
  });

  it('creates one row for concurrent requests with one id', async () => {
    const member = await createMember(server);
    const body = { ...fields, id: randomUUID() };
    await Promise.all([1, 2, 3].map(() => member.call(api.createEntry, { body })));
    expect((await member.call(api.listEntries)).items).toMatchObject([body]);
  });

  it.each(['getEntry', 'updateEntry', 'deleteEntry'])('answers 404 to %s by another member', async (name) => {
    const { params } = await createEntry();
    const otherMember = await createMember(server);
    expect(getOutcome(await otherMember.send(api[name], { params, body: {} }))).toBe('404 not_found');
  });

  it('is closed to staff', async () => {
    const staff = await createStaff(server);
    expect(getOutcome(await staff.send(api.listEntries))).toBe('403 account_type');
  });

  it('names the limit of an overlong text', async () => {
    const member = await createMember(server);
    const response = await member.send(api.createEntry, {
      body: { ...fields, [textField]: '가'.repeat(101) },
    });
    const reason = 'Use at most 100 characters';
    expect(response.json()).toEqual({
      code: 'invalid_request',
      reason,
      fields: [{ path: textField, reason }],
    });
  });

  it('pages through entries whose sort values are equal', async () => {
    const { member, entry } = await createEntry();
    const secondEntry = await member.call(api.createEntry, { body: { ...fields, [textField]: 'Second' } });
    const firstPage = await member.call(api.listEntries, { query: { limit: 1 } });
    const lastPage = await member.call(api.listEntries, { query: { cursor: firstPage.nextCursor } });
    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(ids.sort()).toEqual([entry.id, secondEntry.id].sort());
  });

  it('lists more entries with the same number of queries', async () => {
    const { member } = await createEntry();
    const queryCount = await countQueries(() => member.call(api.listEntries));
    await member.call(api.createEntry, { body: { ...fields, [textField]: 'Second' } });
    expect(await countQueries(() => member.call(api.listEntries))).toBe(queryCount);
  });
});

it('holds the entry limit under concurrent creates', async () => {
  const member = await createMember(server);
  const responses = await Promise.all(
    Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_, index) =>
      member.send(skillsApi.createEntry, { body: { name: `Skill ${index}` } }),
    ),
  );
  expect(responses.map(getOutcome).filter((outcome) => outcome !== '201')).toEqual(['409 too_many_entries']);
});

describe('work history dates', () => {
  it('lists the latest position first', async () => {
    const member = await createMember(server);
    for (const startDate of ['2019-01-01', '2024-01-01', '2021-01-01']) {
      await member.call(workHistoryApi.createEntry, { body: { ...POSITION_FIELDS, startDate } });
    }
    const { items } = await member.call(workHistoryApi.listEntries);
    expect(items.map(({ startDate }) => startDate)).toEqual(['2024-01-01', '2021-01-01', '2019-01-01']);
  });

  it('lists the current position before a later one that has ended', async () => {
    const member = await createMember(server);
    const expected = [
      { startDate: '2019-01-01', endDate: null },
      { startDate: '2024-01-01', endDate: '2024-06-30' },
    ];
    for (const dates of expected)
      await member.call(workHistoryApi.createEntry, { body: { ...POSITION_FIELDS, ...dates } });
    expect(await listAllPages(member, workHistoryApi.listEntries, { query: { limit: 1 } })).toMatchObject(
      expected,
    );
  });

  it.each([
    ['2027-01-08', '201'],
    ['2027-01-09', '400 start_in_future'],
  ])('answers a start on %s with %s', async (startDate, expected) => {
    const member = await createMember(server);
    const response = await member.send(workHistoryApi.createEntry, {
      body: { ...POSITION_FIELDS, startDate },
    });
    expect(getOutcome(response)).toBe(expected);
  });

  it('rejects a new position that ends before it starts', async () => {
    const member = await createMember(server);
    const response = await member.send(workHistoryApi.createEntry, {
      body: { ...POSITION_FIELDS, endDate: '2021-03-01' },
    });
    expect(response.json().reason).toBe('The end date cannot be before the start date');
  });

  it('checks an updated end date against the stored start date', async () => {
    const member = await createMember(server);
    const { id } = await member.call(workHistoryApi.createEntry, { body: POSITION_FIELDS });
    const response = await member.send(workHistoryApi.updateEntry, {
      params: { id },
      body: { endDate: '2021-03-01' },
    });
    expect(getOutcome(response)).toBe('400 end_before_start');
  });
});

describe('a skill', () => {
  async function createSkill(member, name) {
    const { id } = await member.call(skillsApi.createEntry, { body: { name } });
    return { id };
  }

  it.each(['Laser care', 'ＬＡＳＥＲ  care'])('cannot be added again as "%s"', async (name) => {
    const member = await createMember(server);
    await createSkill(member, 'Laser care');
    expect(getOutcome(await member.send(skillsApi.createEntry, { body: { name } }))).toBe(
      '409 duplicate_skill',
    );
  });

  it.each([
    ['Laser care', '409 duplicate_skill'],
    ['IV therapy', '200'],
  ])('renamed from "iv therapy" to "%s" answers %s', async (name, expected) => {
    const member = await createMember(server);
    await createSkill(member, 'Laser care');
    const params = await createSkill(member, 'iv therapy');
    expect(getOutcome(await member.send(skillsApi.updateEntry, { params, body: { name } }))).toBe(expected);
  });
});
