import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { isServerReachable, setApiUrl } from '@/lib/api/app-client';
import { trackAppFocus, trackConnectivity } from '@/lib/connectivity';
import { type Device, setDevice } from '@/lib/device';

function App(): ReactNode {
  return <ExpoRoot context={require.context('./app')} />;
}

/** Runs the app on `device`, against the API at `apiUrl`. */
export function start(device: Device, apiUrl: string | undefined): void {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  setDevice(device);
  setApiUrl(apiUrl);
  trackConnectivity(isServerReachable);
  trackAppFocus();
  void preventAutoHideAsync();
  registerRootComponent(App);
}
