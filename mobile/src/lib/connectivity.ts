import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function trackConnectivity(): void {
  // The reachability check would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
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
