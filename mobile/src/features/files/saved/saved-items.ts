import { replaceEqualDeep } from '@tanstack/react-query';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createPersistentMap } from '@/lib/storage/persistent-map';
import { getFileCache } from '../file-cache';
import { type ItemContent, mergeItem, type SavedItem, type SavedPart } from './saved-item';
import { dropCachedResponses, getSavedStorage } from './saved-storage';

/** Items by the route of their screen. A file is saved for as long as any item lists it. */
export const getSavedItems = defineSessionService((session) =>
  createPersistentMap<SavedItem>(getSavedStorage(session), 'item'),
);

function listFileIds(parts: SavedPart[]): string[] {
  return parts.flatMap(({ files, outdatedFiles }) => [...files, ...outdatedFiles]).map(({ id }) => id);
}

function listResponseKeys(parts: SavedPart[]): string[] {
  return parts.flatMap(({ storedResponses }) => storedResponses?.keys ?? []);
}

async function listAllParts(session: Session): Promise<SavedPart[]> {
  return Object.values(await getSavedItems(session).getEntries()).flatMap(({ parts }) => parts);
}

export async function isResponseSaved(session: Session, responseKey: string): Promise<boolean> {
  return listResponseKeys(await listAllParts(session)).includes(responseKey);
}

/** Removes the files and responses of `previousParts` that no item lists any more. */
async function removeUnlistedData(session: Session, previousParts: SavedPart[]): Promise<void> {
  const parts = await listAllParts(session);
  const fileIds = new Set(listFileIds(parts));
  const responseKeys = new Set(listResponseKeys(parts));
  const unlistedIds = listFileIds(previousParts).filter((id) => !fileIds.has(id));
  const unlistedKeys = listResponseKeys(previousParts).filter((key) => !responseKeys.has(key));
  await Promise.all([
    ...unlistedIds.map((id) => getFileCache(session).removeFile(id)),
    ...unlistedKeys.map((key) => getSavedStorage(session).removeItem(key)),
  ]);
  if (unlistedKeys.length > 0) dropCachedResponses(session, unlistedKeys);
}

/** `getItem` returning `undefined` removes the item. An unchanged part keeps its identity. */
export async function updateSavedItem(
  session: Session,
  route: string,
  getItem: (current: SavedItem | undefined) => SavedItem | undefined,
): Promise<void> {
  let replacedParts: SavedPart[] = [];
  await getSavedItems(session).updateEntry(route, (current) => {
    const item = replaceEqualDeep(current, getItem(current));
    replacedParts = current?.parts.filter((part) => !item?.parts.includes(part)) ?? [];
    return item;
  });
  if (replacedParts.length > 0) await removeUnlistedData(session, replacedParts);
}

/** Records what the item must hold, and `downloadSavedItem` fetches it. An item without parts is removed. */
export async function setSavedContent(
  session: Session,
  route: string,
  getContent: (current: SavedItem | undefined) => ItemContent | undefined,
): Promise<void> {
  const fileCache = getFileCache(session);
  // Resolves once `fileCache.store` has loaded.
  await fileCache.listFiles();
  await updateSavedItem(session, route, (current) => {
    const content = getContent(current);
    return content?.parts.length ? mergeItem(content, current, fileCache.store.getState()) : undefined;
  });
}

export function removeSavedItem(session: Session, route: string): Promise<void> {
  return updateSavedItem(session, route, () => undefined);
}
