import { trainingApi } from '@sonbit/contract/training';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { logFailure } from '@/lib/log';
import { queueWrite } from '@/lib/outbox/outbox';
import type { OutboxKind } from '@/lib/outbox/outbox-kind';
import type { Session } from '@/lib/session/session';
import { markCachedNoticeRead } from './notice-cache';

const { getBooking, getOverview, listBookings, markNoticeRead } = trainingApi;

/** The payload is the revision that was read. */
export const noticeReadKind: OutboxKind<number> = {
  name: 'notice-read',
  version: 2,
  // Version 1 predates corrections, so it stands for the first revision.
  upgradePayload: () => 1,
  applyToCache: markCachedNoticeRead,
  async sendPayload({ api, queryClient }, id, revision) {
    await api.call(markNoticeRead, { params: { id }, query: { revision } });
    void invalidateEndpoints(queryClient, [getBooking, getOverview, listBookings]);
  },
};

/** Marks the notice read on the device, and reports it now or on reconnect. */
export function recordNoticeRead(session: Session, noticeId: string, revision: number): void {
  queueWrite(session, noticeReadKind, noticeId, revision).catch(logFailure('Notice read write'));
}
