import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '@/lib/connectivity';
import { useSession } from '@/lib/session/session-provider';
import type { Entries } from '@/lib/storage/persistent-map';
import { type FileCacheState, getFileCache } from '../file-cache';
import { getDownloadErrors } from './item-download';
import { isPartComplete, type SavedItem, sumMissingBytes, sumPartBytes } from './saved-item';
import { getSavedItems } from './saved-items';

interface SaveStatus {
  item: SavedItem;
  isComplete: boolean;
  percent: number;
  /** "Saved", "Saving · 40%" or "Paused · 40%". */
  label: string;
  /** Why the latest download stopped, if it failed. */
  error?: unknown;
}

/** Returns 100 only for a complete item. */
function computeSavedPercent(item: SavedItem, cacheState: FileCacheState): number {
  if (item.parts.every((part) => isPartComplete(part, cacheState))) return 100;
  const missingFraction = sumMissingBytes(item, cacheState) / Math.max(sumPartBytes(item.parts), 1);
  return Math.min(Math.floor((1 - missingFraction) * 100), 99);
}

export function useSavedItems(): Entries<SavedItem> {
  return useStore(getSavedItems(useSession()).store);
}

/** Returns `undefined` when nothing is saved for `route`. */
export function useSaveStatus(route: string): SaveStatus | undefined {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const item = useStore(getSavedItems(session).store, (items) => items[route]);
  const percent = useStore(getFileCache(session).store, (state) =>
    item ? computeSavedPercent(item, state) : 0,
  );
  const error = useStore(getDownloadErrors(session), (errors) => errors[route]);
  if (!item) return undefined;
  if (percent === 100) return { item, isComplete: true, percent, label: t('offline.saved') };
  const label = t(isOnline && !error ? 'offline.saving' : 'offline.paused', { percent });
  return { item, isComplete: false, percent, label, error };
}

/** Whether the responses of some version of the part are saved, and with them its files. */
export function useIsPartSaved(partId: string): boolean {
  return useStore(getSavedItems(useSession()).store, (items) =>
    Object.values(items).some(({ parts }) =>
      parts.some((part) => part.id === partId && part.storedResponses),
    ),
  );
}
