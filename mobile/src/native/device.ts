import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Linking } from 'react-native';
import type { Device } from '@/lib/device';
import { nativeBrightness } from './brightness';
import { nativeFileStore } from './file-store';
import { nativeNotifications } from './notifications';

export const nativeDevice: Device = {
  secretStore: { readSecret: getItemAsync, writeSecret: setItemAsync, removeSecret: deleteItemAsync },
  fileStore: nativeFileStore,
  notifications: nativeNotifications,
  brightness: nativeBrightness,
  openSettings: () => Linking.openSettings(),
};
