import type { Device } from '@/lib/device';
import { showToast } from '@/lib/toast';
import { browserFileStore } from './browser-file-store';
import { browserNotifications } from './browser-notifications';
import { browserPdfjsUrls } from './browser-pdfjs-files';
import { browserPrinter } from './browser-printer';

/** Throws for a key that expo-secure-store refuses. */
function toStorageKey(key: string): string {
  if (!/^[\w.-]+$/.test(key))
    throw new Error(`Secret key "${key}" must consist of letters, digits, ".", "-" and "_"`);
  return `secret/${key}`;
}

export const browserDevice: Device = {
  secretStore: {
    readSecret: async (key) => localStorage.getItem(toStorageKey(key)),
    writeSecret: async (key, value) => localStorage.setItem(toStorageKey(key), value),
    removeSecret: async (key) => localStorage.removeItem(toStorageKey(key)),
  },
  fileStore: browserFileStore,
  notifications: browserNotifications,
  printer: browserPrinter,
  pdfjsUrls: browserPdfjsUrls,
  // A browser cannot change the screen's brightness, so the state is only recorded on the root element.
  brightness: {
    maximizeBrightness: async () => document.documentElement.setAttribute('data-brightness', 'maximum'),
    restoreBrightness: async () => document.documentElement.removeAttribute('data-brightness'),
  },
  openSettings: async () => showToast('Browser preview: use the site settings in the address bar', 'primary'),
};
