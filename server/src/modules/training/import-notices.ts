import { FILE_MIME_TYPES } from '@sonbit/contract/files';
import { createTextSchema, titleSchema } from '@sonbit/contract/text';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { equalsAny } from '../../database/queries';
import { keySchema } from '../../import/field-schemas';
import type { ImportRun } from '../../import/section';
import { type UpsertRecord, upsertRecords } from '../../import/upsert';
import { filePathSchema, importFile } from '../files/import-file';
import { type ChildRow, checkRequiredFields, createChildLookup, hasChangedValue } from './import-rows';
import { listNoticeReaders, listNoticeRecipients, type NoticeRecipient } from './notice-recipients';
import { programNotices, programSessions } from './tables';

const MAX_ATTACHMENTS = 20;

export const noticeRowSchema = z.strictObject({
  key: keySchema,
  title: titleSchema.optional(),
  body: createTextSchema({ max: 5000 }).optional(),
  /** The key of one session. Null addresses every session. */
  session: keySchema.nullish(),
  confirmedOnly: z.boolean().optional(),
  attachments: z.array(filePathSchema).max(MAX_ATTACHMENTS).optional(),
  archived: z.boolean().optional(),
});
type ImportedNotice = ChildRow<z.infer<typeof noticeRowSchema>>;

async function importAttachments(run: ImportRun, row: ImportedNotice, paths: string[]): Promise<string[]> {
  const fileIds = new Set<string>();
  for (const [index, path] of paths.entries()) {
    const file = await importFile(run, {
      source: row,
      fieldPath: ['attachments', index],
      path,
      allowedTypes: FILE_MIME_TYPES,
    });
    if (file) fileIds.add(file.id);
  }
  return [...fileIds];
}

/** A new revision makes the notice unread again. */
async function markNoticesCorrected({ tx, now }: ImportRun, noticeIds: string[]): Promise<void> {
  await tx
    .update(programNotices)
    .set({ updatedAt: now, revision: sql`${programNotices.revision} + 1` })
    .where(equalsAny(programNotices.id, noticeIds));
}

/** Returns who must be told of which notice. */
export async function importNotices(run: ImportRun, rows: ImportedNotice[]): Promise<NoticeRecipient[]> {
  const programIds = rows.map(({ programId }) => programId);
  const storedNotices = await run.tx
    .select()
    .from(programNotices)
    .where(equalsAny(programNotices.programId, programIds));
  const findNotice = createChildLookup(storedNotices);
  const findSession = createChildLookup(
    await run.tx.select().from(programSessions).where(equalsAny(programSessions.programId, programIds)),
  );

  const records: UpsertRecord<typeof programNotices>[] = [];
  for (const row of rows) {
    const { programId } = row;
    const { session, attachments, ...values } = row.value;
    const sessionId = session && findSession(programId, session)?.id;
    if (session && !sessionId) run.reportError(row, ['session'], `The program has no session "${session}"`);
    const attachmentIds = attachments && (await importAttachments(run, row, attachments));
    if (!findNotice(programId, values.key) && !checkRequiredFields(run, row, ['title'])) continue;
    records.push({
      source: row,
      values: { ...values, programId, sessionId, attachmentIds },
      initialValues: { publishedAt: run.now },
    });
  }

  const listedIds = rows.flatMap(({ programId, value }) => findNotice(programId, value.key)?.id ?? []);
  const previousReaders = await listNoticeReaders(run, listedIds);
  const results = await upsertRecords(run, programNotices, {
    label: 'notices',
    keyColumns: ['programId', 'key'],
    records,
    storedRows: storedNotices,
  });
  const writtenIds = results.filter(({ outcome }) => outcome !== 'unchanged').map(({ id }) => id);
  const correctedIds = results
    .filter(
      ({ previous, values: { title, body, attachmentIds } }) =>
        previous && hasChangedValue(previous, { title, body, attachmentIds }),
    )
    .map(({ id }) => id);
  await markNoticesCorrected(run, correctedIds);
  return listNoticeRecipients(run, { writtenIds, correctedIds, previousReaders });
}
