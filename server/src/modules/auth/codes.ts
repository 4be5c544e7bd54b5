import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { lockAccount } from './accounts';
import { authErrors } from './errors';
import { failedCodeAttempts, verificationCodes } from './tables';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_FAILED_ATTEMPTS_PER_HOUR = 10;

export type CodePurpose = typeof verificationCodes.$inferSelect.purpose;

interface CodeScope {
  accountId: string;
  purpose: CodePurpose;
}

/** Keyed, because a plain hash of six digits can be reversed by enumeration. */
function hashCode({ settings }: AppContext, { accountId, purpose }: CodeScope, code: string): string {
  return createHmac('sha256', settings.SECRET_KEY)
    .update(`${purpose}:${accountId}:${code}`)
    .digest('base64url');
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
    .values({ ...scope, ...values })
    .onConflictDoUpdate({ target: [verificationCodes.accountId, verificationCodes.purpose], set: values });
  return code;
}

/** Consumes `code` and runs `applyChange` in the same transaction, or records a failed attempt and throws. */
export async function redeemCode(
  context: AppContext,
  { code, ...scope }: CodeScope & { code: string },
  applyChange: (tx: Executor) => Promise<unknown>,
): Promise<void> {
  const { accountId, purpose } = scope;
  const now = context.clock.now();
  const isRedeemed = await context.db.transaction(async (tx) => {
    await lockAccount(tx, accountId);
    const failureCount = await tx.$count(
      failedCodeAttempts,
      and(eq(failedCodeAttempts.accountId, accountId), gt(failedCodeAttempts.attemptedAt, subHours(now, 1))),
    );
    if (failureCount >= MAX_FAILED_ATTEMPTS_PER_HOUR) {
      throw authErrors.create('too_many_code_attempts', { maximum: MAX_FAILED_ATTEMPTS_PER_HOUR });
    }
    const { rowCount } = await tx
      .delete(verificationCodes)
      .where(
        and(
          eq(verificationCodes.accountId, accountId),
          eq(verificationCodes.purpose, purpose),
          eq(verificationCodes.codeHash, hashCode(context, scope, code)),
          gt(verificationCodes.expiresAt, now),
        ),
      );
    if (rowCount === 0) {
      await tx.insert(failedCodeAttempts).values({ accountId, attemptedAt: now });
      return false;
    }
    await applyChange(tx);
    return true;
  });
  // Thrown after the commit, so that the failed attempt stays recorded.
  if (!isRedeemed) throw authErrors.create('wrong_code');
}
