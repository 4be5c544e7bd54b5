import { type ReactNode, useCallback } from 'react';
import { usePushChannel } from '@/features/alerts/use-push-channel';
import { useReminderSchedule } from '@/features/alerts/use-reminder-schedule';
import { useNoteSync } from '@/features/notes/queries';
import { StaffCardPrefetch } from '@/features/staff-card/staff-card-prefetch';
import { useOfflineBookings } from '@/features/training/bookings/use-offline-bookings';
import { useCanUseFeature, useSession } from '@/lib/session/session-provider';
import { useBackgroundSync } from '@/lib/use-background-sync';
import { usePendingLinkNavigation } from './pending-link';
import { sendPendingWrites } from './pending-writes';

/** Runs for the whole session. A component of its own, so that its updates re-render no screen. */
export function BackgroundTasks(): ReactNode {
  const session = useSession();
  useBackgroundSync(useCallback(() => sendPendingWrites(session), [session]));
  useNoteSync();
  useOfflineBookings();
  usePushChannel();
  useReminderSchedule();
  usePendingLinkNavigation();
  return useCanUseFeature('idCard') && <StaffCardPrefetch />;
}
