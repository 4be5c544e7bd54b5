import { trainingApi } from '@sonbit/contract/training';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { logFailure } from '@/lib/log';
import { queueWrite } from '@/lib/outbox/outbox';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';
import type { Session } from '@/lib/session/session';
import { markCachedNoticeRead } from './notice-cache';

const { getBooking, getOverview, listBookings, markNoticeRead } = trainingApi;

export const noticeReadKind: OutboxKind<true> = {
  name: 'notice-read',
  version: 1,
  applyToCache: markCachedNoticeRead,
  async sendPayload({ api, queryClient }, id) {
    await api.call(markNoticeRead, { params: { id } });
    void invalidateEndpoints(queryClient, [getBooking, getOverview, listBookings]);
  },
};

/** Marks the notice read on the device, and reports it now or on reconnect. */
export function recordNoticeRead(session: Session, noticeId: string): void {
  queueWrite(session, noticeReadKind, noticeId, true).catch(logFailure('Notice read write'));
}
