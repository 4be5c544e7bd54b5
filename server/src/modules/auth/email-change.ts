import type { Account } from '@sonbit/contract/auth';
import type { Locale } from '@sonbit/contract/locale';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { isUniqueViolation } from '../../database/errors';
import { getAccount } from './accounts';
import { sendCodeMail } from './code-mail';
import { redeemCode, revokeCodes } from './codes';
import { authErrors } from './errors';
import { runWithPassword } from './password-check';
import { accounts } from './tables';
import { copyCodeAttempts, countCodeRequest } from './throttle';

/** Mails a code to `email`. The account keeps its address until `confirmEmailChange`. */
export async function requestEmailChange(
  context: AppContext,
  { id: accountId, authSubject }: Account,
  { email, password, locale }: { email: string; password: string; locale: Locale },
): Promise<void> {
  if (email === authSubject) throw authErrors.create('email_unchanged');
  const isPasswordCorrect = await runWithPassword(context, { authSubject, password }, async () => true);
  if (!isPasswordCorrect) throw authErrors.create('wrong_password');
  // Counted for the sender and for the recipient, so that neither can be used to send unlimited mail.
  await countCodeRequest(context, authSubject);
  const ownerCount = await context.db.$count(accounts, eq(accounts.authSubject, email));
  if (ownerCount > 0) throw authErrors.create('email_in_use');
  await countCodeRequest(context, email);

  const isSent = await sendCodeMail(context, {
    accountId,
    purpose: 'change-email',
    newEmail: email,
    email,
    locale,
  });
  if (!isSent) throw authErrors.create('mail_unavailable');
}

async function replaceEmail(tx: Executor, accountId: string, email: string): Promise<void> {
  try {
    await tx
      .update(accounts)
      .set({ email, authSubject: email, verified: true })
      .where(eq(accounts.id, accountId));
  } catch (error) {
    // Someone can sign up with `email` while its code is on the way.
    throw isUniqueViolation(error) ? authErrors.create('email_in_use') : error;
  }
  // The remaining codes were mailed to the previous address, which may belong to someone else.
  await revokeCodes(tx, accountId);
}

export async function confirmEmailChange(
  context: AppContext,
  account: Account,
  { email: newEmail, code }: { email: string; code: string },
): Promise<Account> {
  const previousSubject = account.authSubject;
  await redeemCode(
    context,
    { email: previousSubject, purpose: 'change-email', newEmail, code },
    async (tx) => {
      await replaceEmail(tx, account.id, newEmail);
      await copyCodeAttempts(tx, context.settings, { previousSubject, newSubject: newEmail });
    },
  );
  return getAccount(context.db, account.id);
}
