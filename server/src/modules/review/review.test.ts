import { randomUUID } from 'node:crypto';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { reviewApi } from '@sonbit/contract/review';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { createPdf, readTestVideo } from '../../../test/files';
import {
  buildExam,
  buildMaterial,
  buildVideo,
  completeExam,
  importCatalog,
  importUnlockedExam,
} from '../../../test/learning';
import { listAllPages } from '../../../test/pages';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_START_TIME } from '../../../test/test-clock';
import { reviewItems } from './tables';

const TODAY = '2027-01-08';

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

function markSource(sourceType, sourceId, values = {}) {
  return member.call(reviewApi.markForReview, { body: { sourceType, sourceId, ...values } });
}

async function markNewNote(values = {}) {
  const id = randomUUID();
  await member.call(notesApi.saveNote, {
    params: { id },
    body: { text: 'Rinse first', updatedAt: TEST_START_TIME },
  });
  return markSource('note', id, values);
}

async function importDeck(titles) {
  const cards = titles.map((title) => ({ title, text: `Text of ${title}` }));
  const ids = await importCatalog(server, { materials: [buildMaterial('Deck', { cards })] });
  return (await member.call(learningApi.getMaterial, { params: { id: ids.Deck } })).body.cards;
}

function gradeItem({ id }, result) {
  return member.call(reviewApi.gradeItem, { params: { id }, body: { result } });
}

function listDueItems(query = {}) {
  return listAllPages(member, reviewApi.listDueItems, { query });
}

async function rescheduleItems(schedule) {
  await server.context.db.update(reviewItems).set(schedule);
}

describe('marking for review', () => {
  it('makes an item with interval 1 that is due today', async () => {
    await markNewNote();
    expect(await listDueItems()).toMatchObject([{ prompt: 'Rinse first', intervalDays: 1, dueDate: TODAY }]);
  });

  it('uses the id that the client sends', async () => {
    const id = randomUUID();
    expect(await markNewNote({ id })).toMatchObject({ id });
  });

  it('returns the existing item, with its schedule, for a source that is marked again', async () => {
    const item = await gradeItem(await markNewNote(), 'got-it');
    expect(await markSource('note', item.sourceId)).toEqual(item);
  });

  it('keeps a card’s item when an import reorders the deck', async () => {
    const [firstCard] = await importDeck(['A', 'B']);
    await markSource('card', firstCard.id);
    await importDeck(['B', 'A']);
    expect(await listDueItems()).toMatchObject([
      { prompt: 'A', details: 'Text of A', material: { position: 1 } },
    ]);
  });

  it.each([
    ['video', buildVideo('Lesson')],
    ['document', buildMaterial('Lesson', { type: 'document', file: 'guide.pdf' })],
  ])('keeps one item for a %s, at the position marked last', async (_, material) => {
    const files = { 'video.mp4': await readTestVideo(), 'guide.pdf': await createPdf(3) };
    const ids = await importCatalog(server, { materials: [material] }, files);
    await markSource('card', ids.Lesson, { position: 1 });
    await markSource('card', ids.Lesson, { position: 2 });
    expect(await listDueItems()).toMatchObject([
      { prompt: 'Lesson', material: { id: ids.Lesson, position: 2 } },
    ]);
  });
});

