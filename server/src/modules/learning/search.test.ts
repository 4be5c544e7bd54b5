import { randomUUID } from 'node:crypto';
import { searchApi } from '@sonbit/contract/lesson-search';
import { notesApi } from '@sonbit/contract/notes';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createStaff, type TestUser } from '../../../test/accounts';
import { createPdf, readTestVideo } from '../../../test/files';
import { buildCards, buildCourse, buildMaterial, buildVideo, importCatalog } from '../../../test/learning';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { PASSAGE_LOOKUP } from '../../database/passage-search';

const server = setUpTestServer();
let member: TestUser;

const buildDeck = (texts, values = {}) =>
  buildMaterial('Deck', { type: 'card', cards: texts.map((text) => ({ title: 'Term', text })), ...values });
const importMaterial = (material, files = {}) => importCatalog(server, { materials: [material] }, files);
const importManual = (pdf) =>
  importMaterial(buildMaterial('Manual', { type: 'document', file: 'manual.pdf' }), { 'manual.pdf': pdf });
const listResults = async (query, user = member) => (await user.call(searchApi.listResults, { query })).items;
const listPositions = async (q, user = member) =>
  (await listResults({ q }, user)).map(({ position }) => position);

function saveNote(user, values) {
  const body = { ...values, updatedAt: server.clock.now().toISOString() };
  return user.call(notesApi.saveNote, { params: { id: randomUUID() }, body });
}

beforeEach(async () => {
  member = await createMember(server);
});

describe('a word that every kind of content has', () => {
  let ids: Record<string, string>;
  let noteId: string;

  beforeEach(async () => {
    const content = {
      materials: [
        buildDeck(['Dry the tray', 'Run a **te**st load', 'Test again']),
        buildMaterial('Manual', { type: 'document', file: 'manual.pdf' }),
        buildVideo('Patch test', { subtitles: { en: 'en.srt' } }),
      ],
      courses: [buildCourse('Testing', ['Deck'])],
    };
    ids = await importCatalog(server, content, {
      'manual.pdf': await createPdf(1),
      'video.mp4': await readTestVideo(),
      'en.srt': '1\n00:01:12,400 --> 00:01:15,000\nTest the\neyewear.\n',
    });
    noteId = (await saveNote(member, { text: 'When?', answer: 'Test daily' })).id;
  });

  it('lists titles, then notes, then cards, pages and cues', async () => {
    const card = { type: 'card', id: ids.Deck, title: 'Deck', cardId: expect.any(String) };
    const video = { type: 'video', id: ids['Patch test'], title: 'Patch test' };
    expect(await listResults({ q: 'ＴＥＳＴ' })).toEqual([
      { type: 'course', id: ids.Testing, title: 'Testing', position: null, excerpt: null },
      { ...video, position: null, excerpt: null, locked: false },
      { type: 'note', id: noteId, title: '', position: null, excerpt: 'When? · Test daily' },
      { ...card, position: 1, excerpt: 'Term · Run a test load' },
      { ...card, position: 2, excerpt: 'Term · Test again' },
      { type: 'document', id: ids.Manual, title: 'Manual', position: 0, excerpt: 'Test page 1' },
      { ...video, position: 72, excerpt: 'Test the eyewear.', language: 'en' },
    ]);
  });

  it('gives the same results one page at a time', async () => {
    await saveNote(member, { text: 'Another test' });
    const items = [];
    let cursor: string | undefined;
    do {
      const page = await member.call(searchApi.listResults, { query: { q: 'test', limit: 1, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(items).toEqual(await listResults({ q: 'test' }));
  });

  it('filters by each type', async () => {
    const allResults = await listResults({ q: 'test' });
    for (const type of ['course', 'card', 'document', 'video', 'note'])
      expect(await listResults({ q: 'test', type })).toEqual(
        allResults.filter((result) => result.type === type),
      );
  });

  it('lists nothing for a blank query', async () => {
    expect(await listResults({ q: ' ' })).toEqual([]);
  });
});

it('follows the search rule beyond the rows that are scanned', async () => {
  const position = PASSAGE_LOOKUP.scanRowCount + 10;
  const cards = [...buildCards('Deck', position), { title: 'Steam', text: '손 위생, 消毒, café, pH 70%_a' }];
  await importMaterial(buildMaterial('Deck', { type: 'card', cards }));

  for (const q of ['손위생', '위생 steam', '消', 'CAFÉ', 'é', 'ph', 'ph 손', '70%_'])
    expect(await listPositions(q), q).toEqual([position]);
  for (const q of ['steam손', '생위', 'steam absent', 'st_am', 'zq'])
    expect(await listPositions(q), q).toEqual([]);
});

describe('access', () => {
  it('matches a locked lesson by its title only', async () => {
    await importMaterial(buildDeck(['A deck of doses'], { requiresVerified: true }));
    const unverifiedMember = await createMember(server, { verified: false });
    expect(await listResults({ q: 'deck' }, unverifiedMember)).toMatchObject([
      { excerpt: null, locked: true },
    ]);
    expect(await listResults({ q: 'doses' }, unverifiedMember)).toEqual([]);
    expect(await listPositions('doses')).toEqual([0]);
  });

  it('shows an organization’s lesson to its staff only', async () => {
    const staff = await createStaff(server);
    await importMaterial(buildDeck(['Our deck'], { audience: staff.organization.code }));
    expect(await listPositions('deck', staff)).toEqual([null, 0]);
    expect(await listPositions('deck', await createStaff(server))).toEqual([]);
    expect(await listPositions('deck')).toEqual([]);
  });

  it('omits an archived lesson', async () => {
    await importMaterial(buildDeck(['An old deck']));
    await importMaterial(buildMaterial('Deck', { type: 'card', archived: true }));
    expect(await listPositions('deck')).toEqual([]);
  });

  it('omits another account’s notes', async () => {
    await saveNote(await createMember(server), { text: 'Private' });
    expect(await listPositions('private')).toEqual([]);
  });
});

describe('a later import', () => {
  it('follows edited, moved and removed cards', async () => {
    await importMaterial(buildDeck(['steam', 'gauze', 'gloves']));
    await importMaterial(buildDeck(['gauze', 'vapour']));
    const positions = await Promise.all(['steam', 'gauze', 'gloves', 'vapour'].map((q) => listPositions(q)));
    expect(positions).toEqual([[], [0], [], [1]]);
  });

  it('follows a replaced PDF', async () => {
    await importManual(await createPdf(3));
    await importManual(await createPdf(2));
    expect(await listPositions('page')).toEqual([0, 1]);
  });

  it('keeps the pages when it omits the file', async () => {
    await importManual(await createPdf(2));
    await importMaterial(buildMaterial('Manual', { type: 'document', title: 'Guide' }));
    expect(await listResults({ q: 'page 2' })).toMatchObject([{ title: 'Guide', position: 1 }]);
  });

  it('drops the pages when the new PDF has a password', async () => {
    await importManual(await createPdf(1));
    await importManual(await createPdf(1, { password: 'secret' }));
    expect(await listPositions('page')).toEqual([]);
  });

  it('drops the pages of a document that becomes a deck', async () => {
    await importManual(await createPdf(5));
    await importMaterial(buildMaterial('Manual'));
    expect(await listPositions('page')).toEqual([]);
  });
});
