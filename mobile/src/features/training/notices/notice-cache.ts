import { trainingApi } from '@sonbit/contract/training';
import type { QueryClient } from '@tanstack/react-query';
import { updateCachedPages } from '@/lib/api/cache-updates';
import { getQueryKey, listCachedResponses } from '@/lib/api/query-keys';
import { cacheBooking } from '../queries';

const { getBooking, getOverview, listBookings } = trainingApi;

function decrementUnreadCount<Item extends { unreadNoticeCount: number }>(item: Item): Item {
  // A cached count can predate the notice.
  return { ...item, unreadNoticeCount: Math.max(item.unreadNoticeCount - 1, 0) };
}

function decrementListedCount(queryClient: QueryClient, bookingId: string): void {
  updateCachedPages(queryClient, listBookings, (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === bookingId ? decrementUnreadCount(item) : item)),
  }));
}

/** Updates every cached response that counts the notice as unread. Several bookings can share a notice. */
export function markCachedNoticeRead(queryClient: QueryClient, noticeId: string, readRevision: number): void {
  const bookings = listCachedResponses(queryClient, getBooking).filter(({ notices }) =>
    notices.some(({ id, revision, read }) => id === noticeId && revision === readRevision && !read),
  );
  if (bookings.length === 0) return;
  for (const booking of bookings) {
    const notices = booking.notices.map((notice) =>
      notice.id === noticeId ? { ...notice, read: true } : notice,
    );
    cacheBooking(queryClient, decrementUnreadCount({ ...booking, notices }));
    decrementListedCount(queryClient, booking.id);
  }
  queryClient.setQueryData(
    getQueryKey(getOverview, {}),
    (overview) => overview && decrementUnreadCount(overview),
  );
}
