import { type Certificate, MAX_RESUME_CERTIFICATE_COUNT } from '@sonbit/contract/certificates';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import { lockAccount } from '../auth/accounts';
import { certificateErrors } from './errors';
import { type CertificateRow, certificates } from './tables';

const NEWEST_FIRST = [desc(certificates.earnedAt), desc(certificates.id)];

function toCertificate(row: CertificateRow): Certificate {
  return { ...row, earnedAt: row.earnedAt.toISOString(), issuedAt: row.issuedAt.toISOString() };
}

function isOwnCertificate(accountId: string, certificateId: string): SQL | undefined {
  return and(eq(certificates.id, certificateId), eq(certificates.accountId, accountId));
}

function isOnResume(accountId: string): SQL | undefined {
  return and(eq(certificates.accountId, accountId), certificates.onResume);
}

export async function listCertificates(
  db: Executor,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Certificate>> {
  const afterCursor = buildCursorCondition(cursor, {
    columns: [certificates.earnedAt, certificates.id],
    direction: 'desc',
  });
  const rows = await db
    .select()
    .from(certificates)
    .where(and(eq(certificates.accountId, accountId), afterCursor))
    .orderBy(...NEWEST_FIRST)
    .limit(limit + 1);
  return buildPage(rows, { limit, getSortKey: (row) => [row.earnedAt, row.id], toItem: toCertificate });
}

export async function getCertificate(
  db: Executor,
  accountId: string,
  certificateId: string,
): Promise<Certificate> {
  const [row] = await db.select().from(certificates).where(isOwnCertificate(accountId, certificateId));
  return toCertificate(requireFound(row));
}

export async function listResumeCertificates(db: Executor, accountId: string): Promise<Certificate[]> {
  const rows = await db
    .select()
    .from(certificates)
    .where(isOnResume(accountId))
    .orderBy(...NEWEST_FIRST);
  return rows.map(toCertificate);
}

export function updateCertificate(
  db: Executor,
  accountId: string,
  certificateId: string,
  { onResume }: Pick<Certificate, 'onResume'>,
): Promise<Certificate> {
  return db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const [row] = await tx
      .update(certificates)
      .set({ onResume })
      .where(isOwnCertificate(accountId, certificateId))
      .returning();
    if ((await tx.$count(certificates, isOnResume(accountId))) > MAX_RESUME_CERTIFICATE_COUNT)
      throw certificateErrors.create('too_many_resume_certificates', {
        maximum: MAX_RESUME_CERTIFICATE_COUNT,
      });
    return toCertificate(requireFound(row));
  });
}
