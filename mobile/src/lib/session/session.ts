import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/client';
import type { AccountStorage } from '../storage/account-storage';

/** Everything that belongs to one sign-in. Nothing here is shared between accounts. */
export interface Session {
  accountId: string;
  api: ApiClient;
  queryClient: QueryClient;
  storage: AccountStorage;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

/** Returns a getter for one lazily created service per session. */
export function defineSessionService<Service>(
  createService: (session: Session) => Service,
): (session: Session) => Service {
  const servicesBySession = new WeakMap<Session, Service>();
  return (session) => {
    const service = servicesBySession.get(session) ?? createService(session);
    servicesBySession.set(session, service);
    return service;
  };
}
