import { type Booking, trainingApi } from '@sonbit/contract/training';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { logFailure } from '@/lib/log';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createOutbox } from '@/lib/storage/outbox';

const { getBooking, getOverview, listBookings, markNoticeRead } = trainingApi;

export const getNoticeReadOutbox = defineSessionService(({ api, storage, queryClient }) =>
  createOutbox<true>({
    storage: storage.state,
    keyPrefix: 'notice-read/',
    async sendEntry(id) {
      await api.call(markNoticeRead, { params: { id } });
      void invalidateEndpoints(queryClient, [getBooking, getOverview, listBookings]);
    },
  }),
);

/** Marks the notice read on the device, and reports it now or on reconnect. */
export function recordNoticeRead(session: Session, noticeId: string): void {
  session.queryClient.setQueriesData<Booking>({ queryKey: [getBooking.path] }, (booking) => {
    if (!booking?.notices.some(({ id }) => id === noticeId)) return undefined;
    const notices = booking.notices.map((notice) =>
      notice.id === noticeId ? { ...notice, read: true } : notice,
    );
    return { ...booking, notices };
  });
  const outbox = getNoticeReadOutbox(session);
  outbox.updateEntry(noticeId, () => true).then(outbox.flush, logFailure('Notice read write'));
}
