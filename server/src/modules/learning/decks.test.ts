import { randomUUID } from 'node:crypto';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { beforeEach, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { buildCards, buildMaterial, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const CARDS = buildCards('Deck', 250);
const server = setUpTestServer();
let member: TestUser;
let params: { id: string };

const importDeck = (values) =>
  importCatalog(server, { materials: [buildMaterial('Deck', { type: 'card', ...values })] });
const getBody = async (query = {}) => (await member.call(learningApi.getMaterial, { params, query })).body;

beforeEach(async () => {
  member = await createMember(server);
  params = { id: (await importDeck({ cards: CARDS })).Deck };
});

it('serves the whole deck by default', async () => {
  expect(await getBody()).toEqual({ cards: CARDS.map((card) => expect.objectContaining(card)) });
});

it('serves a deck of one page whole', async () => {
  await importDeck({ cards: CARDS.slice(0, 100) });
  const { cards, page } = await getBody({ paged: true });
  expect([cards.length, page]).toEqual([100, undefined]);
});

it('serves the page of the saved card', async () => {
  await member.call(learningApi.saveProgress, { params, body: { pageIndex: 149 } });
  expect(await getBody({ paged: true })).toMatchObject({
    cards: CARDS.slice(100, 200),
    page: { offset: 100 },
  });
});

it('serves the last page for a position past the end', async () => {
  expect(await getBody({ paged: true, position: 900 })).toMatchObject({
    cards: CARDS.slice(200),
    page: { offset: 200 },
  });
});

it('serves the page of a card id after a reorder', async () => {
  const [card] = (await getBody()).cards;
  await importDeck({ cards: CARDS.toReversed() });
  expect((await getBody({ paged: true, cardId: card.id, position: 0 })).cards.at(-1)).toEqual(card);
});

it('gives the position of a noted card in another page', async () => {
  const cardId = (await getBody()).cards[220].id;
  const body = {
    text: 'Note',
    materialId: params.id,
    cardId,
    position: 3,
    updatedAt: server.clock.now().toISOString(),
  };
  await member.call(notesApi.saveNote, { params: { id: randomUUID() }, body });
  expect((await getBody({ paged: true })).page).toEqual({ offset: 0, anchors: [{ cardId, position: 220 }] });
});

it('serves a page by its offset', async () => {
  expect(await member.call(learningApi.getCardPage, { params, query: { offset: 200 } })).toMatchObject({
    cards: CARDS.slice(200),
  });
});

it('refuses a page of a locked deck', async () => {
  await importDeck({ requiresVerified: true });
  const unverifiedMember = await createMember(server, { verified: false });
  expect(getOutcome(await unverifiedMember.send(learningApi.getCardPage, { params }))).toBe(
    '403 verification_required',
  );
});
