import type { Executor } from '../../database/connection';
import type { Actor } from '../auth/actor';
import { auditEntries } from './tables';

type NewAuditEntry = Omit<typeof auditEntries.$inferInsert, 'id' | 'actorName'>;

/** Call in the transaction of the action that `entry` records. */
export async function writeAuditEntry(tx: Executor, actor: Actor, entry: NewAuditEntry): Promise<void> {
  await tx.insert(auditEntries).values({ ...entry, actorName: actor.name });
}
