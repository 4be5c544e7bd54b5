import { insertInBatches } from '../../database/batches';
import type { Executor } from '../../database/connection';
import type { Actor } from '../auth/actor';
import { auditEntries } from './tables';

type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'id' | 'actorName'>;

/** Call in the transaction of the action that `entry` records. */
export async function writeAuditEntry(tx: Executor, actor: Actor, entry: NewAuditEntry): Promise<void> {
  await tx.insert(auditEntries).values({ ...entry, actorName: actor.name });
}

/** `writeAuditEntry` for any number of `entries`. */
export async function writeAuditEntries(tx: Executor, actor: Actor, entries: NewAuditEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({ ...entry, actorName: actor.name }));
  await insertInBatches(tx, auditEntries, rows);
}
