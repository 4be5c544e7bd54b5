import { type FileDetails, filesApi } from '@sonbit/contract/files';
import { type Booking, type ProgramNotice, trainingApi } from '@sonbit/contract/training';
import { holdsSeat } from '@sonbit/contract/training-rules';
import { getFileCache } from '@/features/files/file-cache';
import { getQueryKey, listCachedResponses } from '@/lib/api/query-keys';
import { logFailure } from '@/lib/log';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createPersistentMap } from '@/lib/storage/persistent-map';

/** File ids by booking id. Stored apart from the query cache, because saved files outlive its entries. */
const getAttachmentIndex = defineSessionService(({ storage }) =>
  createPersistentMap<string[]>(storage.state, 'booking-attachments/'),
);

/** A file that several notices attach is listed once. */
export function listAttachments(notices: ProgramNotice[]): FileDetails[] {
  const files = notices.flatMap(({ attachments }) => attachments);
  return [...new Map(files.map((file) => [file.id, file])).values()];
}

/** The bookings that held a seat when this device last loaded them. */
export async function listTrackedBookingIds(session: Session): Promise<string[]> {
  return Object.keys(await getAttachmentIndex(session).getEntries());
}

/** Whether any cached booking attaches the file. */
export function isFileProvided({ queryClient }: Session, fileId: string): boolean {
  const notices = listCachedResponses(queryClient, trainingApi.getBooking).flatMap(
    (booking) => booking.notices,
  );
  return listAttachments(notices).some(({ id }) => id === fileId);
}

/** Resolves once no download of the file is running. */
function waitForDownload(session: Session, fileId: string): Promise<void> {
  const { store } = getFileCache(session);
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfIdle);
    function resolveIfIdle(): void {
      if (store.getState().progress[fileId] !== undefined) return;
      unsubscribe();
      resolve();
    }
    resolveIfIdle();
  });
}

async function removeAttachment(session: Session, id: string): Promise<void> {
  session.queryClient.removeQueries({ queryKey: getQueryKey(filesApi.getFileDetails, { params: { id } }) });
  // A running download would store the file after its removal.
  await waitForDownload(session, id);
  await getFileCache(session).removeFile(id);
}

async function removeRevokedFiles(session: Session, booking: Booking): Promise<void> {
  const index = getAttachmentIndex(session);
  const { [booking.id]: previousIds = [], ...otherEntries } = await index.getEntries();
  const currentIds = listAttachments(booking.notices).map(({ id }) => id);
  const readableIds = new Set([...currentIds, ...Object.values(otherEntries).flat()]);
  const revokedIds = previousIds.filter((id) => !readableIds.has(id));
  await Promise.all(revokedIds.map((id) => removeAttachment(session, id)));
  await index.updateEntry(booking.id, () => (holdsSeat(booking.status) ? currentIds : undefined));
}

/** Removes a saved file once no loaded booking provides it. Returns a function that stops tracking. */
export function trackAttachmentAccess(session: Session): () => void {
  return session.queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || event.query.queryKey[0] !== trainingApi.getBooking.path) return;
    removeRevokedFiles(session, event.query.state.data).catch(logFailure('Removal of revoked attachments'));
  });
}
