import { desc, eq, lte } from 'drizzle-orm';
import { equalsAny } from '../../database/queries';
import type { ImportRun } from '../../import/section';
import { isNoticeReadable } from './notices';
import { isHoldingSeat } from './seats';
import { bookings, programNotices, programSessions, programs, type SessionRow } from './tables';

interface NoticeReader {
  noticeId: string;
  accountId: string;
  bookingId: string;
  noticeTitle: string;
  programTitle: string;
  session: Pick<SessionRow, 'startsAt' | 'endsAt'>;
}

export interface NoticeRecipient extends NoticeReader {
  /** Whether the account could not read the notice before. Otherwise the notice was corrected. */
  isNewReader: boolean;
}

interface NoticeWrites {
  writtenIds: string[];
  correctedIds: string[];
  /** The readers before the import. */
  previousReaders: NoticeReader[];
}

/** One row per notice and account, newest notice first. Of several bookings, the next upcoming one is chosen. */
export function listNoticeReaders({ tx, now }: ImportRun, noticeIds: string[]): Promise<NoticeReader[]> {
  const { startsAt, endsAt } = programSessions;
  return tx
    .selectDistinctOn([programNotices.sequenceNumber, bookings.accountId], {
      noticeId: programNotices.id,
      accountId: bookings.accountId,
      bookingId: bookings.id,
      noticeTitle: programNotices.title,
      programTitle: programs.title,
      session: { startsAt, endsAt },
    })
    .from(programNotices)
    .innerJoin(bookings, isNoticeReadable)
    .innerJoin(programs, eq(programs.id, bookings.programId))
    .innerJoin(programSessions, eq(programSessions.id, bookings.sessionId))
    .where(equalsAny(programNotices.id, noticeIds))
    .orderBy(
      desc(programNotices.sequenceNumber),
      bookings.accountId,
      desc(isHoldingSeat),
      lte(endsAt, now),
      startsAt,
    );
}

/** Returns the new readers of the written notices, and all readers of the corrected ones. */
export async function listNoticeRecipients(
  run: ImportRun,
  { writtenIds, correctedIds, previousReaders }: NoticeWrites,
): Promise<NoticeRecipient[]> {
  const getReaderKey = ({ noticeId, accountId }: NoticeReader): string => `${noticeId}/${accountId}`;
  const previousKeys = new Set(previousReaders.map(getReaderKey));
  const correctedIdSet = new Set(correctedIds);
  const readers = await listNoticeReaders(run, writtenIds);
  return readers
    .map((reader) => ({ ...reader, isNewReader: !previousKeys.has(getReaderKey(reader)) }))
    .filter(({ noticeId, isNewReader }) => isNewReader || correctedIdSet.has(noticeId));
}
