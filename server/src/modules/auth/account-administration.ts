import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { revokeCodes } from './codes';
import { replacePassword } from './password-changes';
import { generateTemporaryPassword } from './passwords';
import { revokeAccountSessions } from './sessions';
import { accounts } from './tables';
import { clearAttempts } from './throttle';

export interface AccountIdentity {
  id: string;
  authSubject: string;
}

export async function findAccountBySubject(
  db: Executor,
  authSubject: string,
): Promise<AccountIdentity | undefined> {
  const [account] = await db
    .select({ id: accounts.id, authSubject: accounts.authSubject })
    .from(accounts)
    .where(eq(accounts.authSubject, authSubject));
  return account;
}

/** Returns a password that must be changed at first sign-in. Sessions, codes and throttling are cleared. */
export async function resetToTemporaryPassword(
  { db, settings }: AppContext,
  account: AccountIdentity,
): Promise<string> {
  const password = generateTemporaryPassword();
  await db.transaction(async (tx) => {
    await revokeCodes(tx, account.id);
    await replacePassword(tx, account.id, { password, isTemporary: true });
    await clearAttempts(tx, settings, account.authSubject);
  });
  return password;
}

export async function disableAccount(db: Executor, accountId: string): Promise<void> {
  await db.transaction(async (tx) => {
    await revokeCodes(tx, accountId);
    await tx.update(accounts).set({ disabled: true }).where(eq(accounts.id, accountId));
    await revokeAccountSessions(tx, accountId);
  });
}

export async function enableAccount(db: Executor, accountId: string): Promise<void> {
  await db.update(accounts).set({ disabled: false }).where(eq(accounts.id, accountId));
}
