import i18next from 'i18next';
import { isDeviceOnline } from '@/lib/connectivity';
import { logFailure } from '@/lib/log';
import { useSessionStore } from '@/lib/session/session-store';
import { getScheduledReminders } from './browser-notifications';
import { preloadPdfjsFiles } from './browser-pdfjs-files';
import { injectAlert } from './polling-push-channel';

const PRELOAD_DELAY_MS = 2000;
// Tests set this key, so that only those that go offline spend time loading every chunk.
const MANUAL_PRELOAD_KEY = 'preview/manual-preload';

/** A phone holds all of its code. A browser must fetch the lazy chunks before it goes offline. */
async function preloadLazyModules(): Promise<void> {
  const lazyModules = require.context('../../mobile/src', true, /\.lazy\.tsx?$/, 'lazy');
  await Promise.all([preloadPdfjsFiles(), ...lazyModules.keys().map((key) => lazyModules(key))]);
}

export function setUpBrowserPreview(): void {
  i18next.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));

  const unsubscribe = useSessionStore.subscribe(({ signedIn }) => {
    if (!signedIn || localStorage.getItem(MANUAL_PRELOAD_KEY)) return;
    unsubscribe();
    setTimeout(() => preloadLazyModules().catch(logFailure('Chunk preload')), PRELOAD_DELAY_MS);
  });

  // For tests and the browser console.
  Object.assign(globalThis, {
    sonbitPreview: { injectAlert, getScheduledReminders, preloadLazyModules, isDeviceOnline },
  });
}
