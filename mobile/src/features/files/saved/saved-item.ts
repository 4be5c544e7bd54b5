import type { FileDetails } from '@sonbit/contract/files';
import type { FileCacheState } from '../file-cache';

/** A lesson or a notice: the unit that a new version replaces as a whole. */
interface PartContent {
  id: string;
  files: FileDetails[];
  /** Set when the part also needs API responses. They are fetched again when `version` changes. */
  responses?: { version: string; sizeBytes: number };
}

export interface SavedPart extends PartContent {
  /** The files of an earlier version. They stay until the current version has arrived. */
  outdatedFiles: FileDetails[];
  storedResponses?: { version: string; keys: string[] };
}

/** Something that stays on the device: a course, or the handouts of a booking. */
export interface ItemContent {
  kind: 'course' | 'booking';
  title: string;
  parts: PartContent[];
}

export interface SavedItem extends ItemContent {
  parts: SavedPart[];
}

export function sumFileBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** A file that several parts share is listed once. */
export function listPartFiles(parts: PartContent[]): FileDetails[] {
  return [...new Map(parts.flatMap(({ files }) => files).map((file) => [file.id, file])).values()];
}

export function sumPartBytes(parts: PartContent[]): number {
  return sumFileBytes([...listPartFiles(parts), ...parts.flatMap(({ responses }) => responses ?? [])]);
}

export function needsResponses({ responses, storedResponses }: SavedPart): boolean {
  return responses?.version !== storedResponses?.version;
}

export function isPartComplete(part: SavedPart, { filesById }: FileCacheState): boolean {
  return (
    !needsResponses(part) &&
    part.outdatedFiles.length === 0 &&
    part.files.every(({ id }) => filesById[id]?.area === 'saved')
  );
}

export function sumMissingBytes({ parts }: SavedItem, { filesById, progress }: FileCacheState): number {
  const missingResponses = parts.filter(needsResponses).flatMap(({ responses }) => responses ?? []);
  return listPartFiles(parts)
    .filter(({ id }) => !filesById[id])
    .reduce(
      (sum, { id, sizeBytes }) => sum + sizeBytes * (1 - (progress[id] ?? 0)),
      sumFileBytes(missingResponses),
    );
}

function mergePart(
  content: PartContent,
  previous: SavedPart | undefined,
  { filesById }: FileCacheState,
): SavedPart {
  const part: SavedPart = { ...previous, ...content, outdatedFiles: [] };
  const isWaiting = needsResponses(part) || part.files.some(({ id }) => !filesById[id]);
  if (!previous || !isWaiting) return part;
  const currentIds = new Set(part.files.map(({ id }) => id));
  const outdatedFiles = [...previous.outdatedFiles, ...previous.files].filter(
    ({ id }) => filesById[id] && !currentIds.has(id),
  );
  return { ...part, outdatedFiles };
}

/** Returns the item that has `content`, and keeps what it still needs from `previous`. */
export function mergeItem(
  content: ItemContent,
  previous: SavedItem | undefined,
  cacheState: FileCacheState,
): SavedItem {
  const previousParts = new Map(previous?.parts.map((part) => [part.id, part]));
  return {
    ...content,
    parts: content.parts.map((part) => mergePart(part, previousParts.get(part.id), cacheState)),
  };
}
