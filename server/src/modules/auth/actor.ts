import type { Account } from '@sonbit/contract/auth';
import { type Column, eq, isNull, type SQL } from 'drizzle-orm';

/** Who performs an administrative action. */
export type Actor = { /** Stored in the audit log. */ name: string } & (
  | { role: 'system' }
  | { role: 'publisher' }
  | { role: 'organization'; orgId: string }
);

export type OperatorRole = Exclude<Actor['role'], 'system'>;

/** Whoever has a shell on the server. Nothing is out of its scope. */
export const SYSTEM_ACTOR: Actor = { role: 'system', name: 'command line' };

/** `operator` must have `canAdminister`. One that belongs to no organization is a publisher. */
export function toActor(operator: Account): Actor {
  const { authSubject: name, orgId } = operator;
  return orgId === null ? { role: 'publisher', name } : { role: 'organization', orgId, name };
}

/** `orgId` is null for public content and for members, which are a publisher's scope. */
export function isInScope(actor: Actor, orgId: string | null): boolean {
  if (actor.role === 'system') return true;
  return orgId === (actor.role === 'organization' ? actor.orgId : null);
}

/** `isInScope` as a condition on `orgIdColumn`. */
export function buildScopeCondition(actor: Actor, orgIdColumn: Column): SQL | undefined {
  if (actor.role === 'system') return undefined;
  return actor.role === 'organization' ? eq(orgIdColumn, actor.orgId) : isNull(orgIdColumn);
}
