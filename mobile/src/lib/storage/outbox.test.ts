import AsyncStorage from '@react-native-async-storage/async-storage';
import { RequestError } from '../api/request-error';
import { createOutbox } from './outbox';
import { createStorageArea } from './storage-area';

async function createOutboxWithEntry(value: string) {
  const sendEntry = jest.fn();
  const storage = createStorageArea(AsyncStorage, 'state/', new AbortController().signal);
  const outbox = createOutbox<string>({ storage, keyPrefix: 'entry/', sendEntry });
  await outbox.updateEntry('key', () => value);
  return { outbox, sendEntry };
}

beforeEach(() => AsyncStorage.clear());

test('ten waiting flushes share one request, and so one timeout', async () => {
  const { outbox, sendEntry } = await createOutboxWithEntry('value');
  sendEntry.mockRejectedValue(new RequestError('timeout'));

  await Promise.all(Array.from({ length: 10 }, outbox.flush));

  expect(sendEntry).toHaveBeenCalledTimes(1);
  expect(await outbox.getEntries()).toEqual({ key: 'value' });
});

test('a flush requested during a request sends the value written meanwhile', async () => {
  const { outbox, sendEntry } = await createOutboxWithEntry('first');
  let secondFlush: Promise<void> | undefined;
  sendEntry.mockImplementationOnce(async () => {
    await outbox.updateEntry('key', () => 'second');
    secondFlush = outbox.flush();
  });

  await outbox.flush();
  await secondFlush;

  expect(sendEntry.mock.calls).toEqual([
    ['key', 'first'],
    ['key', 'second'],
  ]);
});
