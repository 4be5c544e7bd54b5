import type { SessionTime } from '@sonbit/contract/training';
import { secondsInDay } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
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

export async function issueAttendanceCertificate(
  tx: Executor,
  { id, accountId, programTitle, session }: AttendedBooking,
  now: Date,
): Promise<void> {
  const { holderName } = getOnlyRow(
    await tx.select({ holderName: accounts.displayName }).from(accounts).where(eq(accounts.id, accountId)),
  );
  await issueCertificates(tx, now, [
    {
      kind: 'session',
      bookingId: id,
      accountId,
      holderName,
      title: programTitle,
      earnedAt: new Date(session.start),
      durationSec: getCertifiedSeconds(session),
    },
  ]);
}

export async function withdrawAttendanceCertificate(tx: Executor, bookingId: string): Promise<void> {
  await tx.delete(certificates).where(eq(certificates.bookingId, bookingId));
}

export async function findAttendanceCertificateId(db: Executor, bookingId: string): Promise<string | null> {
  const [row] = await db
    .select({ id: certificates.id })
    .from(certificates)
    .where(eq(certificates.bookingId, bookingId));
  return row?.id ?? null;
}
