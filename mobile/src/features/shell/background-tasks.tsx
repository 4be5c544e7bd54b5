import type { ReactNode } from 'react';
import { usePushChannel } from '@/features/alerts/use-push-channel';
import { useLocaleSync } from '@/features/auth/use-locale-sync';
import { useInterruptedPickRecovery } from '@/features/files/upload/interrupted-pick';
import { useSavedCourseSync } from '@/features/learning/saved/use-saved-course-sync';
import { useNoteSync } from '@/features/notes/queries';
import { useDueItemsPrefetch } from '@/features/review/use-due-items';
import { StaffCardPrefetch } from '@/features/staff-card/staff-card-prefetch';
import { useOfflineBookings } from '@/features/training/bookings/use-offline-bookings';
import { getOutbox } from '@/lib/outbox/outbox';
import { useCanUseFeature, useSession } from '@/lib/session/session-provider';
import { useBackgroundSync } from '@/lib/use-background-sync';
import { usePendingLinkNavigation } from './link-navigation';
import { useLockedTabRedirect } from './use-locked-tab-redirect';
import { useReminderSchedule } from './use-reminder-schedule';

/** Runs for the whole session. A component of its own, so that its updates re-render no screen. */
export function BackgroundTasks(): ReactNode {
  useBackgroundSync(getOutbox(useSession()).flush);
  useNoteSync();
  useDueItemsPrefetch();
  useOfflineBookings();
  useSavedCourseSync();
  usePushChannel();
  useReminderSchedule();
  useLocaleSync();
  useLockedTabRedirect();
  useInterruptedPickRecovery();
  usePendingLinkNavigation();
  return useCanUseFeature('idCard') && <StaffCardPrefetch />;
}
