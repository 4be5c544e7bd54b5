import { retainedCard } from '@/features/staff-card/retained-card';
import { retainedBooking, retainedBookingList } from '@/features/training/bookings/offline-bookings';
import type { RetainedResponse } from '@/lib/storage/retained-responses';

/** Every response that stays on the device until the session ends. */
export const RETAINED_RESPONSES: readonly RetainedResponse[] = [
  retainedCard,
  retainedBookingList,
  retainedBooking,
];
