import { randomUUID } from 'node:crypto';
import { notesApi } from '@sonbit/contract/notes';
import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, type TestUser } from '../../../test/accounts';
import { getOutcome } from '../../../test/api-client';
import { buildMaterial, importCatalog } from '../../../test/learning';
import { listAllPages } from '../../../test/pages';
import { countQueries } from '../../../test/query-count';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { TEST_START_TIME } from '../../../test/test-clock';

const server = setUpTestServer();
const noteId = randomUUID();
let member: TestUser;

beforeEach(async () => {
  member = await createMember(server);
});

/** `offsetSeconds` is relative to the server's time at the start of the test. */
function buildTimestamp(offsetSeconds) {
  return new Date(Date.parse(TEST_START_TIME) + offsetSeconds * 1000).toISOString();
}

function buildEdit(text, offsetSeconds = 0, { id = noteId, ...fields } = {}) {
  return { params: { id }, body: { text, updatedAt: buildTimestamp(offsetSeconds), ...fields } };
}

function saveNote(...editArguments) {
  return member.call(notesApi.saveNote, buildEdit(...editArguments));
}

function createNotes(texts, anchor = {}) {
  return Promise.all(texts.map((text) => saveNote(text, 0, { id: randomUUID(), ...anchor })));
}

function deleteNote(offsetSeconds) {
  return member.call(notesApi.deleteNote, {
    params: { id: noteId },
    query: { updatedAt: buildTimestamp(offsetSeconds) },
  });
}

async function listTexts(query = {}) {
  return (await listAllPages(member, notesApi.listNotes, { query })).map(({ text }) => text);
}

function listChanges(afterRevision) {
  return member.call(notesApi.listChanges, { query: { afterRevision } });
}

describe('saving a note', () => {
  it('stores 5,000 code points as typed', async () => {
    const text = ` <b>\n${'😀'.repeat(4995)}`;
    await saveNote(text);
    expect(await listTexts()).toEqual([text]);
  });

  it.each([
    ['5,001 code points', '가'.repeat(5001)],
    ['only whitespace', ' \n'],
    ['a NUL', 'a\0'],
  ])('rejects text with %s', async (_, text) => {
    expect(getOutcome(await member.send(notesApi.saveNote, buildEdit(text)))).toBe('400 invalid_request');
  });

  it('keeps the material and position when an edit omits them', async () => {
    const ids = await importCatalog(server, { materials: [buildMaterial('Deck')] });
    await saveNote('First', -10, { materialId: ids.Deck, position: 2 });
    expect(await saveNote('Second')).toMatchObject({ material: { title: 'Deck' }, position: 2 });
  });

  it('accepts a material that was archived while the phone was offline', async () => {
    const ids = await importCatalog(server, { materials: [buildMaterial('Deck', { archived: true })] });
    expect(await saveNote('Offline', -10, { materialId: ids.Deck })).toMatchObject({ materialId: ids.Deck });
  });

  it('cannot read or change another account’s note through its id', async () => {
    await saveNote('Mine', -10);
    const otherMember = await createMember(server);
    expect(await otherMember.call(notesApi.saveNote, buildEdit('Theirs', -20))).toMatchObject({
      text: 'Theirs',
    });
    await otherMember.call(notesApi.deleteNote, { params: { id: noteId } });
    expect(await listTexts()).toEqual(['Mine']);
  });

  it('rejects a new note but accepts an edit at 10,000 notes', async () => {
    await saveNote('First', -10);
    await server.context.db.execute(sql`
      insert into notes (id, account_id, text, search_text, deleted, updated_at, revision)
      select gen_random_uuid(), account_id, text, search_text, deleted, updated_at, revision
      from notes, generate_series(2, 10000)`);
    await expect(createNotes(['One more'])).rejects.toThrow('at most 10,000 notes');
    expect(await saveNote('Edited')).toMatchObject({ text: 'Edited' });
  });
});

