import { createHash } from 'node:crypto';
import type { Account } from '@sonbit/contract/auth';
import type { Note, NoteEdit, NoteWriteResult } from '@sonbit/contract/notes';
import { buildSearchText } from '@sonbit/contract/search';
import { and, eq, not, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { requireFound } from '../../http/common-errors';
import { lockAccount } from '../auth/accounts';
import { isInAudience } from '../catalog/access';
import { materials } from '../catalog/tables';
import type { ServerModule } from '../server-module';
import { noteErrors } from './errors';
import { findNote } from './note-reads';
import { appliedNoteEdits, notes } from './tables';

const MAX_NOTES = 10_000;

type NoteWrite = NoteEdit & Pick<Note, 'id' | 'deleted'>;

/** Returns the answer that the note has after `write`. */
function resolveAnswer({ answer }: NoteWrite, stored: Note | undefined): string | null {
  if (answer === undefined) return stored?.answer ?? null;
  return answer?.trim() ? answer : null;
}

/** NUL separates the two parts, because neither can contain it. */
function serializeContent({ text, answer }: Pick<Note, 'text' | 'answer'>): string {
  return answer ? `${text}\0${answer}` : text;
}

/** The latest timestamp wins. On a tie a deletion wins, then the greater text, and then the greater answer. */
function isSuperseded(write: NoteWrite, stored: Note): boolean {
  const leadMs = Date.parse(write.updatedAt) - Date.parse(stored.updatedAt);
  if (leadMs !== 0) return leadMs < 0;
  return write.deleted === stored.deleted
    ? serializeContent(write) < serializeContent(stored)
    : stored.deleted;
}

/** Pulls a future timestamp back to `now`, but keeps it after the version that it replaces. */
function clampTimestamp(write: NoteWrite, stored: Note | undefined, now: Date): Date {
  const latestAllowedMs = Math.max(now.getTime(), stored ? Date.parse(stored.updatedAt) + 1 : 0);
  return new Date(Math.min(Date.parse(write.updatedAt), latestAllowedMs));
}

function computeFingerprint(write: NoteWrite): string {
  return createHash('sha256')
    .update(`${write.id}:${Date.parse(write.updatedAt)}:${serializeContent(write)}`)
    .digest('base64url');
}

async function assertWriteAllowed(
  tx: Executor,
  account: Account,
  write: NoteWrite,
  stored: Note | undefined,
): Promise<void> {
  // An archived material is accepted, because the note may have been written offline before that.
  if (write.materialId && write.materialId !== stored?.materialId) {
    const [material] = await tx
      .select({ id: materials.id })
      .from(materials)
      .where(and(eq(materials.id, write.materialId), isInAudience(materials, account)));
    requireFound(material);
  }
  const isNewNote = !write.deleted && (!stored || stored.deleted);
  if (
    isNewNote &&
    (await tx.$count(notes, and(eq(notes.accountId, account.id), not(notes.deleted)))) >= MAX_NOTES
  ) {
    throw noteErrors.create('too_many_notes', { maximum: MAX_NOTES });
  }
}

async function storeNote(tx: Executor, accountId: string, write: NoteWrite, updatedAt: Date): Promise<void> {
  // Revisions follow commit order because the account is locked. Keeping them at or above the database's
  // clock means that a client's last revision stays valid after a restore from backup.
  const revision = sql`greatest(
    (select max(revision) + 1 from notes latest where latest.account_id = ${accountId}),
    (extract(epoch from clock_timestamp()) * 1000)::bigint
  )`;
  const values = {
    ...write,
    updatedAt,
    revision,
    searchText: buildSearchText(write.text, write.answer ?? ''),
  };
  await tx
    .insert(notes)
    .values({ ...values, accountId })
    .onConflictDoUpdate({ target: [notes.accountId, notes.id], set: values });
}

export function writeNote(
  { db, clock }: AppContext,
  modules: readonly ServerModule[],
  account: Account,
  write: NoteWrite,
): Promise<NoteWriteResult> {
  const accountId = account.id;
  const fingerprint = computeFingerprint(write);
  return db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const stored = await findNote(tx, accountId, write.id);
    const version = { ...write, answer: resolveAnswer(write, stored) };
    if (stored) {
      const replayCount = await tx.$count(
        appliedNoteEdits,
        and(eq(appliedNoteEdits.accountId, accountId), eq(appliedNoteEdits.fingerprint, fingerprint)),
      );
      if (replayCount > 0) return { ...stored, superseded: false };
      if (isSuperseded(version, stored)) return { ...stored, superseded: true };
    }
    await assertWriteAllowed(tx, account, write, stored);
    await storeNote(tx, accountId, version, clampTimestamp(write, stored, clock.now()));
    if (write.deleted) {
      for (const module of modules) await module.afterNoteDelete?.(tx, accountId, write.id);
    }
    await tx.insert(appliedNoteEdits).values({ accountId, fingerprint, appliedAt: clock.now() });
    return { ...requireFound(await findNote(tx, accountId, write.id)), superseded: false };
  });
}
