import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStore } from '@/lib/device';

export const nativeSecretStore: SecretStore = {
  readSecret: getItemAsync,
  // By default, an iOS backup would carry the token to another phone.
  writeSecret: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeSecret: deleteItemAsync,
};
