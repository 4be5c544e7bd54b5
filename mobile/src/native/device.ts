import { Linking } from 'react-native';
import type { Device } from '@/lib/device';
import { nativeBrightness } from './brightness';
import { nativeFileStore } from './file-store';
import { nativeNotifications } from './notifications';
import { nativePrinter } from './printer';
import { nativeSecretStore } from './secret-store';

export const nativeDevice: Device = {
  secretStore: nativeSecretStore,
  fileStore: nativeFileStore,
  notifications: nativeNotifications,
  brightness: nativeBrightness,
  printer: nativePrinter,
  openSettings: () => Linking.openSettings(),
};
