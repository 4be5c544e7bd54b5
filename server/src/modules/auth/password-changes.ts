import type { Account } from '@sonbit/contract/auth';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { DEFAULT_ACCOUNT_LOCALE, isActiveAccount, markVerified } from './accounts';
import { sendCodeMail } from './code-mail';
import { redeemCode, revokeCodes } from './codes';
import { authErrors } from './errors';
import { runWithPassword } from './password-check';
import { assertUncommonPassword, hashPassword, normalizePassword } from './passwords';
import { revokeAccountSessions } from './sessions';
import { accounts } from './tables';
import { clearAttempts, countCodeRequest } from './throttle';

interface PasswordUpdate {
  password: string;
  isTemporary?: boolean;
  keptSessionId?: string;
}

/** Stores the password and revokes any reset or address-change code, and every session except `keptSessionId`. */
export async function replacePassword(
  tx: Executor,
  accountId: string,
  { password, isTemporary = false, keptSessionId }: PasswordUpdate,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await tx
    .update(accounts)
    .set({ passwordHash, mustChangePassword: isTemporary })
    .where(eq(accounts.id, accountId));
  await revokeCodes(tx, accountId, 'reset-password');
  await revokeCodes(tx, accountId, 'change-email');
  await revokeAccountSessions(tx, accountId, keptSessionId);
}

export async function changePassword(
  context: AppContext,
  { authSubject }: Account,
  {
    currentPassword,
    newPassword,
    sessionId,
  }: { currentPassword: string; newPassword: string; sessionId: string },
): Promise<void> {
  assertUncommonPassword(newPassword);
  if (normalizePassword(newPassword) === normalizePassword(currentPassword))
    throw authErrors.create('password_unchanged');
  const isChanged = await runWithPassword(
    context,
    { authSubject, password: currentPassword },
    async (tx, accountId) => {
      await replacePassword(tx, accountId, { password: newPassword, keptSessionId: sessionId });
      return true;
    },
  );
  if (!isChanged) throw authErrors.create('wrong_password');
}

export async function requestPasswordReset(
  context: AppContext,
  email: string,
  requestLocale?: Account['locale'],
): Promise<void> {
  await countCodeRequest(context, email);
  const [account] = await context.db.select().from(accounts).where(isActiveAccount(email));
  if (!account) return;
  // Not awaited, so that response time does not reveal that the address is known.
  sendCodeMail(context, {
    accountId: account.id,
    purpose: 'reset-password',
    email,
    locale: requestLocale ?? account.locale ?? DEFAULT_ACCOUNT_LOCALE,
  }).catch((error: unknown) => context.logger.error({ err: error }, 'reset code was not issued'));
}

/** The code proves access to the address, so a reset also verifies it. */
export async function resetPassword(
  context: AppContext,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<void> {
  assertUncommonPassword(password);
  await redeemCode(context, { email, purpose: 'reset-password', code }, async (tx, accountId) => {
    await replacePassword(tx, accountId, { password });
    await markVerified(tx, accountId);
    await clearAttempts(tx, context.settings, email, 'check-password');
  });
}
