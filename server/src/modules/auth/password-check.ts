import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { isActiveAccount } from './accounts';
import { verifyPassword } from './passwords';
import { accounts } from './tables';
import { clearAttempts, runThrottled } from './throttle';

/** Runs `action` with the account locked if `password` is correct. Otherwise counts a failure and returns `undefined`. */
export async function runWithPassword<Result extends object | true>(
  context: AppContext,
  { authSubject, password }: { authSubject: string; password: string },
  action: (tx: Executor, accountId: string) => Promise<Result>,
): Promise<Result | undefined> {
  // Verified before the transaction, so that slow hashing holds no connection.
  const [candidate] = await context.db.select().from(accounts).where(isActiveAccount(authSubject));
  const isCorrect = await verifyPassword(candidate?.passwordHash, password);

  return runThrottled(context, { action: 'check-password', authSubject }, async (tx) => {
    if (!isCorrect) return undefined;
    const [account] = await tx
      .select()
      .from(accounts)
      .where(isActiveAccount(authSubject))
      .for('no key update');
    // The password can change, or the account be disabled, while the hash is being verified.
    if (!account || account.passwordHash !== candidate?.passwordHash) return undefined;
    await clearAttempts(tx, context.settings, authSubject, 'check-password');
    return action(tx, account.id);
  });
}
