import type { Device } from '@/lib/device';
import { showToast } from '@/lib/toast';
import { browserFileStore } from './browser-file-store';
import { browserNotifications } from './browser-notifications';
import { browserPdfjsUrls } from './browser-pdfjs-files';
import { browserPrinter } from './browser-printer';

const SECRET_KEY_PREFIX = 'secret/';

export const browserDevice: Device = {
  secretStore: {
    readSecret: async (key) => localStorage.getItem(SECRET_KEY_PREFIX + key),
    writeSecret: async (key, value) => localStorage.setItem(SECRET_KEY_PREFIX + key, value),
    removeSecret: async (key) => localStorage.removeItem(SECRET_KEY_PREFIX + key),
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
