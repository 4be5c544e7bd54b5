import type { SessionTime } from '@sonbit/contract/training';
import { secondsInDay } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { equalsAny } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { accounts } from '../auth/tables';
import { issueCertificates } from '../certificates/issue-certificates';
import { certificates } from '../certificates/tables';

interface AttendedBooking {
  id: string;
  accountId: string;
  programTitle: string;
  session: SessionTime;
}

/** A session of a day or more includes nights, so its hours of teaching are not known. */
function getCertifiedSeconds({ start, end }: SessionTime): number | null {
  const durationSec = differenceInSeconds(end, start);
  return durationSec < secondsInDay ? durationSec : null;
}

export async function issueAttendanceCertificates(
  tx: Executor,
  attendedBookings: AttendedBooking[],
  now: Date,
): Promise<void> {
  const accountIds = attendedBookings.map(({ accountId }) => accountId);
  const holders = await tx
    .select({ id: accounts.id, name: accounts.displayName })
    .from(accounts)
    .where(equalsAny(accounts.id, accountIds));
  const namesByAccountId = new Map(holders.map(({ id, name }) => [id, name]));
  await issueCertificates(
    tx,
    now,
    attendedBookings.map(({ id, accountId, programTitle, session }) => ({
      kind: 'session',
      bookingId: id,
      accountId,
      holderName: requireFound(namesByAccountId.get(accountId)),
      title: programTitle,
      earnedAt: new Date(session.start),
      durationSec: getCertifiedSeconds(session),
    })),
  );
}

export async function withdrawAttendanceCertificates(tx: Executor, bookingIds: string[]): Promise<void> {
  await tx.delete(certificates).where(equalsAny(certificates.bookingId, bookingIds));
}

export async function findAttendanceCertificateId(db: Executor, bookingId: string): Promise<string | null> {
  const [row] = await db
    .select({ id: certificates.id })
    .from(certificates)
    .where(eq(certificates.bookingId, bookingId));
  return row?.id ?? null;
}
