import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { writeAuditEntry } from '../../modules/audit/audit';
import { type Actor, buildScopeCondition } from '../../modules/auth/actor';
import { revokeCodes } from '../../modules/auth/codes';
import { replacePassword } from '../../modules/auth/password-changes';
import { generateTemporaryPassword } from '../../modules/auth/passwords';
import { revokeAccountSessions } from '../../modules/auth/sessions';
import { accounts } from '../../modules/auth/tables';
import { clearAttempts } from '../../modules/auth/throttle';
import { adminErrors } from './errors';

interface AccountReference {
  authSubject: string;
}

/** Runs `changeAccount` and writes its audit entry. An operator may change only its own organization's staff. */
function runAccountAction(
  { db, clock }: AppContext,
  actor: Actor,
  { authSubject, action }: AccountReference & { action: 'reset-password' | 'disable' | 'enable' },
  changeAccount: (tx: Executor, accountId: string) => Promise<void>,
): Promise<void> {
  const isInScope =
    actor.role === 'system'
      ? undefined
      : and(eq(accounts.type, 'staff'), buildScopeCondition(actor, accounts.orgId));
  return db.transaction(async (tx) => {
    const [account] = await tx
      .select({ accountId: accounts.id, orgId: accounts.orgId })
      .from(accounts)
      .where(and(eq(accounts.authSubject, authSubject), isInScope));
    if (!account) throw adminErrors.create('unknown_account', { authSubject });
    await changeAccount(tx, account.accountId);
    await writeAuditEntry(tx, actor, { action, ...account, createdAt: clock.now() });
  });
}

/** Returns a password that must be changed at first sign-in. Sessions, codes and throttling are cleared. */
export async function resetToTemporaryPassword(
  context: AppContext,
  actor: Actor,
  { authSubject }: AccountReference,
): Promise<string> {
  const password = generateTemporaryPassword();
  await runAccountAction(context, actor, { authSubject, action: 'reset-password' }, async (tx, accountId) => {
    await revokeCodes(tx, accountId);
    await replacePassword(tx, accountId, { password, isTemporary: true });
    await clearAttempts(tx, context.settings, authSubject);
  });
  return password;
}

export function disableAccount(
  context: AppContext,
  actor: Actor,
  { authSubject }: AccountReference,
): Promise<void> {
  return runAccountAction(context, actor, { authSubject, action: 'disable' }, async (tx, accountId) => {
    await revokeCodes(tx, accountId);
    await tx.update(accounts).set({ disabled: true }).where(eq(accounts.id, accountId));
    await revokeAccountSessions(tx, accountId);
  });
}

export function enableAccount(
  context: AppContext,
  actor: Actor,
  { authSubject }: AccountReference,
): Promise<void> {
  return runAccountAction(context, actor, { authSubject, action: 'enable' }, async (tx, accountId) => {
    await tx.update(accounts).set({ disabled: false }).where(eq(accounts.id, accountId));
  });
}
