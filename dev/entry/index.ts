import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { start } from '@/start';
import { pollingPushChannel } from './polling-push-channel';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

// `require` keeps each platform's modules out of the other's bundle: several native ones throw in a browser.
if (Platform.OS === 'web') {
  const { browserDevice } = require('./browser-device') as typeof import('./browser-device');
  const { setUpBrowserPreview } = require('./browser-preview') as typeof import('./browser-preview');
  setUpBrowserPreview();
  // With this key the preview has no push channel, like the released app.
  const pushChannel = localStorage.getItem('preview/no-push') ? undefined : pollingPushChannel;
  start({ ...browserDevice, pushChannel }, apiUrl);
} else {
  const { nativeDevice } = require('@/native/device') as typeof import('@/native/device');
  // On a phone, the API is on the computer that serves this bundle.
  const serverHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  start({ ...nativeDevice, pushChannel: pollingPushChannel }, apiUrl?.replace('localhost', serverHost));
}