describe('question items', () => {
  async function completeAttempt(answers) {
    const ids = await importUnlockedExam(server, member, buildExam(answers.length));
    return completeExam(member, ids.exam, answers);
  }

  it('are added once for each wrong or blank answer', async () => {
    const { id } = await completeAttempt([0, 1, -1]);
    await member.call(reviewApi.addWrongAnswers, { params: { id } });
    await member.call(reviewApi.addWrongAnswers, { params: { id } });
    expect((await listDueItems()).map(({ prompt }) => prompt).sort()).toEqual(['Prompt 2?', 'Prompt 3?']);
  });

  it('are not added for a perfect score', async () => {
    const { id } = await completeAttempt([0]);
    expect(await member.call(reviewApi.addWrongAnswers, { params: { id } })).toEqual({ itemCount: 0 });
  });

  it('hold the correct option and its explanation', async () => {
    const { questions } = await completeAttempt([1]);
    expect(await markSource('question', questions[0].id)).toMatchObject({
      answer: 'Right option',
      details: 'Explanation 1.',
      course: { title: 'Basics' },
    });
  });

  it('stay as they are when an import replaces the questions', async () => {
    const { questions } = await completeAttempt([1]);
    const item = await markSource('question', questions[0].id);
    const newQuestions = [{ text: 'New?', options: ['Yes', 'No'], answerIndex: 1 }];
    await importUnlockedExam(server, member, buildExam(0, { questions: newQuestions }));
    expect(await listDueItems()).toEqual([item]);
  });

  it('cannot come from another account’s attempt', async () => {
    const { questions } = await completeAttempt([1]);
    const otherMember = await createMember(server);
    const body = { sourceType: 'question', sourceId: questions[0].id };
    expect(getOutcome(await otherMember.send(reviewApi.markForReview, { body }))).toBe('404 not_found');
  });
});

describe('grading', () => {
  it('doubles the interval on Got it, up to 60 days', async () => {
    const item = await markNewNote();
    for (const expectedInterval of [2, 4, 8, 16, 32, 60, 60]) {
      await rescheduleItems({ dueDate: TODAY });
      expect(await gradeItem(item, 'got-it')).toMatchObject({ intervalDays: expectedInterval });
    }
  });

  it('resets the interval on Again, counting from today for an overdue item', async () => {
    const item = await markNewNote();
    await rescheduleItems({ intervalDays: 16, dueDate: '2026-12-01' });
    expect(await gradeItem(item, 'again')).toMatchObject({ intervalDays: 1, dueDate: '2027-01-09' });
  });

  it('changes nothing for an item that is not due', async () => {
    const item = await gradeItem(await markNewNote(), 'got-it');
    expect(await gradeItem(item, 'again')).toEqual(item);
  });

  it('doubles once for concurrent retries', async () => {
    const item = await markNewNote();
    const results = await Promise.all(Array.from({ length: 5 }, () => gradeItem(item, 'got-it')));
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
    const [item] = await listDueItems();
    expect(await gradeItem(item, 'got-it')).toMatchObject({ intervalDays: 8, dueDate: '2027-03-10' });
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
    expect((await listDueItems({ limit: 1 })).map(({ dueDate }) => dueDate)).toEqual([
      '2026-12-01',
      TODAY,
      TODAY,
    ]);
  });

  it('says when the next items are due once it is finished', async () => {
    await gradeItem(await markNewNote(), 'got-it');
    expect(await member.call(reviewApi.getSchedule)).toEqual({
      dueCount: 0,
      upcoming: [{ dueDate: '2027-01-10', itemCount: 1 }],
    });
  });

  it('loses an item that is removed', async () => {
    const { id } = await markNewNote();
    await member.call(reviewApi.removeItem, { params: { id } });
    expect(await listDueItems()).toEqual([]);
  });

  it('loses the item of a deleted note', async () => {
    const { sourceId } = await markNewNote();
    await member.call(notesApi.deleteNote, { params: { id: sourceId } });
    expect(await listDueItems()).toEqual([]);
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
  });

  it('needs no more queries for more items', async () => {
    const expectedCount = await countQueries(listDueItems);
    for (const card of await importDeck(['A', 'B'])) await markSource('card', card.id);
    await markNewNote();
    expect(await countQueries(listDueItems)).toBe(expectedCount);
  });
});

it('withholds a card’s text once its material requires verification that the member lacks', async () => {
  member = await createMember(server, { verified: false });
  const [card] = await importDeck(['Soap']);
  await markSource('card', card.id);
  await importCatalog(server, {
    materials: [buildMaterial('Deck', { cards: undefined, requiresVerified: true })],
  });
  expect((await member.call(reviewApi.listDueItems)).items).toMatchObject([
    { prompt: 'Deck', details: null },
  ]);
});
