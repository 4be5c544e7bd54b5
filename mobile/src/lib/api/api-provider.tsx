import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use } from 'react';
import type { ApiClient } from './client';
import { RequestError } from './request-error';

const ApiContext = createContext<ApiClient | null>(null);

export function createQueryClient(): QueryClient {
  // A timeout shows Retry at once, and a rejection would repeat, so neither is retried.
  const shouldRetry = (failureCount: number, error: Error): boolean =>
    failureCount < 1 && error instanceof RequestError && ['network', 'proxy_error'].includes(error.kind);
  return new QueryClient({
    // An offline mutation must fail at once, not wait for a connection.
    defaultOptions: {
      queries: { retry: shouldRetry, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface ApiProviderProps {
  api: ApiClient;
  queryClient: QueryClient;
  children: ReactNode;
}

export function ApiProvider({ api, queryClient, children }: ApiProviderProps): ReactNode {
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi() requires an ApiProvider ancestor');
  return api;
}
