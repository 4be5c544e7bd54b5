import { MAX_DOCUMENT_COUNT, type NewDocument, type StaffDocument } from '@sonbit/contract/documents';
import type { Page, PageQuery } from '@sonbit/contract/pagination';
import { and, desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { findPreviousCreate } from '../../database/idempotency';
import { getOnlyRow } from '../../database/queries';
import { requireFound } from '../../http/common-errors';
import { buildCursorCondition, buildPage } from '../../http/pagination';
import type { Settings } from '../../settings';
import { lockAccount } from '../auth/accounts';
import { attachUpload, runFileTransaction } from '../files/attachments';
import { type FileRow, files } from '../files/tables';
import { toFileDetails } from '../files/urls';
import { documentErrors } from './errors';
import { staffDocuments } from './tables';

function toStaffDocument(
  settings: Settings,
  row: typeof staffDocuments.$inferSelect,
  fileRow: FileRow,
): StaffDocument {
  const file = toFileDetails(settings, fileRow);
  const { url: fileUrl, mime, sizeBytes } = file;
  return { ...row, fileUrl, mime, sizeBytes, file, uploadedAt: row.uploadedAt.toISOString() };
}

export async function listDocuments(
  { db, settings }: AppContext,
  accountId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<StaffDocument>> {
  const afterCursor = buildCursorCondition(cursor, {
    columns: [staffDocuments.uploadedAt, staffDocuments.id],
    direction: 'desc',
  });
  const rows = await db
    .select({ document: staffDocuments, file: files })
    .from(staffDocuments)
    .innerJoin(files, eq(files.id, staffDocuments.fileId))
    .where(and(eq(staffDocuments.accountId, accountId), afterCursor))
    .orderBy(desc(staffDocuments.uploadedAt), desc(staffDocuments.id))
    .limit(limit + 1);
  return buildPage(rows, {
    limit,
    getSortKey: ({ document }) => [document.uploadedAt, document.id],
    toItem: ({ document, file }) => toStaffDocument(settings, document, file),
  });
}

export function createDocument(
  { db, settings, clock }: AppContext,
  accountId: string,
  { id, title, fileUrl }: NewDocument,
): Promise<StaffDocument> {
  return db.transaction(async (tx) => {
    const previous = await findPreviousCreate(tx, staffDocuments, { id, accountId });
    if (previous) {
      const fileRows = await tx.select().from(files).where(eq(files.id, previous.fileId));
      return toStaffDocument(settings, previous, getOnlyRow(fileRows));
    }

    await lockAccount(tx, accountId);
    const documentCount = await tx.$count(staffDocuments, eq(staffDocuments.accountId, accountId));
    if (documentCount >= MAX_DOCUMENT_COUNT) {
      throw documentErrors.create('too_many_documents', { maximum: MAX_DOCUMENT_COUNT });
    }
    const file = await attachUpload(tx, accountId, fileUrl);
    const rows = await tx
      .insert(staffDocuments)
      .values({ id, accountId, title, fileId: file.id, uploadedAt: clock.now() })
      .returning();
    return toStaffDocument(settings, getOnlyRow(rows), file);
  });
}

export function deleteDocument(context: AppContext, accountId: string, documentId: string): Promise<void> {
  return runFileTransaction(context, async (tx, deleteFile) => {
    const [row] = await tx
      .delete(staffDocuments)
      .where(and(eq(staffDocuments.id, documentId), eq(staffDocuments.accountId, accountId)))
      .returning();
    deleteFile(requireFound(row).fileId);
  });
}