describe('a note’s answer', () => {
  beforeEach(() => saveNote('What does PA describe?', -20, { answer: 'UVA protection' }));

  it('is kept by an edit that omits it', async () => {
    expect(await saveNote('What is PA?', -10)).toMatchObject({ answer: 'UVA protection' });
  });

  it.each([null, '', ' \n'])('is removed by the answer %j', async (answer) => {
    expect(await saveNote('What is PA?', -10, { answer })).toMatchObject({ answer: null });
  });

  it('is not replaced by an older edit', async () => {
    expect(await saveNote('What does PA describe?', -30, { answer: 'UVB' })).toMatchObject({
      answer: 'UVA protection',
      superseded: true,
    });
  });

  it.each([
    ['A', 'UVA protection'],
    ['Z', 'Z'],
  ])('breaks a tie with the answer %j in favor of %j', async (answer, expectedAnswer) => {
    expect(await saveNote('What does PA describe?', -20, { answer })).toMatchObject({
      answer: expectedAnswer,
    });
  });

  it('is searched, also after an edit that omits it', async () => {
    await saveNote('What is PA?', -10);
    expect(await listTexts({ q: 'uva what' })).toEqual(['What is PA?']);
  });

  it('is erased with its note', async () => {
    expect(await deleteNote(-10)).toMatchObject({ answer: null });
  });

  it('is rejected above 5,000 code points', async () => {
    const edit = buildEdit('Long', 0, { answer: '가'.repeat(5001) });
    expect(getOutcome(await member.send(notesApi.saveNote, edit))).toBe('400 invalid_request');
  });
});

describe('conflicting edits', () => {
  it('answer an older edit with the stored version', async () => {
    await saveNote('Newer', -10);
    expect(await saveNote('Older', -20)).toMatchObject({ text: 'Newer', superseded: true });
  });

  it.each([
    ['a', 'b'],
    ['b', 'a'],
  ])('with equal timestamps end the same when "%s" arrives before "%s"', async (firstText, secondText) => {
    await saveNote(firstText, -10);
    await saveNote(secondText, -10);
    expect(await listTexts()).toEqual(['b']);
  });

  it('compare instants, not the text of timestamps', async () => {
    await saveNote('Newer');
    const body = { text: 'Older', updatedAt: '2027-01-08T09:59:00+09:00' };
    expect(await member.call(notesApi.saveNote, { params: { id: noteId }, body })).toMatchObject({
      text: 'Newer',
    });
  });
});

describe('a timestamp from the future', () => {
  it('is pulled back to the server’s time', async () => {
    expect(await saveNote('Early', 3600)).toMatchObject({ updatedAt: TEST_START_TIME });
  });

  it('still orders two edits that arrive in the same millisecond', async () => {
    await saveNote('z', 3600);
    await saveNote('a', 3601);
    expect(await listTexts()).toEqual(['a']);
  });

  it('does not replace a later edit when it is replayed', async () => {
    await saveNote('Early', 3600);
    server.clock.advanceTime({ seconds: 10 });
    await saveNote('Later', 5);
    expect(await saveNote('Early', 3600)).toMatchObject({ text: 'Later' });
  });
});

describe('a replayed edit', () => {
  it('makes one note from four concurrent requests', async () => {
    await Promise.all(Array.from({ length: 4 }, () => saveNote('Once')));
    expect(await listTexts()).toEqual(['Once']);
  });

  it('is not a change', async () => {
    await saveNote('Once');
    const { revision } = await listChanges(0);
    await saveNote('Once');
    expect(await listChanges(revision)).toEqual({ items: [], revision, hasMore: false });
  });
});

