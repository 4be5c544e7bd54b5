import { randomUUID } from 'node:crypto';
import { authApi } from '@sonbit/contract/auth';
import { notesApi } from '@sonbit/contract/notes';
import { reviewApi } from '@sonbit/contract/review';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { upgradeSnapshot } from '../../mobile/src/features/notes/note-snapshot';
import { StorageFullError } from '../../mobile/src/lib/storage/account-storage';
import { createMember, type TestUser } from '../../server/test/accounts';
import { setUpTestServer } from '../../server/test/set-up-test-server';
import { dropResponse, getServerTexts, TestDevice } from './test-device';

const server = setUpTestServer();
const noteId = randomUUID();
let member: TestUser;
let phone: TestDevice;
let tablet: TestDevice;

beforeAll(async () => {
  await server.app.listen({ host: '127.0.0.1', port: 0 });
});

beforeEach(async () => {
  member = await createMember(server);
  phone = new TestDevice(server, member);
  tablet = new TestDevice(server, member);
  // The note store logs the failures that these tests cause.
  const warningSpy = vi.spyOn(console, 'warn').mockReturnValue();
  return () => warningSpy.mockRestore();
});

describe('the note queue', () => {
  it('makes one note when the response is lost three times', async () => {
    await phone.editNote(noteId, { text: 'Once' });
    phone.onResponse = dropResponse;
    for (let attempt = 0; attempt < 3; attempt++) await phone.outbox.flush();
    expect(await phone.noteStore.countUnsent()).toBe(1);

    phone.onResponse = undefined;
    await phone.outbox.flush();
    expect(await phone.noteStore.countUnsent()).toBe(0);
    expect(await getServerTexts(member)).toEqual({ [noteId]: 'Once' });
  });

  it('shares one attempt among flushes that wait for the same failing connection', async () => {
    await phone.editNote(noteId, { text: 'Once' });
    phone.onResponse = vi.fn(dropResponse);
    await Promise.all([phone.outbox.flush(), phone.outbox.flush(), phone.outbox.flush()]);
    expect(phone.onResponse).toHaveBeenCalledOnce();
  });

  it('sends an offline edit after a restart, a 401 and a new sign-in', async () => {
    await phone.editNote(noteId, { text: 'Offline' });
    await member.call(authApi.signOut);
    await phone.restartApp();
    await expect(phone.syncNotes()).rejects.toThrow('401');

    const body = { email: member.account.email, password: member.password };
    await phone.restartApp(await server.anonymous.call(authApi.signInMember, { body }));
    await phone.syncNotes();
    expect(phone.noteStore.snapshot.getState().notes).toMatchObject({ [noteId]: { text: 'Offline' } });
  });

  it('neither shows nor sends an edit after another account signs in', async () => {
    await phone.editNote(noteId, { text: 'Private' });
    const otherMember = await createMember(server);
    await phone.restartApp(otherMember);
    await phone.syncNotes();
    expect(phone.getVisibleTexts()).toEqual({});
    expect(await getServerTexts(otherMember)).toEqual({});
  });

  it('dates an edit 1 ms after the version that it replaces when the clock is behind', async () => {
    await phone.editNote(noteId, { text: 'First' });
    await phone.syncNotes();
    phone.clockErrorMs = -60_000;
    await phone.editNote(noteId, { text: 'Second' });
    const expectedTimestamp = new Date(server.clock.now().getTime() + 1).toISOString();
    expect(phone.getQueuedEdits()).toMatchObject({ [noteId]: { payload: { updatedAt: expectedTimestamp } } });
  });

  it('sends the remaining edits after one is rejected', async () => {
    await phone.editNote(randomUUID(), { text: 'Rejected', materialId: randomUUID() });
    await phone.editNote(noteId, { text: 'Accepted' });
    await phone.syncNotes();
    expect(await getServerTexts(member)).toEqual({ [noteId]: 'Accepted' });
  });

  it('keeps a rejected edit with the server’s reason', async () => {
    await phone.editNote(noteId, { text: 'Rejected', materialId: randomUUID() });
    await phone.syncNotes();
    expect(phone.getQueuedEdits()).toMatchObject({
      [noteId]: { payload: { text: 'Rejected' }, rejectionReason: 'This item was not found' },
    });
  });

  it('keeps an edit made while the previous version is in flight', async () => {
    await phone.editNote(noteId, { text: 'First' });
    phone.onResponse = () => phone.editNote(noteId, { text: 'Second' });
    await phone.outbox.flush();
    expect(phone.getQueuedEdits()).toMatchObject({ [noteId]: { payload: { text: 'Second' } } });
  });

  it.each([{ text: 'Remote' }, { deleted: true }])(
    'is not hidden by a fetch that returns %j',
    async (remoteChanges) => {
      await tablet.editNote(noteId, remoteChanges);
      await tablet.syncNotes();
      phone.onResponse = () => phone.editNote(noteId, { text: 'Queued' });
      await phone.syncNotes();
      expect(phone.getVisibleTexts()).toEqual({ [noteId]: 'Queued' });
    },
  );

  it('still shows an acknowledged edit when the app is killed before the sync ends', async () => {
    await phone.editNote(noteId, { text: 'Acknowledged' });
    phone.onResponse = async (endpoint) => {
      if (endpoint === notesApi.listChanges) await phone.restartApp();
    };
    await phone.syncNotes();
    expect(phone.getVisibleTexts()).toEqual({ [noteId]: 'Acknowledged' });
  });

  it.each([{ text: 'Later' }, { deleted: true }])(
    'keeps the text of an edit that lost to %j, across a restart',
    async (remoteChanges) => {
      await phone.editNote(noteId, { text: 'Earlier' });
      server.clock.advanceTime({ seconds: 1 });
      await tablet.editNote(noteId, remoteChanges);
      await tablet.syncNotes();
      await phone.syncNotes();
      await phone.restartApp();
      expect(Object.values(await phone.noteStore.conflicts.getEntries())).toMatchObject([
        { text: 'Earlier' },
      ]);
    },
  );
});

