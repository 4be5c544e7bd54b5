import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { usePermissionPrompt } from '@/components/use-permission-prompt';
import { getDevice } from '@/lib/device';
import { useCanUseFeature } from '@/lib/session/session-provider';
import { useNotificationPermission } from './queries';

/** Offers the notification permission while it is not granted. */
export function NotificationPermissionBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const permissionQuery = useNotificationPermission();
  const rationaleMessage = t(
    useCanUseFeature('training') ? 'alerts.permission.message' : 'alerts.permission.staffMessage',
  );
  const prompt = usePermissionPrompt({
    permission: getDevice().notifications.permission,
    rationale: { icon: Bell, title: t('alerts.permission.title'), message: rationaleMessage },
    denied: {
      icon: BellOff,
      title: t('alerts.permission.deniedTitle'),
      message: t('alerts.permission.deniedMessage'),
    },
    onGranted: permissionQuery.refetch,
  });
  if (permissionQuery.data !== false) return null;
  return (
    <>
      <Banner
        icon={BellOff}
        message={message}
        action={{ label: t('alerts.permission.turnOn'), onPress: prompt.ensurePermission }}
      />
      {prompt.sheet}
    </>
  );
}
