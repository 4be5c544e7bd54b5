import { type Account, authApi } from '@sonbit/contract/auth';
import type { Session } from '@/lib/session/session';

/** Returns the session's account, and rejects unless `email` is its verified address. */
export async function fetchVerifiedAccount({ api }: Session, email: string | null): Promise<Account> {
  const account = await api.call(authApi.getAccount, {});
  if (!account.verified || account.email !== email)
    throw new Error('`email` is not the verified address of the account');
  return account;
}