describe('450 notes of 5,000 Hangul characters, in a store of 2 MB a key and 6 MB in all', () => {
  const noteIds = Array.from({ length: 450 }, () => randomUUID());
  const text = '가'.repeat(5000);

  /** Returns the ids of the notes that the store had no space for. */
  async function queueNotes(ids) {
    const rejectedIds = [];
    for (const id of ids) {
      await phone.editNote(id, { text }).catch((error) => {
        expect(error).toBeInstanceOf(StorageFullError);
        rejectedIds.push(id);
      });
    }
    return rejectedIds;
  }

  it('lose no queued edit, and leave the app working offline', { timeout: 180_000 }, async () => {
    const rejectedIds = await queueNotes(noteIds);
    await phone.restartApp();
    expect(await phone.noteStore.countUnsent()).toBe(noteIds.length - rejectedIds.length);

    await phone.outbox.flush();
    expect(await queueNotes(rejectedIds)).toEqual([]);
    await phone.outbox.flush();
    await tablet.syncNotes();
    expect(Object.values(tablet.getVisibleTexts())).toEqual(Array(noteIds.length).fill(text));

    await tablet.editNote(noteId, { text: 'Offline' });
    await tablet.restartApp();
    expect(tablet.getVisibleTexts()[noteId]).toBe('Offline');
    expect(Object.keys(tablet.getVisibleTexts()).length).toBeGreaterThan(100);
  });
});

describe('a flash card', () => {
  const FLASH_CARD = { text: 'What does PA describe?', answer: 'UVA protection' };

  it('reaches another device with its answer', async () => {
    await phone.editNote(noteId, FLASH_CARD);
    await phone.syncNotes();
    await tablet.syncNotes();
    expect(tablet.noteStore.snapshot.getState().notes[noteId]).toMatchObject(FLASH_CARD);
  });

  it('keeps its answer when an edit that version 1.0.0 queued is sent', async () => {
    await tablet.editNote(noteId, FLASH_CARD);
    await tablet.syncNotes();
    server.clock.advanceTime({ minutes: 1 });
    await phone.editNote(noteId, { text: 'Reworded', answer: undefined });
    await phone.syncNotes();
    expect((await member.call(notesApi.listNotes)).items).toMatchObject([
      { ...FLASH_CARD, text: 'Reworded' },
    ]);
  });

  it('is pulled again if version 1.0.0 cached it without its answer', async () => {
    await phone.editNote(noteId, FLASH_CARD);
    await phone.syncNotes();
    const { snapshot } = phone.noteStore;
    snapshot.setState(({ notes, revision }) =>
      upgradeSnapshot({ revision, notes: { [noteId]: { ...notes[noteId], answer: undefined } } }),
    );
    await phone.syncNotes();
    expect(snapshot.getState().notes[noteId]).toMatchObject(FLASH_CARD);
  });

  it('keeps a superseded edit that changed only the answer', async () => {
    await phone.editNote(noteId, { ...FLASH_CARD, answer: 'Earlier' });
    server.clock.advanceTime({ minutes: 1 });
    await tablet.editNote(noteId, FLASH_CARD);
    await tablet.syncNotes();
    await phone.syncNotes();
    expect(Object.values(await phone.noteStore.conflicts.getEntries())).toMatchObject([
      { answer: 'Earlier' },
    ]);
  });

  it('joins review once, after a second offline edit, a restart and a lost response', async () => {
    await phone.editNote(noteId, { text: 'First wording', reviewItemId: randomUUID() });
    await phone.editNote(noteId, { ...FLASH_CARD, reviewItemId: undefined });
    await phone.restartApp();
    phone.onResponse = (endpoint) => endpoint === reviewApi.markForReview && dropResponse();
    await phone.outbox.flush();
    phone.onResponse = undefined;
    await phone.outbox.flush();
    expect((await member.call(reviewApi.listDueItems)).items).toMatchObject([{ prompt: FLASH_CARD.text }]);
  });
});
