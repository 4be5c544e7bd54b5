import { trainingApi } from '@sonbit/contract/training';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { getFileCache } from '@/features/files/file-cache';
import type { Session } from '@/lib/session/session';
import { createSession, listStoredNames, setUpFileServer } from '../../../../test/downloads';
import { buildBooking, buildNotice, buildSessionTime } from '../../../../test/training';
import { AUTO_SAVE_BYTES } from './handout-selection';
import { removeHandout, resumeHandoutDownloads, saveHandouts, syncHandouts } from './saved-handouts';

const server = setUpFileServer();
const handbook = server.addFile('Handbook.pdf');
const revisedHandbook = server.addFile('Handbook 2.pdf');
const clip = server.addFile('Clip.mp4');
const notice = buildNotice({ attachments: [handbook, clip] });
const booking = buildBooking({ notices: [notice] });
const cancelledBooking = { ...booking, status: 'cancelled', notices: [] };
let session: Session;

beforeEach(() => {
  session = createSession();
});

function replaceAttachments(attachments) {
  return { ...booking, notices: [{ ...notice, attachments }] };
}

test('saves the documents of an upcoming confirmed booking, but not its video', async () => {
  await syncHandouts(session, booking);
  expect(await listStoredNames(session)).toEqual(['Handbook.pdf']);
});

test.each([
  ['is undecided', { status: 'applied' }],
  ['has ended', { session: buildSessionTime('2020-01-01') }],
])('saves nothing for a booking that %s', async (_description, values) => {
  await syncHandouts(session, { ...booking, ...values });
  expect(server.requests).toEqual([]);
});

test('skips a document that would pass the automatic limit', async () => {
  await syncHandouts(session, replaceAttachments([handbook, server.addFile('Atlas.pdf', AUTO_SAVE_BYTES)]));
  expect(server.requests).toEqual(['Handbook.pdf']);
});

test('keeps saved files when the cache is evicted', async () => {
  await saveHandouts(session, booking, [clip.id]);
  await getFileCache(session).saveFile(revisedHandbook);
  await getFileCache(session).evictFiles(0);
  expect(await listStoredNames(session)).toEqual(['Clip.mp4']);
});

test('does not save a removed file again', async () => {
  await syncHandouts(session, booking);
  await removeHandout(session, handbook.id);
  await syncHandouts(session, booking);
  expect(await listStoredNames(session)).toEqual([]);
});

test('keeps a replaced file until its replacement has arrived, across a restart', async () => {
  await syncHandouts(session, booking);
  server.failingRequests = ['Handbook 2.pdf'];
  await syncHandouts(session, replaceAttachments([revisedHandbook]));
  await syncHandouts(session, replaceAttachments([revisedHandbook]));
  session = createSession();
  expect(await listStoredNames(session)).toEqual(['Handbook.pdf']);

  server.failingRequests = [];
  await resumeHandoutDownloads(session);
  expect(await listStoredNames(session)).toEqual(['Handbook 2.pdf']);
});

test('follows the replacement of a video that was saved on request', async () => {
  await saveHandouts(session, booking, [clip.id]);
  await syncHandouts(session, replaceAttachments([server.addFile('Clip 2.mp4')]));
  expect(await listStoredNames(session)).toEqual(['Clip 2.mp4']);
});

test('removes the files of a cancelled booking', async () => {
  await syncHandouts(session, booking);
  await syncHandouts(session, cancelledBooking);
  expect(await listStoredNames(session)).toEqual([]);
});

test('keeps a file that another booking still provides', async () => {
  await syncHandouts(session, booking);
  await syncHandouts(session, buildBooking({ notices: [notice] }));
  await syncHandouts(session, cancelledBooking);
  expect(await listStoredNames(session)).toEqual(['Handbook.pdf']);
});

test('keeps a handout that version 1.0.0 saved, without a download', async () => {
  const root = Platform.OS === 'ios' ? Paths.cache : Paths.document;
  new File(root, 'files', session.accountId, handbook.id, handbook.name).create({ intermediates: true });
  const { calledOff, previousTime, previousVenue, replacementId, ...releasedBooking } = booking;
  const { updatedAt, revision, ...releasedNotice } = notice;
  const storedBooking = { ...releasedBooking, status: 'attended', notices: [releasedNotice] };

  await syncHandouts(session, trainingApi.getBooking.response.parse(storedBooking));
  await getFileCache(session).evictFiles(0);

  expect(await listStoredNames(session)).toEqual(['Handbook.pdf']);
  expect(server.requests).toEqual([]);
});
