import { randomUUID } from 'node:crypto';
import { learningApi } from '@sonbit/contract/learning';
import { notesApi } from '@sonbit/contract/notes';
import { reviewApi } from '@sonbit/contract/review';
import { describe, expect, it } from 'vitest';
import { createMember, createStaff } from '../../../test/accounts';
import { importContent, tryImport } from '../../../test/admin';
import { createImage } from '../../../test/files';
import { buildMaterial, completeLessons, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

const SOAP = { title: 'Soiled hands', text: 'Use soap.' };
const RUB = { title: 'Clean hands', text: 'Use hand rub.' };

const importDeck = async (values, files = {}) =>
  (await importCatalog(server, { materials: [buildMaterial('deck', values)] }, files)).deck;
const listTitles = async (user) =>
  (await user.call(learningApi.listMaterials)).items.map(({ title }) => title);
const getMaterial = (user, id) => user.call(learningApi.getMaterial, { params: { id } });
const getCards = async (user, id) => (await getMaterial(user, id)).body.cards;

it.each([
  ['no audience', { audience: undefined }, 'audience: This is required'],
  ['an empty audience', { audience: null }, 'audience: This is required'],
  ['an unknown audience', { audience: 'nowhere' }, 'audience: Unknown organization "nowhere"'],
  ['an unknown field tag', { fieldTag: 'surgery' }, 'fieldTag: Found "surgery", expected one of: nursing'],
  ['an unknown type', { type: 'audio' }, /type: .*card.*document.*video/],
  ['a misspelled field', { requireVerified: true }, 'Unrecognized key: "requireVerified"'],
  ['no cards', { cards: undefined }, 'cards: Required for a new card material'],
  ['no file', { type: 'document' }, 'file: Required for a new document material'],
  ['no video', { type: 'video' }, 'file: Required for a new video material'],
  ['a repeated card', { cards: [SOAP, SOAP] }, 'cards[1]: Duplicate of'],
])('refuses a new material with %s', async (_, values, expected) => {
  expect((await tryImport(server, { materials: [buildMaterial('deck', values)] })).stderr).toMatch(expected);
});

it('keeps one key apart by audience', async () => {
  const [first, second, member] = [
    await createStaff(server),
    await createStaff(server),
    await createMember(server),
  ];
  await importContent(server, {
    materials: [
      buildMaterial('hygiene', { title: 'First', audience: first.organization.code }),
      buildMaterial('hygiene', { title: 'Second', audience: second.organization.code }),
      buildMaterial('hygiene', { title: 'Public' }),
    ],
  });
  expect(await Promise.all([first, second, member].map(listTitles))).toEqual([
    ['First', 'Public'],
    ['Second', 'Public'],
    ['Public'],
  ]);
});

describe('a later import', () => {
  it('keeps the rows that it omits', async () => {
    await importDeck({});
    await importContent(server, { materials: [buildMaterial('other')] });
    expect(await listTitles(await createMember(server))).toEqual(['other', 'deck']);
  });

  it('keeps the optional fields that it omits', async () => {
    const id = await importDeck({ requiresVerified: true, cards: [SOAP] });
    await importDeck({ title: 'Renamed', cards: undefined });
    expect(await getMaterial(await createMember(server), id)).toMatchObject({
      title: 'Renamed',
      requiresVerified: true,
      body: { cards: [SOAP] },
    });
  });

  it('withdraws an archived material', async () => {
    await importDeck({});
    await importDeck({ archived: true });
    expect(await listTitles(await createMember(server))).toEqual([]);
  });

  it('restores a material under its id', async () => {
    const id = await importDeck({ archived: true });
    await importDeck({ archived: false });
    expect(await getMaterial(await createMember(server), id)).toMatchObject({ title: 'deck' });
  });

  it('keeps progress when the cards change', async () => {
    const member = await createMember(server);
    const id = await importDeck({ cards: [SOAP] });
    await completeLessons(member, [id]);
    await importDeck({ cards: [RUB] });
    expect(await getMaterial(member, id)).toMatchObject({
      progress: { completed: true },
      body: { cards: [RUB] },
    });
  });

  it('keeps a note on a card that it removes', async () => {
    const member = await createMember(server);
    const materialId = await importDeck({ cards: [SOAP] });
    const [card] = await getCards(member, materialId);
    const body = {
      text: 'Remember',
      materialId,
      cardId: card.id,
      updatedAt: server.clock.now().toISOString(),
    };
    await member.call(notesApi.saveNote, { params: { id: randomUUID() }, body });
    await importDeck({ cards: [RUB] });
    expect((await member.call(notesApi.listNotes)).items).toMatchObject([{ text: 'Remember', materialId }]);
  });

  it.each([
    ['moves', SOAP, [RUB, SOAP]],
    ['gets a new title', SOAP, [RUB, { ...SOAP, title: 'Renamed' }]],
    ['has its text corrected', SOAP, [RUB, { ...SOAP, text: 'Corrected' }]],
    ['shares its text with a new card', SOAP, [{ ...SOAP, title: 'After the toilet' }, SOAP]],
    ['has a key and is rewritten', { ...SOAP, key: 'first' }, [SOAP, { ...RUB, key: 'first' }]],
  ])('keeps the review item of a card that %s', async (_, markedCard, laterCards) => {
    const member = await createMember(server);
    const [card] = await getCards(member, await importDeck({ cards: [markedCard] }));
    await member.call(reviewApi.markForReview, { body: { sourceType: 'card', sourceId: card.id } });
    await importDeck({ cards: laterCards });
    expect((await member.call(reviewApi.listDueItems)).items).toMatchObject([
      { prompt: laterCards[1].title, details: laterCards[1].text, material: { position: 1 } },
    ]);
  });
});

describe('a deck in a spreadsheet', () => {
  const deck = 'Title;Text;Picture\nSteps;"- Wet\r\n- Lather, ""well""";steps.png\nDry;Use a towel.;\n';

  it('imports its cards and pictures', async () => {
    const id = await importDeck(
      { cards: 'deck.csv' },
      { 'deck.csv': deck, 'steps.png': await createImage() },
    );
    expect(await getCards(await createMember(server), id)).toMatchObject([
      { title: 'Steps', text: '- Wet\n- Lather, "well"', imageUrl: expect.any(String) },
      { title: 'Dry', text: 'Use a towel.', imageUrl: null },
    ]);
  });

  it('reports a missing picture at its row', async () => {
    const result = importDeck(
      { cards: 'deck.csv' },
      { 'deck.csv': deck.replace('steps.png', 'missing.png') },
    );
    await expect(result).rejects.toThrow('deck.csv row 2, column picture: missing.png: File not found');
  });
});
