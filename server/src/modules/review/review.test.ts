import { randomUUID } from 'node:crypto';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { reviewApi } from '@sonbit/contract/review';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { listAllPages } from '../../../test/pages';
import { gradeItem, listDueItems, markSource } from '../../../test/review';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_START_TIME } from '../../../test/test-clock';
import { reviewItems } from './tables';

const TODAY = '2027-01-08';

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

async function markNewNote(values = {}) {
  const id = randomUUID();
  await member.call(notesApi.saveNote, {
    params: { id },
    body: { text: 'Rinse first', updatedAt: TEST_START_TIME },
  });
  return markSource(member, 'note', id, values);
}

async function rescheduleItems(schedule) {
  await server.context.db.update(reviewItems).set(schedule);
}

describe('marking for review', () => {
  it('makes an item with interval 1 that is due today', async () => {
    await markNewNote();
    expect(await listDueItems(member)).toMatchObject([
      { prompt: 'Rinse first', intervalDays: 1, dueDate: TODAY },
    ]);
  });

  it('uses the id that the client sends', async () => {
    const id = randomUUID();
    expect(await markNewNote({ id })).toMatchObject({ id });
  });

  it('restarts the item of a source that is marked again', async () => {
    const item = await markNewNote();
    await rescheduleItems({ intervalDays: 60, dueDate: '2027-03-09' });
    await markSource(member, 'note', item.sourceId);
    expect(await listDueItems(member)).toEqual([item]);
  });

  it('does not restart an item for a retry of the request that made it', async () => {
    const item = await gradeItem(member, await markNewNote({ id: randomUUID() }), 'got-it');
    expect(await markSource(member, 'note', item.sourceId, { id: item.id })).toEqual(item);
  });

  it('shows a note’s current text and answer', async () => {
    const { sourceId } = await markNewNote();
    const body = { text: 'What comes first?', answer: 'Rinsing', updatedAt: '2027-02-01T00:00:00Z' };
    await member.call(notesApi.saveNote, { params: { id: sourceId }, body });
    expect(await listDueItems(member)).toMatchObject([{ prompt: 'What comes first?', answer: 'Rinsing' }]);
  });
});

describe('grading', () => {
  it('doubles the interval on Got it, up to 60 days', async () => {
    const item = await markNewNote();
    for (const expectedInterval of [2, 4, 8, 16, 32, 60, 60]) {
      await rescheduleItems({ dueDate: TODAY });
      expect(await gradeItem(member, item, 'got-it')).toMatchObject({ intervalDays: expectedInterval });
    }
  });

  it('resets the interval on Again, counting from today for an overdue item', async () => {
    const item = await markNewNote();
    await rescheduleItems({ intervalDays: 16, dueDate: '2026-12-01' });
    expect(await gradeItem(member, item, 'again')).toMatchObject({ intervalDays: 1, dueDate: '2027-01-09' });
  });

  it('changes nothing for an item that is not due', async () => {
    const item = await gradeItem(member, await markNewNote(), 'got-it');
    expect(await gradeItem(member, item, 'again')).toEqual(item);
  });

  it('doubles once for concurrent retries', async () => {
    const item = await markNewNote();
    const results = await Promise.all(Array.from({ length: 5 }, () => gradeItem(member, item, 'got-it')));
    expect(results.map(({ intervalDays }) => intervalDays)).toEqual(Array(5).fill(2));
  });
});

describe('an item due on 2027-03-02, at 00:30 that day in Seoul', () => {
  beforeEach(async () => {
    server.clock.setTime('2027-03-02T00:30:00+09:00');
    member = await createMember(server);
    await markNewNote();
    await rescheduleItems({ intervalDays: 4, dueDate: '2027-03-02' });
  });

  it('is listed, and Got it at interval 4 gives 8, due on 03-10', async () => {
    const [item] = await listDueItems(member);
    expect(await gradeItem(member, item, 'got-it')).toMatchObject({ intervalDays: 8, dueDate: '2027-03-10' });
  });

  it.each([
    ['Asia/Seoul', 1],
    ['Asia/Taipei', 0],
  ])('makes the due count in %s %i on every route', async (timeZone, dueCount) => {
    const headers = { 'time-zone': timeZone };
    expect(await member.call(reviewApi.listDueItems, {}, headers)).toMatchObject({ dueCount });
    expect(await member.call(reviewApi.getSchedule, {}, headers)).toMatchObject({ dueCount });
    expect((await member.call(learningApi.getHome, {}, headers)).summary.reviewDueCount).toBe(dueCount);
  });
});

describe('the queue', () => {
  it('pages through overdue items first', async () => {
    await markNewNote();
    await rescheduleItems({ dueDate: '2026-12-01' });
    await Promise.all([markNewNote(), markNewNote()]);
    expect((await listDueItems(member, { limit: 1 })).map(({ dueDate }) => dueDate)).toEqual([
      '2026-12-01',
      TODAY,
      TODAY,
    ]);
  });

  it('says when the next items are due once it is finished', async () => {
    await gradeItem(member, await markNewNote(), 'got-it');
    expect(await member.call(reviewApi.getSchedule)).toEqual({
      dueCount: 0,
      upcoming: [{ dueDate: '2027-01-10', itemCount: 1 }],
    });
  });

  it('lists, but does not count, the items that become due within daysAhead', async () => {
    await gradeItem(member, await markNewNote(), 'again');
    await gradeItem(member, await markNewNote(), 'got-it');
    expect(await member.call(reviewApi.listDueItems, { query: { daysAhead: 1 } })).toMatchObject({
      items: [{ dueDate: '2027-01-09' }],
      dueCount: 0,
    });
  });

  it('loses an item that is removed', async () => {
    const { id } = await markNewNote();
    await member.call(reviewApi.removeItem, { params: { id } });
    expect(await listDueItems(member)).toEqual([]);
  });

  it('loses the item of a deleted note', async () => {
    const { sourceId } = await markNewNote();
    await member.call(notesApi.deleteNote, { params: { id: sourceId } });
    expect(await listDueItems(member)).toEqual([]);
  });

  it('is hidden from another account on every route', async () => {
    const { id, sourceId } = await markNewNote();
    const otherMember = await createMember(server);
    const responses = [
      await otherMember.send(reviewApi.gradeItem, { params: { id }, body: { result: 'got-it' } }),
      await otherMember.send(reviewApi.removeItem, { params: { id } }),
      await otherMember.send(reviewApi.markForReview, { body: { sourceType: 'note', sourceId } }),
    ];
    expect(responses.map(getOutcome)).toEqual(Array(3).fill('404 not_found'));
    expect(await otherMember.call(reviewApi.listDueItems)).toMatchObject({ items: [] });
    expect(await otherMember.call(reviewApi.listItems)).toMatchObject({ items: [] });
  });
});

it('lists all items by due date, with those that are not due yet', async () => {
  await gradeItem(member, await markNewNote(), 'got-it');
  await gradeItem(member, await markNewNote(), 'again');
  await markNewNote();
  const items = await listAllPages(member, reviewApi.listItems, { query: { limit: 2 } });
  expect(items.map(({ dueDate }) => dueDate)).toEqual([TODAY, '2027-01-09', '2027-01-10']);
});
