import { learningApi } from '@sonbit/contract/learning';
import { reviewApi } from '@sonbit/contract/review';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { createPdf, readTestVideo } from '../../../test/files';
import { buildMaterial, buildVideo, importCatalog } from '../../../test/learning';
import { countQueries } from '../../../test/query-count';
import { gradeItem, listDueItems, markSource } from '../../../test/review';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server, { verified: false });
});

async function importDeck(titles, values = {}) {
  const cards = titles.map((title) => ({ title, text: `Text of ${title}` }));
  return (await importCatalog(server, { materials: [buildMaterial('Deck', { cards, ...values })] })).Deck;
}

async function markFirstCard(deckId, position) {
  const { body } = await member.call(learningApi.getMaterial, { params: { id: deckId } });
  return markSource(member, 'card', body.cards[0].id, { position });
}

function addDeck(id) {
  return member.call(reviewApi.addDeck, { params: { id } });
}

async function importDocument(values = {}) {
  const materials = [buildMaterial('Guide', { type: 'document', file: 'guide.pdf', ...values })];
  return (await importCatalog(server, { materials }, { 'guide.pdf': await createPdf(3) })).Guide;
}

async function importVideo(values = {}) {
  const files = {
    'video.mp4': await readTestVideo(),
    'en.vtt': 'WEBVTT\n\n00:01.000 --> 00:03.000\nWash\n\n00:03.000 --> 00:05.000\nDry',
    'ko.vtt': 'WEBVTT\n\n00:01.000 --> 00:03.000\n씻기',
  };
  const materials = [buildVideo('Clip', { subtitles: { en: 'en.vtt', ko: 'ko.vtt' }, ...values })];
  return (await importCatalog(server, { materials }, files)).Clip;
}

describe('a marked card', () => {
  it('keeps its item when an import reorders the deck', async () => {
    await markFirstCard(await importDeck(['A', 'B']), 0);
    await importDeck(['B', 'A']);
    expect(await listDueItems(member)).toMatchObject([
      { prompt: 'A', details: 'Text of A', material: { position: 1 } },
    ]);
  });

  it('has one item, whatever position is sent with it', async () => {
    const deckId = await importDeck(['A', 'B']);
    for (const position of [0, 1, undefined]) await markFirstCard(deckId, position);
    expect(await listDueItems(member)).toHaveLength(1);
  });
});

describe('adding a deck', () => {
  it('makes an item for each of its current cards', async () => {
    await importDeck(['Old']);
    expect(await addDeck(await importDeck(['A', 'B']))).toEqual({ itemCount: 2 });
    expect((await listDueItems(member)).map(({ prompt }) => prompt).sort()).toEqual(['A', 'B']);
  });

  it('restarts the item of a card that was marked before', async () => {
    const deckId = await importDeck(['A']);
    const item = await markFirstCard(deckId, 0);
    await gradeItem(member, item, 'got-it');
    await addDeck(deckId);
    expect(await listDueItems(member)).toEqual([item]);
  });

  it.each([
    ['a locked deck', () => importDeck(['A'], { requiresVerified: true }), '403 verification_required'],
    ['a document', importDocument, '404 not_found'],
  ])('is refused for %s', async (_, importMaterial, expected) => {
    const params = { id: await importMaterial() };
    expect(getOutcome(await member.send(reviewApi.addDeck, { params }))).toBe(expected);
  });

  it('does not add queries to the list of due items', async () => {
    const expectedCount = await countQueries(() => listDueItems(member));
    await addDeck(await importDeck(['A', 'B', 'C']));
    expect(await countQueries(() => listDueItems(member))).toBe(expectedCount);
  });
});

describe('a marked position', () => {
  it.each([
    ['video', importVideo],
    ['document', importDocument],
  ])('of a %s has an item of its own', async (_, importMaterial) => {
    const id = await importMaterial();
    for (const position of [0, 2, 2]) await markSource(member, 'card', id, { position });
    expect((await listDueItems(member)).map(({ material }) => material.position).sort()).toEqual([0, 2]);
  });

  it.each([
    ['guide.pdf', importDocument],
    ['video.mp4', importVideo],
  ])('names its file %s', async (name, importMaterial) => {
    expect(await markSource(member, 'card', await importMaterial(), { position: 1 })).toMatchObject({
      file: { name },
    });
  });

  it.each([
    [2, 'en', 'Wash'],
    [3, 'en', 'Dry'],
    [8, 'en', 'Dry'],
    [60, 'en', null],
    [2, 'ko', '씻기'],
    [2, 'ja', 'Wash'],
  ])('at second %i, read in %s, has the subtitle %j', async (position, locale, subtitle) => {
    await markSource(member, 'card', await importVideo(), { position });
    const { items } = await member.call(reviewApi.listDueItems, {}, { 'accept-language': locale });
    expect(items).toMatchObject([{ subtitle }]);
  });
});

it('shows only the title of a material that has become locked', async () => {
  await markFirstCard(await importDeck(['Soap']), 0);
  for (const id of [await importDocument(), await importVideo()])
    await markSource(member, 'card', id, { position: 2 });

  await importDeck(['Soap'], { requiresVerified: true });
  await importDocument({ requiresVerified: true });
  await importVideo({ requiresVerified: true });

  const items = (await listDueItems(member)).sort((a, b) => a.prompt.localeCompare(b.prompt));
  expect(items).toMatchObject(
    ['Clip', 'Deck', 'Guide'].map((prompt) => ({
      prompt,
      details: null,
      subtitle: null,
      file: null,
    })),
  );
});
