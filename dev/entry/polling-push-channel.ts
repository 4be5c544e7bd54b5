import { type Alert, alertsApi } from '@sonbit/contract/alerts';
import { AppState } from 'react-native';
import { isConnectionFailure } from '@/lib/api/request-error';
import type { PushChannel } from '@/lib/device';
import { logFailure } from '@/lib/log';
import { useSessionStore } from '@/lib/session/session-store';

const POLL_INTERVAL_MS = 15_000;

const handlers = new Set<(alert: Alert) => void>();
let stopPolling: (() => void) | undefined;

export function injectAlert(alert: Alert): void {
  for (const handler of handlers) handler(alert);
}

/** Delivers the unread alerts that appear after the first poll. Returns a function that stops it. */
function startPolling(): () => void {
  const api = useSessionStore.getState().signedIn?.session.api;
  let knownIds: Set<string> | undefined;

  async function pollAlerts(): Promise<void> {
    if (!api || AppState.currentState !== 'active') return;
    try {
      const { items } = await api.call(alertsApi.listAlerts, { query: {} });
      const newAlerts = items.filter(({ id, read }) => !read && knownIds && !knownIds.has(id));
      knownIds = new Set(items.map(({ id }) => id));
      for (const alert of newAlerts.reverse()) injectAlert(alert);
    } catch (error) {
      if (!isConnectionFailure(error)) logFailure('Alert polling')(error);
    }
  }

  void pollAlerts();
  const timer = setInterval(pollAlerts, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', pollAlerts);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Stands in for a push service by polling `GET /alerts` while the app is in the foreground. */
export const pollingPushChannel: PushChannel = {
  async register() {
    stopPolling = startPolling();
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  async unregister() {
    stopPolling?.();
  },
};
