import { canUseFeature, type Feature } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { createContext, type ReactNode, use } from 'react';
import { ApiProvider } from '../api/api-provider';
import type { Session } from './session';
import { type SignedInState, useSessionStore } from './session-store';

const SessionContext = createContext<SignedInState | null>(null);

/** Unmounts its children when the session ends, so they never see a missing account. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const signedIn = useSessionStore((state) => state.signedIn);
  if (!signedIn) return null;
  return (
    <SessionContext value={signedIn}>
      <ApiProvider api={signedIn.session.api} queryClient={signedIn.session.queryClient}>
        {children}
      </ApiProvider>
    </SessionContext>
  );
}

function useSignedInState(): SignedInState {
  const signedIn = use(SessionContext);
  if (!signedIn) throw new Error('This hook requires a SessionProvider ancestor');
  return signedIn;
}

export function useSession(): Session {
  return useSignedInState().session;
}

export function useAccount(): Account {
  return useSignedInState().account;
}

export function useCanUseFeature(feature: Feature): boolean {
  return canUseFeature(useAccount(), feature);
}
