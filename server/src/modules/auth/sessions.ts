import { hash, randomBytes } from 'node:crypto';
import type { Account, Credentials } from '@sonbit/contract/auth';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, ne, not } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context';
import { defineBatchedLookup } from '../../database/batched-lookup';
import type { Executor } from '../../database/connection';
import { ACCOUNT_JSON, getAccount } from './accounts';
import { accounts, organizations, sessions } from './tables';

const TOKEN_BYTES = 32;
export const IDLE_TIMEOUT_MS = 30 * millisecondsInDay;
// Recording every use would turn each read into a write.
const LAST_USED_RESOLUTION_MS = 10 * millisecondsInMinute;

export interface Session {
  id: string;
  account: Account;
}

type SessionLookup = (context: AppContext, value: string) => Promise<Session | undefined>;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

function defineSessionLookup(statementName: string, column: PgColumn): SessionLookup {
  // Batched, because a signed-in read of one row misses its throughput target with two queries of its own.
  const findRow = defineBatchedLookup(column, (db, matchesKeys) =>
    db
      .select({ key: column, sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt, account: ACCOUNT_JSON })
      .from(sessions)
      .innerJoin(accounts, eq(accounts.id, sessions.accountId))
      .leftJoin(organizations, eq(organizations.id, accounts.orgId))
      .where(and(matchesKeys, not(accounts.disabled)))
      .prepare(statementName),
  );

  return async ({ db, clock }, value) => {
    const row = await findRow(db, value);
    if (!row) return undefined;
    const { sessionId, lastUsedAt, account } = row;
    const now = clock.now();
    const idleMs = now.getTime() - lastUsedAt.getTime();
    if (idleMs >= IDLE_TIMEOUT_MS) return undefined;
    if (idleMs >= LAST_USED_RESOLUTION_MS) {
      await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, sessionId));
    }
    return { id: sessionId, account };
  };
}

const findSessionByTokenHash = defineSessionLookup('session_by_token_hash', sessions.tokenHash);
export const findSessionById = defineSessionLookup('session_by_id', sessions.id);

export function findSessionByToken(context: AppContext, token: string): Promise<Session | undefined> {
  return findSessionByTokenHash(context, hashToken(token));
}

export async function createSession(db: Executor, accountId: string, now: Date): Promise<Credentials> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.insert(sessions).values({ accountId, tokenHash: hashToken(token), lastUsedAt: now });
  return { token, account: await getAccount(db, accountId) };
}

export async function revokeAccountSessions(
  db: Executor,
  accountId: string,
  keptSessionId?: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(
      and(eq(sessions.accountId, accountId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined),
    );
}

export async function revokeSession(db: Executor, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}
