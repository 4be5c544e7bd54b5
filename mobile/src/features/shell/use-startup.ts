import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { initializeI18n } from '@/lib/i18n';
import { logFailure } from '@/lib/log';
import { registerOutboxKinds } from '@/lib/outbox/outbox';
import { usePreferences } from '@/lib/preferences';
import { restoreSession } from '@/lib/session/session-store';
import { registerRetainedResponses } from '@/lib/storage/retained-responses';
import { captureInitialLink } from './link-navigation';
import { OUTBOX_KINDS } from './outbox-kinds';
import { RETAINED_RESPONSES } from './retained-responses';

async function loadStoredState(): Promise<void> {
  // Getters, so that inline requires load these features only for a session, and not before Sign in shows.
  registerOutboxKinds(() => OUTBOX_KINDS);
  registerRetainedResponses(() => RETAINED_RESPONSES);
  await usePreferences.persist.rehydrate();
  await Promise.all([initializeI18n(), restoreSession().catch(logFailure('Session restore'))]);
  await captureInitialLink();
}

/** Loads everything from the device, with no request. Returns whether the first screen can render. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void loadStoredState()
      .catch(logFailure('Start-up'))
      .then(() => setIsReady(true));
  }, []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady;
}
