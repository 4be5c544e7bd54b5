import { eq, lte } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import type { ImportRun } from '../../import/section';
import { createAlerts } from '../alerts/alerts';
import { isNoticeReadable } from './notices';
import { bookings, programNotices, programSessions, programs } from './tables';

interface NoticeReader {
  noticeId: string;
  accountId: string;
  bookingId: string;
  noticeTitle: string;
  programTitle: string;
}

/** One row per notice and account. Of several bookings, the soonest one that has not ended is chosen. */
export function listNoticeReaders({ tx, now }: ImportRun, noticeIds: string[]): Promise<NoticeReader[]> {
  return tx
    .selectDistinctOn([programNotices.id, bookings.accountId], {
      noticeId: programNotices.id,
      accountId: bookings.accountId,
      bookingId: bookings.id,
      noticeTitle: programNotices.title,
      programTitle: programs.title,
    })
    .from(programNotices)
    .innerJoin(bookings, isNoticeReadable)
    .innerJoin(programs, eq(programs.id, bookings.programId))
    .innerJoin(programSessions, eq(programSessions.id, bookings.sessionId))
    .where(equalsAny(programNotices.id, noticeIds))
    .orderBy(
      programNotices.id,
      bookings.accountId,
      lte(programSessions.endsAt, now),
      programSessions.startsAt,
    );
}

/** Alerts the accounts that can read a notice now and could not before, so that a correction alerts nobody. */
export async function alertNewReaders(
  run: ImportRun,
  noticeIds: string[],
  previousReaders: NoticeReader[],
): Promise<void> {
  const getReaderKey = ({ noticeId, accountId }: NoticeReader): string => `${noticeId}/${accountId}`;
  const previousKeys = new Set(previousReaders.map(getReaderKey));
  const readers = await listNoticeReaders(run, noticeIds);
  const newReaders = readers.filter((reader) => !previousKeys.has(getReaderKey(reader)));
  await createAlerts(
    run.tx,
    run.now,
    newReaders.map(({ noticeId, accountId, bookingId, noticeTitle, programTitle }) => ({
      accountId,
      kind: 'notice_published',
      body: `${noticeTitle} · ${programTitle}`,
      targetRoute: `/bookings/${bookingId}?notice=${noticeId}`,
    })),
  );
}
