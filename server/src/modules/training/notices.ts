import type { ProgramNotice } from '@sonbit/contract/training';
import { and, arrayContains, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { getFileDetailsById } from '../files/file-reads';
import { isHoldingSeat } from './seats';
import { bookings, noticeReads, programNotices } from './tables';

// These conditions relate a row of `program_notices` to a row of `bookings`. All access derives from them.

const isNoticeLocked = sql<boolean>`(
  ${programNotices.confirmedOnly} and coalesce(${bookings.statusBeforeCallOff}, ${bookings.status}) = 'applied'
)`;
// A called-off booking cannot be confirmed any more, so it lists no locked notice.
const isNoticeListed = sql`(
  ${programNotices.programId} = ${bookings.programId}
  and (${programNotices.sessionId} is null or ${programNotices.sessionId} = ${bookings.sessionId})
  and not ${programNotices.archived}
  and (${isHoldingSeat} or (${bookings.statusBeforeCallOff} is not null and not ${isNoticeLocked}))
)`;
const isNoticeRead = sql<boolean>`exists (
  select from ${noticeReads}
  where ${noticeReads.accountId} = ${bookings.accountId}
    and ${noticeReads.noticeId} = ${programNotices.id}
    and ${noticeReads.revision} = ${programNotices.revision}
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
    .orderBy(
      desc(sql`coalesce(${programNotices.updatedAt}, ${programNotices.publishedAt})`),
      desc(programNotices.sequenceNumber),
    );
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
      updatedAt: notice.updatedAt?.toISOString() ?? null,
      revision: notice.revision,
      read,
      locked,
    };
  });
}

async function findReadableNotice(
  db: Executor,
  accountId: string,
  condition: SQL,
): Promise<{ revision: number } | undefined> {
  const [notice] = await db
    .select({ revision: programNotices.revision })
    .from(bookings)
    .innerJoin(programNotices, isNoticeReadable)
    .where(and(eq(bookings.accountId, accountId), condition))
    .limit(1);
  return notice;
}

/** A read that was queued offline names its `revision`, so that a correction made since then stays unread. */
export async function markNoticeRead(
  db: Executor,
  accountId: string,
  { noticeId, revision }: { noticeId: string; revision: number | undefined },
): Promise<void> {
  const notice = requireFound(await findReadableNotice(db, accountId, eq(programNotices.id, noticeId)));
  if (revision !== undefined && revision !== notice.revision) return;
  await db
    .insert(noticeReads)
    .values({ accountId, noticeId, revision: notice.revision })
    .onConflictDoUpdate({
      target: [noticeReads.accountId, noticeReads.noticeId],
      set: { revision: notice.revision },
    });
}

export async function canReadAttachment(db: Executor, accountId: string, fileId: string): Promise<boolean> {
  const notice = await findReadableNotice(
    db,
    accountId,
    arrayContains(programNotices.attachmentIds, [fileId]),
  );
  return notice !== undefined;
}
