import { authApi } from '@sonbit/contract/auth';
import { useQuery } from '@tanstack/react-query';
import { useLocale } from '@/lib/i18n';
import { useSession } from '@/lib/session/session-provider';
import { setSessionAccount, useSessionStore } from '@/lib/session/session-store';

/** Reloads the account and its flags at start, on reconnect and in the foreground, and saves its language. */
export function useAccountRefresh(): void {
  const session = useSession();
  const locale = useLocale();
  useQuery({
    queryKey: [authApi.getAccount.path, locale],
    meta: { isTransient: true },
    async queryFn() {
      const stateBefore = useSessionStore.getState();
      const account = await session.api.call(authApi.getAccount, {});
      // A slow response must not undo a change made since its request, such as a verification.
      if (useSessionStore.getState() === stateBefore) setSessionAccount(session, account);
      if (account.locale !== locale && !account.mustChangePassword)
        await session.api.call(authApi.updateAccount, { body: { locale } });
      return account;
    },
  });
}
