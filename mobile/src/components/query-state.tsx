import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRejection, isPermanentFailure } from '@/lib/api/request-error';
import { checkConnection, useIsOnline } from '@/lib/connectivity';
import { getErrorMessage } from '@/lib/error-message';
import { navigateHome } from '@/lib/navigation';
import { ErrorBanner } from './banner';
import { EmptyState } from './empty-state';
import { Skeleton, type SkeletonShape } from './skeleton';

/** The part of a query result that decides which state a screen is in. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Cached data is withheld once the server has refused it. */
export function getVisibleData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  return isPermanentFailure(error) ? undefined : data;
}

export function GatedState({ needsVerification }: { needsVerification?: boolean }): ReactNode {
  const { t } = useTranslation();
  const action = needsVerification
    ? { label: t('auth.verify.title'), onPress: () => router.navigate('/verify-email') }
    : { label: t('common.goHome'), onPress: navigateHome };
  return (
    <EmptyState
      icon={Lock}
      tone="muted"
      title={t('common.notAvailable')}
      message={needsVerification ? t('auth.verify.unlockHint') : undefined}
      action={action}
    />
  );
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title={t('common.notFound')}
      message={t('common.notFoundHint')}
      action={{ label: t('common.goHome'), onPress: navigateHome }}
    />
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  skeleton: SkeletonShape[];
}

/** The gated, missing, offline, failed or loading state of a query that has no data to show. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rejection = getRejection(query.error);
  if (rejection?.status === 403)
    return <GatedState needsVerification={rejection.code === 'verification_required'} />;
  if (rejection?.status === 404) return <NotFoundState />;
  if (!isOnline)
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.notSavedOffline')}
        message={t('common.notSavedOfflineHint')}
        action={{ label: t('common.retry'), onPress: checkConnection }}
      />
    );
  if (query.error) return <FailedState error={query.error} onRetry={query.refetch} />;
  return <Skeleton shapes={skeleton} />;
}

/** Shown over cached content when its refresh failed. Offline has its own banner. */
export function RefreshErrorBanner({ query }: { query: QueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    useIsOnline() && (
      <ErrorBanner error={query.error} action={{ label: t('common.retry'), onPress: query.refetch }} />
    )
  );
}

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <RefreshErrorBanner query={query} />
      {children(data)}
    </>
  );
}
