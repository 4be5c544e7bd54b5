import type { Booking } from '@sonbit/contract/training';
import { RequestError } from '@/lib/api/request-error';
import { isDeviceOnline } from '@/lib/connectivity';
import { useSession } from '@/lib/session/session-provider';
import { showErrorToast } from '@/lib/toast';
import { saveHandouts } from './saved-handouts';

/** Returns a function that saves more of the booking's files, and retries those that failed. */
export function useSaveHandouts(booking: Booking): (fileIds: string[]) => void {
  const session = useSession();
  return (fileIds) => {
    if (isDeviceOnline()) saveHandouts(session, booking, fileIds).catch(showErrorToast);
    else showErrorToast(new RequestError('offline'));
  };
}
