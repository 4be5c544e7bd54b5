import { filesApi } from '@sonbit/contract/files';
import type { Booking } from '@sonbit/contract/training';
import { canReadNotices } from '@sonbit/contract/training-rules';
import pLimit from 'p-limit';
import { getFileCache } from '@/features/files/file-cache';
import { downloadSavedItem } from '@/features/files/saved/item-download';
import { type ItemContent, listPartFiles, type SavedItem } from '@/features/files/saved/saved-item';
import { getSavedItems, setSavedContent, updateSavedItem } from '@/features/files/saved/saved-items';
import { getQueryKey } from '@/lib/api/query-keys';
import { getCurrentTime } from '@/lib/clock';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createPersistentMap } from '@/lib/storage/persistent-map';
import { listAttachments, listAutoSavedIds, listReplacementIds } from './handout-selection';

/** Both maps hold file ids by booking id. */
const getHandoutState = defineSessionService(({ storage }) => ({
  /** What each booking attached when this device last loaded it. */
  knownFiles: createPersistentMap<string[]>(storage.state, 'booking-attachments/'),
  /** A file is saved automatically only once, so that the person can remove it. */
  autoSavedFiles: createPersistentMap<string[]>(storage.state, 'auto-saved-attachments/'),
  enqueueUpdate: pLimit(1),
}));

export function getBookingRoute(bookingId: string): string {
  return `/bookings/${bookingId}`;
}

/** The bookings that could read their notices when this device last loaded them. */
export async function listTrackedBookingIds(session: Session): Promise<string[]> {
  return Object.keys(await getHandoutState(session).knownFiles.getEntries());
}

/** One part per notice, with those of its attachments that `item` or `addedIds` lists. */
function buildContent(booking: Booking, item: SavedItem | undefined, addedIds: string[]): ItemContent {
  const fileIds = new Set([...listPartFiles(item?.parts ?? []).map(({ id }) => id), ...addedIds]);
  const parts = booking.notices
    .map(({ id, attachments }) => ({ id, files: attachments.filter((file) => fileIds.has(file.id)) }))
    .filter(({ files }) => files.length > 0);
  return { kind: 'booking', title: booking.program.title, parts };
}

async function updateSavedHandouts(session: Session, booking: Booking): Promise<void> {
  const { knownFiles, autoSavedFiles } = getHandoutState(session);
  const knownIds = (await knownFiles.getEntries())[booking.id] ?? [];
  const autoSavedIds = (await autoSavedFiles.getEntries())[booking.id] ?? [];
  const newAutoSavedIds = listAutoSavedIds(booking, getCurrentTime()).filter(
    (id) => !autoSavedIds.includes(id),
  );
  // A handout that is already on the device, because it was opened, stays there.
  const storedIds = (await getFileCache(session).listFiles()).map(({ id }) => id);

  await setSavedContent(session, getBookingRoute(booking.id), (item) =>
    buildContent(booking, item, [
      ...newAutoSavedIds,
      ...storedIds,
      ...listReplacementIds(booking, item, knownIds),
    ]),
  );
  if (!canReadNotices(booking)) await autoSavedFiles.updateEntry(booking.id, () => undefined);
  else if (newAutoSavedIds.length > 0)
    await autoSavedFiles.updateEntry(booking.id, () => [...autoSavedIds, ...newAutoSavedIds]);
}

/** Removes the cached copies of the files that the booking no longer attaches, and records those that it does. */
async function updateKnownFiles(session: Session, booking: Booking): Promise<void> {
  const { knownFiles } = getHandoutState(session);
  const fileCache = getFileCache(session);
  const currentIds = listAttachments(booking.notices).map(({ id }) => id);
  const knownIds = (await knownFiles.getEntries())[booking.id] ?? [];
  for (const id of knownIds.filter((knownId) => !currentIds.includes(knownId))) {
    session.queryClient.removeQueries({ queryKey: getQueryKey(filesApi.getFileDetails, { params: { id } }) });
    if (fileCache.store.getState().filesById[id]?.area === 'cached') await fileCache.removeFile(id);
  }
  await knownFiles.updateEntry(booking.id, () => (canReadNotices(booking) ? currentIds : undefined));
}

/** Brings the saved handouts in line with `booking`, and downloads what is missing. */
export async function syncHandouts(session: Session, booking: Booking): Promise<void> {
  await getHandoutState(session).enqueueUpdate(async () => {
    await updateSavedHandouts(session, booking);
    await updateKnownFiles(session, booking);
  });
  await downloadSavedItem(session, { route: getBookingRoute(booking.id) });
}

export async function saveHandouts(session: Session, booking: Booking, fileIds: string[]): Promise<void> {
  const route = getBookingRoute(booking.id);
  await setSavedContent(session, route, (item) => buildContent(booking, item, fileIds));
  await downloadSavedItem(session, { route });
}

async function listSavedBookingRoutes(session: Session): Promise<string[]> {
  const items = await getSavedItems(session).getEntries();
  return Object.keys(items).filter((route) => items[route]?.kind === 'booking');
}

function omitFile(item: SavedItem, fileId: string): SavedItem | undefined {
  const parts = item.parts
    .map((part) => ({ ...part, files: part.files.filter(({ id }) => id !== fileId) }))
    .filter(({ files }) => files.length > 0);
  return parts.length > 0 ? { ...item, parts } : undefined;
}

/** Removes the file from every booking that saved it. */
export async function removeHandout(session: Session, fileId: string): Promise<void> {
  for (const route of await listSavedBookingRoutes(session))
    await updateSavedItem(session, route, (item) => item && omitFile(item, fileId));
}

export async function resumeHandoutDownloads(session: Session): Promise<void> {
  for (const route of await listSavedBookingRoutes(session)) await downloadSavedItem(session, { route });
}