describe('a deletion marker', () => {
  it('stops an older edit, even of a note that the server never had', async () => {
    await deleteNote(-10);
    expect(await saveNote('Older', -20)).toMatchObject({ deleted: true, superseded: true });
  });

  it('wins over a stored edit with the same timestamp', async () => {
    await saveNote('Tied', -10);
    await deleteNote(-10);
    expect(await listTexts()).toEqual([]);
  });

  it('wins over an arriving edit with the same timestamp', async () => {
    await deleteNote(-10);
    await saveNote('Tied', -10);
    expect(await listTexts()).toEqual([]);
  });

  it('is replaced by a newer edit', async () => {
    await deleteNote(-20);
    await saveNote('Newer', -10);
    expect(await listTexts()).toEqual(['Newer']);
  });

  it('does not replace a newer edit', async () => {
    await saveNote('Newer', -10);
    expect(await deleteNote(-20)).toMatchObject({ text: 'Newer', superseded: true });
  });

  it('reaches other devices without the text', async () => {
    await saveNote('Private', -10);
    await deleteNote(0);
    expect(await listChanges(0)).toMatchObject({ items: [{ id: noteId, deleted: true, text: '' }] });
  });
});

describe('GET /notes', () => {
  it('pages by the time of the last edit, newest first', async () => {
    for (const offsetSeconds of [-2, -1, -3])
      await saveNote(String(offsetSeconds), offsetSeconds, { id: randomUUID() });
    expect(await listTexts({ limit: 2 })).toEqual(['-1', '-2', '-3']);
  });

  it.each([
    ['균', '멸균 절차'],
    ['균'.normalize('NFD'), '멸균 절차'],
    ['菌', '滅菌の手順'],
    ['ﾚｰｻﾞｰ', 'レーザー治療'],
    ['spf', 'ＳＰＦ 50'],
    ['wrist gloves', 'Gloves cover the wrist'],
    ['손위생', '손 위생 기본'],
    ['%', '70% alcohol'],
    ['_', 'lot_12'],
    ['\\', 'in\\out'],
  ])('finds "%s" in "%s" only', async (q, text) => {
    await createNotes([text, 'Unrelated']);
    expect(await listTexts({ q })).toEqual([text]);
  });

  it('finds a note by its words and its lesson’s title together', async () => {
    const ids = await importCatalog(server, { materials: [buildMaterial('Gloves')] });
    await createNotes(['Cover the wrist', 'Check for holes'], { materialId: ids.Gloves });
    await createNotes(['Wrist watch']);
    expect(await listTexts({ q: 'wrist gloves' })).toEqual(['Cover the wrist']);
  });

  it('filters by material', async () => {
    const ids = await importCatalog(server, { materials: [buildMaterial('Deck')] });
    await createNotes(['Anchored'], { materialId: ids.Deck });
    await createNotes(['Unrelated']);
    expect(await listTexts({ materialId: ids.Deck })).toEqual(['Anchored']);
  });

  it('needs no more queries for more notes', async () => {
    const ids = await importCatalog(server, { materials: [buildMaterial('Deck')] });
    const expectedCount = await countQueries(listTexts);
    await createNotes([...'abc'], { materialId: ids.Deck });
    expect(await countQueries(listTexts)).toBe(expectedCount);
  });
});

describe('GET /notes/changes', () => {
  it('delivers every note once to a client that pulls during concurrent writes', async () => {
    const texts = Array.from({ length: 40 }, (_, index) => `Note ${index}`);
    const pulledTexts = [];
    let revision = 0;
    async function pullChanges() {
      const changes = await listChanges(revision);
      pulledTexts.push(...changes.items.map(({ text }) => text));
      revision = changes.revision;
    }

    let isWriting = true;
    // Fewer writers than pool connections, so that pulls run between their commits.
    const limitWriters = pLimit(6);
    const writing = Promise.all(texts.map((text) => limitWriters(createNotes, [text]))).finally(() => {
      isWriting = false;
    });
    while (isWriting) await pullChanges();
    await writing;
    await pullChanges();
    expect(pulledTexts.sort()).toEqual(texts.sort());
  });

  it('omits another account’s notes', async () => {
    await saveNote('Mine');
    expect(await (await createMember(server)).call(notesApi.listChanges)).toMatchObject({ items: [] });
  });
});

it('returns the account of a note', async () => {
  expect(await saveNote('Rinse first')).toMatchObject({ accountId: member.account.id });
});
