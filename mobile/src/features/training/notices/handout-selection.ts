import type { FileDetails } from '@sonbit/contract/files';
import type { Booking, ProgramNotice } from '@sonbit/contract/training';
import { hasSessionEnded } from '@sonbit/contract/training-rules';
import type { SavedItem } from '@/features/files/saved/saved-item';

/** The most that one booking saves without being asked. */
export const AUTO_SAVE_BYTES = 20 * 1024 ** 2;

/** A file that several notices attach is listed once. */
export function listAttachments(notices: ProgramNotice[]): FileDetails[] {
  const files = notices.flatMap(({ attachments }) => attachments);
  return [...new Map(files.map((file) => [file.id, file])).values()];
}

/** The documents and pictures of an upcoming confirmed booking that fit `AUTO_SAVE_BYTES`, newest notice first. */
export function listAutoSavedIds({ status, session, notices }: Booking, now: Date): string[] {
  if (status !== 'confirmed' || hasSessionEnded(session, now)) return [];
  const fileIds: string[] = [];
  let remainingBytes = AUTO_SAVE_BYTES;
  for (const { id, mime, sizeBytes } of listAttachments(notices)) {
    if (mime === 'video/mp4' || sizeBytes > remainingBytes) continue;
    fileIds.push(id);
    remainingBytes -= sizeBytes;
  }
  return fileIds;
}

/** The new attachments of each notice that has lost a saved file of the same type. */
export function listReplacementIds(
  { notices }: Booking,
  item: SavedItem | undefined,
  knownIds: string[],
): string[] {
  return notices.flatMap(({ id: noticeId, attachments }) => {
    const savedFiles = item?.parts.find(({ id }) => id === noticeId)?.files ?? [];
    const lostFiles = savedFiles.filter((file) => !attachments.some(({ id }) => id === file.id));
    return attachments
      .filter(({ id, mime }) => !knownIds.includes(id) && lostFiles.some((file) => file.mime === mime))
      .map(({ id }) => id);
  });
}
