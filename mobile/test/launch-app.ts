import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FEATURE_FLAGS } from '@sonbit/contract/access';
import type { Account } from '@sonbit/contract/auth';
import { act, renderRouter } from 'expo-router/testing-library';
import { setApiUrl } from '@/lib/api/app-client';
import { setDevice } from '@/lib/device';
import { usePreferences } from '@/lib/preferences';
import { beginSession, useSessionStore } from '@/lib/session/session-store';
import { nativeDevice } from '@/native/device';
import { mockNetwork, type NativeRequest } from './network';

const API_URL = 'https://api.example.com';
export const ROUTES_DIRECTORY = join(__dirname, '../src/app');
export const ID = '00000000-0000-4000-8000-000000000001';

export const MEMBER: Account = {
  id: ID,
  authSubject: 'mina@example.com',
  type: 'member',
  displayName: 'Mina',
  email: 'mina@example.com',
  staffId: null,
  orgId: null,
  organizationName: null,
  featureFlags: {},
  locale: 'en',
  hasChosenLocale: true,
  verified: true,
  mustChangePassword: false,
  mutedCategories: [],
  createdAt: '2026-01-05T00:00:00.000Z',
};
export const STAFF: Account = {
  ...MEMBER,
  authSubject: 'clinic/n-101',
  type: 'staff',
  email: null,
  staffId: 'n-101',
  orgId: ID,
  organizationName: 'Test Clinic',
  featureFlags: Object.fromEntries(FEATURE_FLAGS.map((flag) => [flag, true])),
};

interface LaunchOptions {
  /** The account that an earlier launch signed in. */
  account?: Account;
  token?: string;
  initialUrl?: string;
  /** AsyncStorage values by key, as an earlier launch left them. */
  storedValues?: Record<string, unknown>;
  /** Response bodies by path. A request for any other path stays pending. */
  responses?: Record<string, unknown>;
  /** Receives the requests that `responses` does not answer. */
  handleRequest?(request: NativeRequest): void;
}

/** Runs the timers and promises that are due within a second. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Renders the app's routes on a fresh install, with the device that the production entry point passes. */
export async function launchApp({
  account,
  token = 'stored-token',
  initialUrl,
  storedValues = {},
  responses,
  handleRequest,
}: LaunchOptions = {}): Promise<void> {
  const bodiesByPath: Record<string, unknown> = { '/me': account, ...responses };
  mockNetwork((request) => {
    const body = bodiesByPath[new URL(request.url).pathname];
    if (body) request.respond(200, body);
    else handleRequest?.(request);
  });
  setDevice(nativeDevice);
  setApiUrl(API_URL);

  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
  if (account) await beginSession({ token, account });
  for (const [key, value] of Object.entries(storedValues))
    await AsyncStorage.setItem(key, JSON.stringify(value));
  // The app must restore the session from storage.
  useSessionStore.setState(useSessionStore.getInitialState());

  renderRouter(ROUTES_DIRECTORY, { initialUrl });
  await flushUpdates();
}
