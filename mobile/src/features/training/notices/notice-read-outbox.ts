import { trainingApi } from '@sonbit/contract/training';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { logFailure } from '@/lib/log';
import { defineSessionService, type Session } from '@/lib/session/session';
import { createOutbox } from '@/lib/storage/outbox';
import { markCachedNoticeRead } from './notice-cache';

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
  markCachedNoticeRead(session.queryClient, noticeId);
  const outbox = getNoticeReadOutbox(session);
  outbox.updateEntry(noticeId, () => true).then(outbox.flush, logFailure('Notice read write'));
}
