import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { useIsOnline } from '@/lib/connectivity';
import { getErrorMessage } from '@/lib/error-message';
import { StorageFullError } from '@/lib/storage/account-storage';
import { NoSpaceError } from '../file-download';
import { useSaveStatus } from './use-saved-items';

/** Says why the item's download stopped. Offline has its own banner. */
export function SaveErrorBanner({ route, onRetry }: { route: string; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const error = useSaveStatus(route)?.error;
  const isOnline = useIsOnline();
  if (!error || !isOnline) return null;
  const isDeviceFull = error instanceof NoSpaceError || error instanceof StorageFullError;
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      message={isDeviceFull ? getErrorMessage(error) : t('offline.failed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
