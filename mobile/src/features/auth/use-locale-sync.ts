import { authApi } from '@sonbit/contract/auth';
import type { Locale } from '@sonbit/contract/locale';
import { useCallback } from 'react';
import { logFailure } from '@/lib/log';
import { usePreferences } from '@/lib/preferences';
import type { Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { useBackgroundSync } from '@/lib/use-background-sync';

async function saveLocale({ api }: Session, locale: Locale): Promise<void> {
  await api.call(authApi.updateAccount, { body: { locale } });
  // Another language may have been chosen during the request.
  if (usePreferences.getState().locale === locale) usePreferences.setState({ isLocaleUnsaved: false });
}

/** Saves a language to the account only when its owner chose it, now or on reconnect. */
export function useLocaleSync(): void {
  const session = useSession();
  const unsavedLocale = usePreferences((state) => (state.isLocaleUnsaved ? state.locale : null));
  const syncLocale = useCallback(() => {
    if (unsavedLocale) saveLocale(session, unsavedLocale).catch(logFailure('Language update'));
  }, [session, unsavedLocale]);
  useBackgroundSync(syncLocale);
}
