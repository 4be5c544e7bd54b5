import { learningApi } from '@sonbit/contract/learning';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { createPdf, readTestVideo } from '../../../test/files';
import { buildMaterial, buildVideo, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_START_TIME } from '../../../test/test-clock';

const server = setUpTestServer();
let member: TestUser;
let ids: Record<string, string>;

beforeEach(async () => {
  member = await createMember(server);
  const materials = [buildMaterial('Deck'), buildMaterial('Other'), buildVideo('Clip')];
  ids = await importCatalog(server, { materials }, { 'video.mp4': await readTestVideo() });
});

function saveProgress(id, body) {
  return member.call(learningApi.saveProgress, { params: { id }, body });
}

function reportPlayedRange(start, end, values = {}) {
  return saveProgress(ids.Clip, { playedRanges: [{ start, end }], ...values });
}

async function getProgress(id, user = member) {
  return (await user.call(learningApi.getMaterial, { params: { id } })).progress;
}

async function importDocument(pdf) {
  const materials = [buildMaterial('Guide', { type: 'document', file: 'guide.pdf' })];
  return (await importCatalog(server, { materials }, { 'guide.pdf': pdf })).Guide;
}

it('returns the account and the material of the saved progress', async () => {
  expect(await saveProgress(ids.Deck, { pageIndex: 1 })).toMatchObject({
    accountId: member.account.id,
    materialId: ids.Deck,
  });
});

describe('completion', () => {
  it('comes with the last card', async () => {
    expect(await saveProgress(ids.Deck, { pageIndex: 1 })).toMatchObject({ completed: false });
    expect(await saveProgress(ids.Deck, { pageIndex: 2 })).toMatchObject({ completed: true });
  });

  it('does not come with a jump to the last card', async () => {
    expect(await saveProgress(ids.Deck, { pageIndex: 2, jumped: true })).toMatchObject({
      pageIndex: 2,
      completed: false,
    });
  });

  it('comes when 90% of a video’s seconds have been played', async () => {
    await reportPlayedRange(100, 200);
    expect(await reportPlayedRange(0, 79)).toMatchObject({ completed: false });
    expect(await reportPlayedRange(79, 80)).toMatchObject({ completed: true });
  });

  it('does not come with a position at the end of a video', async () => {
    expect(await reportPlayedRange(194, 200, { positionSec: 200 })).toMatchObject({ completed: false });
  });

  it('does not come with played ranges of a material that is not a video', async () => {
    expect(await saveProgress(ids.Deck, { playedRanges: [{ start: 0, end: 3 }] })).toMatchObject({
      completed: false,
    });
  });

  it('comes with the last page of a document', async () => {
    const id = await importDocument(await createPdf(4));
    expect(await saveProgress(id, { pageIndex: 2 })).toMatchObject({ completed: false });
    expect(await saveProgress(id, { pageIndex: 3 })).toMatchObject({ completed: true });
  });

  it('is never undone', async () => {
    await saveProgress(ids.Deck, { completed: true });
    expect(await saveProgress(ids.Deck, { completed: false, pageIndex: 0 })).toMatchObject({
      completed: true,
    });
  });

  it('survives an import that changes the material', async () => {
    await saveProgress(ids.Deck, { completed: true });
    await importCatalog(server, {
      materials: [buildMaterial('Deck', { cards: [{ title: 'New', text: 'New' }] })],
    });
    expect(await getProgress(ids.Deck)).toMatchObject({ completed: true });
  });
});

describe('played ranges', () => {
  it('include those of an older offline report', async () => {
    await reportPlayedRange(50, 60);
    expect(await reportPlayedRange(0, 50, { updatedAt: '2027-01-07T00:00:00Z' })).toMatchObject({
      playedRanges: [{ start: 0, end: 60 }],
    });
  });

  it('include those of every concurrent report', async () => {
    await Promise.all([0, 40, 80, 120, 160].map((start) => reportPlayedRange(start, start + 40)));
    expect(await getProgress(ids.Clip)).toMatchObject({
      completed: true,
      playedRanges: [{ start: 0, end: 200 }],
    });
  });

  it('must not end before they start', async () => {
    const body = { playedRanges: [{ start: 9, end: 3 }] };
    const response = await member.send(learningApi.saveProgress, { params: { id: ids.Clip }, body });
    expect(getOutcome(response)).toBe('400 invalid_request');
  });
});

describe('the saved position', () => {
  it('is returned with the material', async () => {
    await saveProgress(ids.Clip, { positionSec: 125 });
    expect(await getProgress(ids.Clip)).toEqual({
      completed: false,
      positionSec: 125,
      pageIndex: 0,
      playedRanges: [],
      updatedAt: TEST_START_TIME,
    });
  });

  it('keeps positionSec for a material that is not a video, without completing it', async () => {
    expect(await saveProgress(ids.Deck, { positionSec: 42 })).toMatchObject({
      positionSec: 42,
      completed: false,
    });
  });

  it('belongs to one account', async () => {
    await saveProgress(ids.Clip, { positionSec: 125 });
    expect(await getProgress(ids.Clip, await createMember(server))).toBeNull();
  });

  it('stays when an update has no position', async () => {
    await saveProgress(ids.Deck, { pageIndex: 1 });
    expect(await saveProgress(ids.Deck, { completed: true })).toMatchObject({ pageIndex: 1 });
  });

  it('stays when an older offline report arrives, which still completes the lesson', async () => {
    await saveProgress(ids.Deck, { pageIndex: 1 });
    const progress = await saveProgress(ids.Deck, { pageIndex: 2, updatedAt: '2027-01-07T00:00:00Z' });
    expect(progress).toMatchObject({ pageIndex: 1, completed: true });
  });

  it('can be replaced after a report from the future', async () => {
    await saveProgress(ids.Clip, { positionSec: 10, updatedAt: '2030-01-01T00:00:00Z' });
    expect(await saveProgress(ids.Clip, { positionSec: 20 })).toMatchObject({ positionSec: 20 });
  });

  it.each([{ positionSec: -1 }, { positionSec: 2 ** 31 }, { pageIndex: 0.5 }])('rejects %j', async (body) => {
    const response = await member.send(learningApi.saveProgress, { params: { id: ids.Clip }, body });
    expect(getOutcome(response)).toBe('400 invalid_request');
  });
});

describe('Continue', () => {
  it('lists what is started and unfinished, newest first', async () => {
    await saveProgress(ids.Deck, { pageIndex: 1 });
    server.clock.advanceTime({ seconds: 1 });
    await saveProgress(ids.Clip, { positionSec: 5 });
    await saveProgress(ids.Other, { completed: true });
    expect((await member.call(learningApi.getHome)).continue).toMatchObject([
      { title: 'Clip' },
      { title: 'Deck' },
    ]);
  });

  it('omits an archived material', async () => {
    await saveProgress(ids.Deck, { pageIndex: 1 });
    await importCatalog(server, { materials: [buildMaterial('Deck', { archived: true })] });
    expect((await member.call(learningApi.getHome)).continue).toEqual([]);
  });
});
