import { useEffect } from 'react';
import type { LocalFile } from '@/lib/device';
import { logFailure } from '@/lib/log';
import { setPendingLink } from '@/lib/pending-link';
import { defineSessionService, type Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { type FileSource, pickFile, takePendingPhoto } from './pick-file';

// Android can kill the app while a picker is open. The form's route is stored meanwhile, so that the next
// launch can return to the form and give it the photo.

const ROUTE_KEY = 'picker-route';

export async function pickFileForRoute(
  { storage }: Session,
  route: string,
  source: FileSource,
): Promise<LocalFile | undefined> {
  await storage.state.writeItem(ROUTE_KEY, route).catch(logFailure('Picker route write'));
  return pickFile(source).finally(() => storage.state.removeItem(ROUTE_KEY));
}

const getRecoveredFiles = defineSessionService(() => new Map<string, LocalFile>());

async function recoverInterruptedPick(session: Session): Promise<void> {
  const route = await session.storage.state.readItem<string>(ROUTE_KEY);
  if (!route) return;
  await session.storage.state.removeItem(ROUTE_KEY);
  const file = await takePendingPhoto();
  if (!file) return;
  getRecoveredFiles(session).set(route, file);
  setPendingLink({ targetRoute: route });
}

/** Opens the form whose picker returned a photo after the app was killed. */
export function useInterruptedPickRecovery(): void {
  const session = useSession();
  useEffect(() => {
    recoverInterruptedPick(session).catch(logFailure('Picker recovery'));
  }, [session]);
}

/** Returns the recovered photo of the form at `route`, once. */
export function takeRecoveredFile(session: Session, route: string): LocalFile | undefined {
  const file = getRecoveredFiles(session).get(route);
  getRecoveredFiles(session).delete(route);
  return file;
}
