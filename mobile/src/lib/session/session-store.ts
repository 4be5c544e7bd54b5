import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Account, authApi, type Credentials, getLoginName } from '@sonbit/contract/auth';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { createQueryClient } from '../api/api-provider';
import { createAppClient } from '../api/app-client';
import { invalidateEndpoints } from '../api/query-keys';
import { APP_VERSION } from '../app-version';
import { getDevice } from '../device';
import { adoptAccountLocale } from '../i18n';
import { logFailure } from '../log';
import { migrateStateQueues } from '../outbox/stored-entries';
import { usePreferences } from '../preferences';
import { createAccountStorage, removeSessionData } from '../storage/account-storage';
import { persistQueries } from '../storage/query-persistence';
import type { Session } from './session';

const TOKEN_KEY = 'token';
const ACCOUNT_KEY = 'signed-in-account';

export interface SignedInState {
  session: Session;
  account: Account;
}

interface SessionState {
  signedIn: SignedInState | null;
  /** Whether the last session ended with a 401. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ signedIn: null, hasExpired: false }));

// Serialized, so that one account's cleanup finishes before the next account stores anything.
const enqueueTask = pLimit(1);
const abortControllers = new WeakMap<Session, AbortController>();

async function openSession({ token, account }: Credentials): Promise<void> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const session: Session = {
    accountId: account.id,
    signal,
    api: createAppClient({
      token,
      signal,
      onUnauthorized: () => void endSession(session, 'expired'),
      // The stored account allowed the request, so its flags may be outdated.
      onForbidden: () => void invalidateEndpoints(session.queryClient, [authApi.getAccount]),
    }),
    queryClient: createQueryClient(),
    storage: createAccountStorage(AsyncStorage, account.id, signal),
  };
  abortControllers.set(session, abortController);
  await migrateStateQueues(session.storage).catch(logFailure('Queue migration'));
  await persistQueries(session.queryClient, session.storage, APP_VERSION).catch(
    logFailure('Query cache restore'),
  );
  useSessionStore.setState({ signedIn: { session, account }, hasExpired: false });
}

async function removeDeviceData(): Promise<void> {
  const { secretStore, fileStore, notifications } = getDevice();
  const removals = [
    secretStore.removeSecret(TOKEN_KEY),
    AsyncStorage.removeItem(ACCOUNT_KEY),
    removeSessionData(AsyncStorage),
    fileStore.removeAllFiles(),
    notifications.replaceReminders([]),
    notifications.dismissNotifications(),
  ];
  await Promise.all(removals.map((removal) => removal.catch(logFailure('Session cleanup'))));
}

/** Opens the stored session without a request. With none, finishes any cleanup that was interrupted. */
export function restoreSession(): Promise<void> {
  return enqueueTask(async () => {
    const [token, accountJson] = await Promise.all([
      getDevice().secretStore.readSecret(TOKEN_KEY),
      AsyncStorage.getItem(ACCOUNT_KEY),
    ]);
    if (token && accountJson) await openSession({ token, account: JSON.parse(accountJson) });
    else await removeDeviceData();
  });
}

export function beginSession(credentials: Credentials): Promise<void> {
  return enqueueTask(async () => {
    // The keyboard's submit key can send a sign-in form twice.
    if (useSessionStore.getState().signedIn) return;
    await getDevice().secretStore.writeSecret(TOKEN_KEY, credentials.token);
    // A store filled by queued notes must not block the sign-in that would send them.
    await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(credentials.account)).catch(
      logFailure('Account write'),
    );
    adoptAccountLocale(credentials.account);
    await openSession(credentials);
  });
}

function prepareNextSignIn(account: Account): void {
  const login = getLoginName(account);
  const organizationCode = 'organizationCode' in login ? login.organizationCode : null;
  usePreferences.setState({ organizationCode, isLocaleUnsaved: false });
}

/** An expired session keeps its outbox and drafts. A sign-out removes them, even if it met a 401. */
export async function endSession(session: Session, cause: 'signed-out' | 'expired'): Promise<void> {
  if (session.signal.aborted && cause === 'expired') return;
  const { signedIn } = useSessionStore.getState();
  if (signedIn) prepareNextSignIn(signedIn.account);
  abortControllers.get(session)?.abort();
  useSessionStore.setState({ signedIn: null, hasExpired: cause === 'expired' });
  await enqueueTask(async () => {
    await removeDeviceData();
    if (cause === 'signed-out') await session.storage.unsent.clear();
    session.queryClient.clear();
  });
}

export function setSessionAccount(session: Session, account: Account): void {
  const accountJson = JSON.stringify(account);
  if (session.signal.aborted || accountJson === JSON.stringify(useSessionStore.getState().signedIn?.account))
    return;
  useSessionStore.setState({ signedIn: { session, account } });
  AsyncStorage.setItem(ACCOUNT_KEY, accountJson).catch(logFailure('Account write'));
}
