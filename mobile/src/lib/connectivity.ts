import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 5000;

/** Resolves to whether the API answers. */
type ServerProbe = (signal: AbortSignal) => Promise<boolean>;

let probeServer: ServerProbe | undefined;
let runningProbe: AbortController | undefined;

/** Sets the online state from a probe of the server, unless one is already running. */
export async function checkConnection(): Promise<void> {
  if (!probeServer || runningProbe) return;
  runningProbe = new AbortController();
  const { signal } = runningProbe;
  const isReachable = await probeServer(signal);
  if (signal.aborted) return;
  runningProbe = undefined;
  onlineManager.setOnline(isReachable);
}

function cancelProbe(): void {
  runningProbe?.abort();
  runningProbe = undefined;
}

function checkConnectionIfOffline(): void {
  if (focusManager.isFocused() && !onlineManager.isOnline()) void checkConnection();
}

/** NetInfo's state can be stale, and a connection can have no server behind it, so `serverProbe` corrects it. */
export function trackConnectivity(serverProbe: ServerProbe): void {
  probeServer = serverProbe;
  // The reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // A probe that spans a network change or a suspension of the app says nothing about the new state.
  NetInfo.addEventListener(({ isConnected }) => {
    cancelProbe();
    onlineManager.setOnline(isConnected !== false);
  });
  focusManager.subscribe(() => {
    cancelProbe();
    checkConnectionIfOffline();
  });
  setInterval(checkConnectionIfOffline, PROBE_INTERVAL_MS);
}

export function trackAppFocus(): void {
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

export function isDeviceOnline(): boolean {
  return onlineManager.isOnline();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isDeviceOnline);
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
