import type { Alert } from '@sonbit/contract/alerts';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { getDevice, type LocalNotification } from '@/lib/device';
import { logFailure } from '@/lib/log';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { useNotificationPermission } from './queries';

/** A work notification carries no detail, because it can appear on the lock screen. */
function toNotification({ id, category, title, body, targetRoute }: Alert): LocalNotification {
  const content =
    category === 'work' ? { title: 'Sonbit', body: t('alerts.workNotification') } : { title, body };
  return { ...content, target: { alertId: id, targetRoute } };
}

/** Turns alerts from the device's `PushChannel`, if it has one, into system notifications. */
export function usePushChannel(): void {
  const { queryClient } = useSession();
  const { mutedCategories } = useAccount();
  const isPermitted = useNotificationPermission().data;

  const handleAlert = useEffectEvent((alert: Alert) => {
    // An alert announces a change on the server, which the visible screen may be showing.
    void queryClient.invalidateQueries({ type: 'active' });
    if (!isPermitted || mutedCategories.includes(alert.category)) return;
    getDevice()
      .notifications.showNotification(toNotification(alert))
      .catch(logFailure('Notification display'));
  });

  useEffect(() => {
    const { pushChannel } = getDevice();
    if (!pushChannel) return;
    const unsubscribe = pushChannel.onReceive((alert) => handleAlert(alert));
    pushChannel.register().catch(logFailure('Push registration'));
    return () => {
      unsubscribe();
      pushChannel.unregister().catch(logFailure('Push unregistration'));
    };
  }, []);
}
