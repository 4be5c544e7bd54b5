import { QueryClient } from '@tanstack/react-query';
import { beforeEach, expect, it, vi } from 'vitest';
import { practiceAnswerKind } from '../../mobile/src/features/practice/answer-outbox';
import { studyTimeKind } from '../../mobile/src/features/study/study-time-outbox';
import { RequestError } from '../../mobile/src/lib/api/request-error';
import { createOutbox } from '../../mobile/src/lib/outbox/outbox';
import { migrateStateQueues } from '../../mobile/src/lib/outbox/stored-entries';
import { createAccountStorage, removeSessionData } from '../../mobile/src/lib/storage/account-storage';
import { createMemoryStore } from './memory-store';

const sendPayload = vi.fn();
const progressKind = { name: 'progress', version: 1, sendPayload };
const noteKind = { name: 'note', version: 1, sendPayload, keepsRejected: true };
const cachedKind = {
  ...progressKind,
  applyToCache: (queryClient, key, payload) => queryClient.setQueryData([key], payload),
};
const createRejection = (status, code) => new RequestError('rejected', { status, code, reason: 'Refused' });
const listSentPayloads = () => sendPayload.mock.calls.map(([, , payload]) => payload);

let keyValueStore = createMemoryStore();

function createSession() {
  const storage = createAccountStorage(keyValueStore, 'account', new AbortController().signal);
  return { storage, queryClient: new QueryClient() };
}

function openOutbox(kinds = [progressKind, noteKind]) {
  return createOutbox(createSession(), kinds);
}

beforeEach(() => {
  keyValueStore = createMemoryStore();
  sendPayload.mockReset();
  // The outbox logs the failures that these tests cause.
  const warningSpy = vi.spyOn(console, 'warn').mockReturnValue();
  return () => warningSpy.mockRestore();
});

it('sends the entries of all kinds in the order that they were queued, after a restart too', async () => {
  const outbox = openOutbox();
  await outbox.enqueue(noteKind, 'b', 'first');
  await outbox.enqueue(progressKind, 'a', 'second');
  await outbox.enqueue(noteKind, 'a', 'third');
  await openOutbox().flush();
  expect(listSentPayloads()).toEqual(['first', 'second', 'third']);
});

it('sends study time before a completion that was queued earlier', async () => {
  const kind = { ...studyTimeKind, sendPayload };
  const outbox = openOutbox([progressKind, kind]);
  await outbox.enqueue(progressKind, 'lesson', { completed: true });
  await outbox.enqueue(kind, 'report', { seconds: 2400 });
  await outbox.flush();
  expect(listSentPayloads()).toEqual([{ seconds: 2400 }, { completed: true }]);
});

it('keeps its entries when the session expires', async () => {
  await openOutbox().enqueue(progressKind, 'key', 'value');
  await removeSessionData(keyValueStore);
  await openOutbox().flush();
  expect(listSentPayloads()).toEqual(['value']);
});

it('merges the payloads of one key', async () => {
  const kind = { ...progressKind, mergePayloads: (queued, next) => ({ ...queued, ...next }) };
  const outbox = openOutbox([kind]);
  await outbox.enqueue(kind, 'key', { completed: true });
  await outbox.enqueue(kind, 'key', { pageIndex: 2 });
  await outbox.flush();
  expect(listSentPayloads()).toEqual([{ completed: true, pageIndex: 2 }]);
});

it.each([
  ['an unparsable response', new RequestError('invalid_response')],
  ['the error page of a proxy', new RequestError('proxy_error')],
  ['a server error', createRejection(500, 'internal_error')],
  ['a rejection', createRejection(404, 'not_found')],
])('sends later entries after %s', async (_, error) => {
  const outbox = openOutbox();
  await outbox.enqueue(noteKind, 'a', 'failing');
  await outbox.enqueue(noteKind, 'b', 'later');
  sendPayload.mockRejectedValueOnce(error);
  await outbox.flush();
  expect(listSentPayloads()).toEqual(['failing', 'later']);
});

it('does not send a rejected entry again, after a restart too', async () => {
  const outbox = openOutbox();
  await outbox.enqueue(noteKind, 'key', 'value');
  sendPayload.mockRejectedValue(createRejection(404, 'not_found'));
  await outbox.flush();
  await outbox.flush();
  await openOutbox().flush();
  expect(sendPayload).toHaveBeenCalledOnce();
});

it('keeps an entry while a password change is required', async () => {
  const outbox = openOutbox();
  await outbox.enqueue(progressKind, 'key', 'value');
  sendPayload.mockRejectedValueOnce(createRejection(403, 'password_change_required'));
  await outbox.flush();
  await outbox.flush();
  expect(listSentPayloads()).toEqual(['value', 'value']);
});

it('makes one request, and so waits for one timeout, for ten waiting flushes', async () => {
  const outbox = openOutbox();
  await outbox.enqueue(noteKind, 'a', 'first');
  await outbox.enqueue(noteKind, 'b', 'second');
  sendPayload.mockRejectedValue(new RequestError('timeout'));
  await Promise.all(Array.from({ length: 10 }, outbox.flush));
  expect(sendPayload).toHaveBeenCalledOnce();
});

it('sends a payload that replaced the one in flight', async () => {
  const outbox = openOutbox();
  await outbox.enqueue(noteKind, 'key', 'first');
  sendPayload.mockImplementationOnce(() => outbox.enqueue(noteKind, 'key', 'second'));
  await outbox.flush();
  await outbox.flush();
  expect(listSentPayloads()).toEqual(['first', 'second']);
});

it('shows an unsent payload in a response that is fetched later', async () => {
  const session = createSession();
  await createOutbox(session, [cachedKind]).enqueue(cachedKind, 'key', 'unsent');
  await session.queryClient.fetchQuery({ queryKey: ['key'], queryFn: () => 'fetched' });
  expect(session.queryClient.getQueryData(['key'])).toBe('unsent');
});

it('shows a stored payload in the cache after a restart, without a fetch', async () => {
  await openOutbox().enqueue(progressKind, 'key', 'unsent');
  const session = createSession();
  await createOutbox(session, [cachedKind]).getEntries();
  expect(session.queryClient.getQueryData(['key'])).toBe('unsent');
});

it('never sends a practice answer after a later answer to the same question', async () => {
  const savedAnswers = [];
  const call = vi.fn(async (_, { body }) => savedAnswers.push(body.answer));
  call.mockRejectedValueOnce(createRejection(503, 'unavailable'));
  const outbox = createOutbox({ ...createSession(), api: { call } }, [practiceAnswerKind]);
  await outbox.enqueue(practiceAnswerKind, 'question', [{ id: 'first', answer: 0 }]);
  await outbox.enqueue(practiceAnswerKind, 'question', [{ id: 'second', answer: 1 }]);
  await outbox.flush();
  await outbox.flush();
  expect(savedAnswers).toEqual([0, 1]);
});

it('upgrades a payload of an earlier version before it is sent', async () => {
  await openOutbox().enqueue(progressKind, 'key', 'value');
  await openOutbox([{ ...progressKind, version: 2, upgradePayload: (text) => ({ text }) }]).flush();
  expect(listSentPayloads()).toEqual([{ text: 'value' }]);
});

it('sends the bare payloads that version 1.0.0 stored', async () => {
  const { storage } = createSession();
  await storage.state.writeItem('progress/key', { completed: true });
  await storage.unsent.writeItem('note/key', { text: 'Note' });
  await migrateStateQueues(storage);
  await openOutbox().flush();
  expect(listSentPayloads()).toEqual([{ completed: true }, { text: 'Note' }]);
});
