import type { Account } from '@sonbit/contract/auth';
import type { ProgramNotice } from '@sonbit/contract/training';
import { and, arrayContains, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { commonErrors } from '../../http/common-errors';
import { getFileDetailsById } from '../files/file-reads';
import { isHoldingSeat } from './seats';
import { bookings, noticeReads, programNotices } from './tables';

// These conditions relate a row of `program_notices` to a row of `bookings`. All access derives from them.

const isNoticeListed = sql`(
  ${programNotices.programId} = ${bookings.programId}
  and (${programNotices.sessionId} is null or ${programNotices.sessionId} = ${bookings.sessionId})
  and not ${programNotices.archived}
  and ${isHoldingSeat}
)`;
const isNoticeLocked = sql<boolean>`(${programNotices.confirmedOnly} and ${bookings.status} = 'applied')`;
const isNoticeRead = sql<boolean>`exists (
  select from ${noticeReads}
  where ${noticeReads.accountId} = ${bookings.accountId} and ${noticeReads.noticeId} = ${programNotices.id}
)`;
export const isNoticeReadable = sql`(${isNoticeListed} and not ${isNoticeLocked})`;
export const isNoticeUnread = sql`(${isNoticeReadable} and not ${isNoticeRead})`;

/** The caller must have checked that the booking belongs to the reader. */
export async function listNotices(context: AppContext, bookingId: string): Promise<ProgramNotice[]> {
  const rows = await context.db
    .select({ notice: programNotices, locked: isNoticeLocked, read: isNoticeRead })
    .from(bookings)
    .innerJoin(programNotices, isNoticeListed)
    .where(eq(bookings.id, bookingId))
    .orderBy(desc(programNotices.publishedAt), desc(programNotices.sequenceNumber));
  const fileIds = rows.flatMap(({ notice }) => notice.attachmentIds);
  const filesById = await getFileDetailsById(context, fileIds);

  return rows.map(({ notice, locked, read }) => {
    const attachments = locked ? [] : notice.attachmentIds.flatMap((id) => filesById.get(id) ?? []);
    return {
      id: notice.id,
      programId: notice.programId,
      title: notice.title,
      body: locked ? '' : notice.body,
      attachmentUrls: attachments.map(({ url }) => url),
      attachments,
      publishedAt: notice.publishedAt.toISOString(),
      read,
      locked,
    };
  });
}

async function hasReadableNotice(db: Executor, accountId: string, condition: SQL): Promise<boolean> {
  const rows = await db
    .select({ id: programNotices.id })
    .from(bookings)
    .innerJoin(programNotices, isNoticeReadable)
    .where(and(eq(bookings.accountId, accountId), condition))
    .limit(1);
  return rows.length > 0;
}

export async function markNoticeRead(db: Executor, accountId: string, noticeId: string): Promise<void> {
  const isReadable = await hasReadableNotice(db, accountId, eq(programNotices.id, noticeId));
  if (!isReadable) throw commonErrors.create('not_found');
  await db.insert(noticeReads).values({ accountId, noticeId }).onConflictDoNothing();
}

export function canReadAttachment({ db }: AppContext, account: Account, fileId: string): Promise<boolean> {
  return hasReadableNotice(db, account.id, arrayContains(programNotices.attachmentIds, [fileId]));
}
