import type { Account, Credentials } from '@sonbit/contract/auth';
import type { Locale } from '@sonbit/contract/locale';
import type { AppContext } from '../../context';
import { markVerified } from './accounts';
import { sendCodeMail } from './code-mail';
import { redeemCode } from './codes';
import { authErrors } from './errors';
import { assertUncommonPassword, hashPassword } from './passwords';
import { createSession } from './sessions';
import { accounts } from './tables';
import { countCodeRequest } from './throttle';

interface SignUpInput {
  email: string;
  password: string;
  displayName: string;
  locale?: Locale;
}

function sendVerificationCode(
  context: AppContext,
  member: Account,
  locale: Locale = member.locale,
): Promise<boolean> {
  return sendCodeMail(context, {
    accountId: member.id,
    purpose: 'verify-email',
    email: member.authSubject,
    locale,
  });
}

export async function createMember(
  { db, clock }: AppContext,
  { password, ...profile }: SignUpInput,
): Promise<Credentials> {
  assertUncommonPassword(password);
  const passwordHash = await hashPassword(password);
  const now = clock.now();
  return db.transaction(async (tx) => {
    const [created] = await tx
      .insert(accounts)
      .values({ ...profile, type: 'member', authSubject: profile.email, passwordHash, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: accounts.id });
    if (!created) throw authErrors.create('email_in_use');
    return createSession(tx, created.id, now);
  });
}

/** Succeeds even when the mail server is down: the member can request the code again. */
export async function signUpMember(
  context: AppContext,
  input: SignUpInput,
): Promise<Credentials & { codeSent: boolean }> {
  const credentials = await createMember(context, input);
  return { ...credentials, codeSent: await sendVerificationCode(context, credentials.account) };
}

export async function resendVerificationCode(
  context: AppContext,
  account: Account,
  requestLocale?: Locale,
): Promise<void> {
  if (account.verified) return;
  await countCodeRequest(context, account.authSubject);
  const isSent = await sendVerificationCode(context, account, requestLocale);
  if (!isSent) throw authErrors.create('mail_unavailable');
}

export async function verifyEmail(context: AppContext, account: Account, code: string): Promise<Account> {
  await redeemCode(context, { email: account.authSubject, purpose: 'verify-email', code }, markVerified);
  return { ...account, verified: true };
}
