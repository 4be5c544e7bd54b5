import type { QueryKey } from '@tanstack/react-query';
import { t } from 'i18next';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { isDeviceOnline } from '@/lib/connectivity';
import { getDevice } from '@/lib/device';
import { getFormatter } from '@/lib/format';
import { getLocale } from '@/lib/i18n';
import { defineSessionService, type Session } from '@/lib/session/session';
import { getFileCache } from '../file-cache';
import { NoSpaceError } from '../file-download';
import {
  isPartComplete,
  listPartFiles,
  needsResponses,
  type SavedItem,
  type SavedPart,
  sumMissingBytes,
} from './saved-item';
import { getSavedItems, updateSavedItem } from './saved-items';
import { dropCachedResponses, getResponseKey, getSavedStorage } from './saved-storage';

export interface FetchedResponse {
  queryKey: QueryKey;
  data: unknown;
}

interface ItemDownload {
  route: string;
  /** Required when a part has `responses`. */
  fetchResponses?(partId: string): Promise<FetchedResponse[]>;
}

/** Why each item's latest download failed, by route. */
export const getDownloadErrors = defineSessionService(() => createStore<Record<string, unknown>>(() => ({})));

const getQueuesByRoute = defineSessionService(() => new Map<string, LimitFunction>());

/** False once the part has been changed or removed. */
function isPartCurrent(session: Session, route: string, part: SavedPart): boolean {
  return getSavedItems(session).store.getState()[route]?.parts.includes(part) ?? false;
}

async function assertFreeSpace(session: Session, item: SavedItem): Promise<void> {
  const { fileStore } = getDevice();
  let shortfallBytes =
    sumMissingBytes(item, getFileCache(session).store.getState()) - (await fileStore.getFreeBytes());
  if (shortfallBytes <= 0) return;
  // An interrupted download already has part of its space.
  for (const { id } of listPartFiles(item.parts)) shortfallBytes -= await fileStore.getPartialSize(id);
  if (shortfallBytes > 0)
    throw new NoSpaceError(
      t('offline.noSpace', { size: getFormatter(getLocale()).formatBytes(shortfallBytes) }),
    );
}

/** The responses are stored last, so that the part's earlier version works until all of this one has arrived. */
async function downloadPart(
  session: Session,
  { route, fetchResponses }: ItemDownload,
  part: SavedPart,
): Promise<void> {
  const responses = fetchResponses && needsResponses(part) ? await fetchResponses(part.id) : [];
  for (const file of part.files) {
    if (isPartCurrent(session, route, part)) await getFileCache(session).saveFile(file, 'saved');
  }
  if (!isPartCurrent(session, route, part)) return;

  for (const { queryKey, data } of responses) {
    await getSavedStorage(session).writeItem(getResponseKey(queryKey), data);
  }
  const completedPart: SavedPart = { ...part, outdatedFiles: [] };
  if (part.responses && responses.length > 0) {
    const keys = responses.map(({ queryKey }) => getResponseKey(queryKey));
    completedPart.storedResponses = { version: part.responses.version, keys };
  }
  if (part.storedResponses && responses.length > 0) dropCachedResponses(session, part.storedResponses.keys);
  await updateSavedItem(
    session,
    route,
    (item) => item && { ...item, parts: item.parts.map((other) => (other === part ? completedPart : other)) },
  );
}

/** One part's failure does not stop the others. Throws the first error. */
async function downloadMissingParts(session: Session, download: ItemDownload): Promise<void> {
  const fileCache = getFileCache(session);
  const [items] = await Promise.all([getSavedItems(session).getEntries(), fileCache.listFiles()]);
  const item = items[download.route];
  const parts = item?.parts.filter((part) => !isPartComplete(part, fileCache.store.getState())) ?? [];
  if (!item || parts.length === 0) return;
  await assertFreeSpace(session, item);
  getDownloadErrors(session).setState({ [download.route]: undefined });

  const errors: unknown[] = [];
  for (const part of parts) {
    if (!isPartCurrent(session, download.route, part)) continue;
    await downloadPart(session, download, part).catch((error: unknown) => {
      // Removing a part cancels its download, and a lost connection only pauses it.
      if (isPartCurrent(session, download.route, part) && isDeviceOnline()) errors.push(error);
    });
  }
  if (errors.length > 0) throw errors[0];
}

/** Downloads what the item lacks, one file at a time. Never rejects: a failure goes to `getDownloadErrors`. */
export async function downloadSavedItem(session: Session, download: ItemDownload): Promise<void> {
  const queuesByRoute = getQueuesByRoute(session);
  const enqueue = queuesByRoute.get(download.route) ?? pLimit(1);
  queuesByRoute.set(download.route, enqueue);
  // A run that has not started yet will see the item as it is now.
  if (enqueue.pendingCount > 0) return;
  await enqueue(() =>
    downloadMissingParts(session, download).catch((error: unknown) =>
      getDownloadErrors(session).setState({ [download.route]: error }),
    ),
  );
}
