import { authApi } from '@sonbit/contract/auth';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/lib/session/session-provider';
import { setSessionAccount, useSessionStore } from '@/lib/session/session-store';

/** Reloads the account and its flags at start, on reconnect, in the foreground and after a 403. */
export function useAccountRefresh(): void {
  const session = useSession();
  useQuery({
    queryKey: [authApi.getAccount.path],
    meta: { isTransient: true },
    async queryFn() {
      const stateBefore = useSessionStore.getState();
      const account = await session.api.call(authApi.getAccount, {});
      // A slow response must not undo a change made since its request, such as a verification.
      if (useSessionStore.getState() === stateBefore) setSessionAccount(session, account);
      return account;
    },
  });
}
