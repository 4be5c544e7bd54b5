import { randomInt } from 'node:crypto';
import { CODE_LIFETIME_MINUTES } from '@sonbit/contract/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { computeSignature } from '../../signature';
import { isActiveAccount } from './accounts';
import { authErrors } from './errors';
import { accounts, verificationCodes } from './tables';
import { runThrottled } from './throttle';

export type CodePurpose = typeof verificationCodes.$inferSelect.purpose;

export interface CodeScope {
  accountId: string;
  purpose: CodePurpose;
  /** For `change-email`: the code is valid only for this address. */
  newEmail?: string;
}

/** Keyed, because a plain hash of six digits can be reversed by enumeration. */
function hashCode(
  { settings }: AppContext,
  { accountId, purpose, newEmail }: CodeScope,
  code: string,
): string {
  return computeSignature(settings, [purpose, accountId, code, ...(newEmail ? [newEmail] : [])]);
}

/** Replaces any earlier code of the same scope. */
export async function issueCode(context: AppContext, scope: CodeScope): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashCode(context, scope, code),
    expiresAt: addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES),
  };
  await context.db
    .insert(verificationCodes)
    .values({ accountId: scope.accountId, purpose: scope.purpose, ...values })
    .onConflictDoUpdate({ target: [verificationCodes.accountId, verificationCodes.purpose], set: values });
  return code;
}

/** Revokes the code of one purpose, or every code when `purpose` is omitted. */
export async function revokeCodes(tx: Executor, accountId: string, purpose?: CodePurpose): Promise<void> {
  await tx
    .delete(verificationCodes)
    .where(
      and(eq(verificationCodes.accountId, accountId), purpose && eq(verificationCodes.purpose, purpose)),
    );
}

/** Consumes `code` and runs `applyChange` in the same transaction, or counts a failed attempt and throws. */
export async function redeemCode(
  context: AppContext,
  { email, code, ...scope }: Omit<CodeScope, 'accountId'> & { email: string; code: string },
  applyChange: (tx: Executor, accountId: string) => Promise<unknown>,
): Promise<void> {
  const isRedeemed = await runThrottled(context, { action: 'check-code', authSubject: email }, async (tx) => {
    const [account] = await tx.select({ id: accounts.id }).from(accounts).where(isActiveAccount(email));
    if (!account) return undefined;
    const codeHash = hashCode(context, { ...scope, accountId: account.id }, code);
    const { rowCount } = await tx
      .delete(verificationCodes)
      .where(
        and(
          eq(verificationCodes.accountId, account.id),
          eq(verificationCodes.codeHash, codeHash),
          gt(verificationCodes.expiresAt, context.clock.now()),
        ),
      );
    if (rowCount === 0) return undefined;
    await applyChange(tx, account.id);
    return true;
  });
  if (!isRedeemed) throw authErrors.create('wrong_code');
}
