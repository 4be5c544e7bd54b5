import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { FailedState, NotFoundState } from '@/components/query-state';
import { Screen } from '@/components/screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <FailedState error={error} onRetry={retry} />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <NotFoundState />
    </Screen>
  );
}
