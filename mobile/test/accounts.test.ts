import AsyncStorage from '@react-native-async-storage/async-storage';
import { FEATURE_FLAGS } from '@sonbit/contract/access';
import { focusManager } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { useIsUpdateRequired } from '@/lib/app-version';
import { setPendingLink, usePendingLink } from '@/lib/pending-link';
import { useToastStore } from '@/lib/toast';
import devices from '../../test/upgrade/fixture/devices.json';
import { ids } from '../../test/upgrade/fixture/manifest.json';
import { version } from '../package.json';
import { flushUpdates, ID, launchApp, MEMBER, STAFF } from './launch-app';
import type { NativeRequest } from './network';

// A build embeds the app config, which jest-expo leaves empty.
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  const expoConfig = require('../create-app-config').createAppConfig('.');
  return { ...constants, __esModule: true, default: { ...constants.default, expoConfig } };
});

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), getLocales: jest.fn() }));

type Handler = (request: NativeRequest) => void;

const PASSWORD = 'quiet harbor lantern';
const UNVERIFIED_MEMBER = { ...MEMBER, verified: false };
const RETURNING_DEVICE = { preferences: { state: { hasAcceptedDisclaimer: true }, version: 0 } };

const respondWith =
  (body: unknown): Handler =>
  (request) =>
    request.respond(200, body);
const respondEmpty: Handler = (request) => request.respond(204, '');
const rejectWith =
  (status: number, code: string): Handler =>
  (request) =>
    request.respond(status, { code, reason: `Reason: ${code}` });
const dropResponse: Handler = (request) => request.fail({ isTimeout: false });

/** By `METHOD /path`. A request with no handler stays pending. */
let handlers: Record<string, Handler>;
let requestsByRoute: Record<string, NativeRequest[]>;

function handleRequest(request: NativeRequest) {
  const route = `${request.method} ${new URL(request.url).pathname}`;
  requestsByRoute[route] = [...(requestsByRoute[route] ?? []), request];
  handlers[route]?.(request);
}

function listBodies(route: string) {
  return (requestsByRoute[route] ?? []).map(({ body }) => JSON.parse(body));
}

function startApp(options = {}) {
  return launchApp({
    storedValues: RETURNING_DEVICE,
    responses: { '/me': undefined },
    handleRequest,
    ...options,
  });
}

async function readStoredValues() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Object.fromEntries(pairs.map(([key, json]) => [key, JSON.parse(json)]));
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

async function submitForm(valuesByLabel: Record<string, string>, buttonName: string) {
  for (const [label, value] of Object.entries(valuesByLabel))
    fireEvent.changeText(screen.getByLabelText(label), value);
  await pressControl(buttonName);
}

async function returnToForeground() {
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await flushUpdates();
}

beforeEach(() => {
  handlers = { 'POST /auth/logout': respondEmpty };
  requestsByRoute = {};
  useIsUpdateRequired.setState(false);
  usePendingLink.setState(usePendingLink.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en-US' }]);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

describe('with the storage of version 1.0.0', () => {
  const launchOptions = {
    account: devices.member.storage['signed-in-account'],
    storedValues: devices.member.storage,
  };
  const queuedRoutes = [
    `PUT /attempts/${ids.attempts.open}/answers`,
    `PUT /materials/${ids.materials.document}/progress`,
    `POST /notices/${ids.notices.unread}/read`,
    'POST /study-sessions',
    `PUT /notes/${ids.notes.queuedEdit}`,
    `PUT /notes/${ids.notes.queuedCreation}`,
    `DELETE /notes/${ids.notes.queuedDeletion}`,
  ];

  beforeEach(async () => {
    for (const route of [...queuedRoutes, 'GET /me', 'GET /notes/changes'])
      handlers[route] = rejectWith(426, 'update_required');
    jest.spyOn(console, 'warn').mockImplementation();
    await startApp(launchOptions);
  });

  test('the app sends its version', () => {
    expect(requestsByRoute['GET /me'][0].headers).toMatchObject({ 'app-version': version });
  });

  test('a rejected version leads to the store', async () => {
    expect(screen.getByText('Update Sonbit')).toBeVisible();

    await pressControl('Open the store');

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining(Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' })),
    );
  });

  test('a rejected version keeps every queued write', async () => {
    requestsByRoute = {};

    await pressControl('Retry');

    expect(Object.keys(requestsByRoute)).toEqual(expect.arrayContaining(queuedRoutes));
  });

  test('Retry returns to the app once the server accepts the version', async () => {
    handlers = {};

    await pressControl('Retry');

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeVisible();
  });
});

describe('Sign-in', () => {
  test('shows the reason for a wrong password on the filled form, and no expired session', async () => {
    handlers['POST /auth/member/login'] = rejectWith(400, 'wrong_email_or_password');
    await startApp();

    await submitForm({ 'E-mail': MEMBER.email, Password: 'not the password' }, 'Sign in');

    expect(screen.getByText('Reason: wrong_email_or_password')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(MEMBER.email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the password');
    expect(screen.queryByText(/You were signed out/)).toBeNull();
  });

  test('keeps its input while the other account type is selected', async () => {
    await startApp();
    fireEvent.changeText(screen.getByLabelText('E-mail'), MEMBER.email);

    await pressControl('Staff', 'radio');
    await pressControl('Member', 'radio');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(MEMBER.email);
  });

  test('starts in the device language and offers the others', async () => {
    jest.mocked(getLocales).mockReturnValue([{ languageTag: 'zh-TW' }]);
    await startApp();
    expect(screen.getByRole('button', { name: '登入' })).toBeVisible();

    await pressControl('繁體中文');
    await pressControl('日本語', 'radio');

    expect(screen.getByRole('button', { name: 'ログイン' })).toBeVisible();
  });

  test('translates its validation errors after a language change', async () => {
    await startApp();
    await submitForm({ 'E-mail': MEMBER.email }, 'Sign in');
    expect(screen.getByText('This is required')).toBeVisible();

    await pressControl('English');
    await pressControl('한국어', 'radio');

    expect(screen.getByText(/^필수/)).toBeVisible();
  });

  test('returns to the screen that was open at a 401, without its unsaved input', async () => {
    handlers['GET /me'] = respondWith(MEMBER);
    handlers['POST /auth/member/login'] = respondWith({ token: 'new-token', account: MEMBER });
    await startApp({ account: MEMBER, initialUrl: '/change-password' });
    fireEvent.changeText(screen.getByLabelText('Current password'), 'unsaved input');
    handlers['GET /me'] = rejectWith(401, 'unauthenticated');
    await returnToForeground();
    expect(screen.getByText('You were signed out. Sign in again to continue.')).toBeVisible();
    handlers['GET /me'] = respondWith(MEMBER);

    await submitForm({ 'E-mail': MEMBER.email, Password: PASSWORD }, 'Sign in');

    expect(screen.getByLabelText('Current password')).toHaveDisplayValue('');
  });
});

describe('sign-up', () => {
  const credentials = { token: 'new-token', account: UNVERIFIED_MEMBER };
  const signUp = () => submitForm({ Name: 'Mina', 'E-mail': MEMBER.email, Password: PASSWORD }, 'Sign up');

  beforeEach(async () => {
    await startApp();
    await pressControl('Create an account');
  });

  test('says that no code was sent while the mail server is down', async () => {
    handlers['POST /auth/member/signup'] = respondWith({ ...credentials, codeSent: false });

    await signUp();

    expect(screen.getByText('We could not send your code')).toBeVisible();
    expect(screen.queryByText(/code we sent/)).toBeNull();
  });

  test('keeps a pending link under the verification screen', async () => {
    handlers['POST /auth/member/signup'] = respondWith({ ...credentials, codeSent: true });
    act(() => setPendingLink({ targetRoute: '/review' }));

    await signUp();
    expect(screen.getByText(/code we sent/)).toBeVisible();
    await pressControl('Close');

    expect(screen).toHavePathname('/review');
  });

  test('succeeds on Retry after a lost response', async () => {
    handlers['POST /auth/member/signup'] = dropResponse;
    await signUp();
    handlers['POST /auth/member/signup'] = rejectWith(409, 'email_in_use');
    handlers['POST /auth/member/login'] = respondWith(credentials);

    await pressControl('Retry');

    expect(screen).toHavePathname('/verify-email');
  });

  test("reports another person's address on Retry after a lost response", async () => {
    handlers['POST /auth/member/signup'] = dropResponse;
    await signUp();
    handlers['POST /auth/member/signup'] = rejectWith(409, 'email_in_use');
    handlers['POST /auth/member/login'] = rejectWith(400, 'wrong_email_or_password');

    await pressControl('Retry');

    expect(screen.getByText('Reason: email_in_use')).toBeVisible();
  });

  test('asks before discarding its input', async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'Mina');

    await pressControl('Close');
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mina');

    await pressControl('Close');
    await pressControl('Discard');
    expect(screen).toHavePathname('/sign-in');
  });

  test("leads to the privacy notice and the operator's policy", async () => {
    process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = 'https://example.com/privacy';

    await pressControl('Your data and privacy');
    await pressControl('Read the privacy policy');

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
  });
});

describe('a password reset', () => {
  const setNewPassword = () =>
    submitForm({ '6-digit code': '１２３４５６', 'New password': PASSWORD }, 'Set new password');

  beforeEach(async () => {
    handlers['POST /auth/member/login'] = rejectWith(400, 'wrong_email_or_password');
    handlers['POST /auth/password/forgot'] = respondEmpty;
    handlers['POST /auth/password/reset'] = respondEmpty;
    await startApp();
    await submitForm({ 'E-mail': MEMBER.email, Password: 'old password' }, 'Sign in');
    await pressControl('Forgot password?');
    await pressControl('Send code');
  });

  test('returns to Sign-in without the old password and its error', async () => {
    await setNewPassword();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(MEMBER.email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
    expect(screen.queryByText('Reason: wrong_email_or_password')).toBeNull();
  });

  test('continues at the code after a restart', async () => {
    const storedValues = await readStoredValues();
    screen.unmount();
    await startApp({ storedValues });
    // The form opens after Sign-in has rendered, and its double-tap guard must expire.
    await flushUpdates();

    await setNewPassword();

    expect(listBodies('POST /auth/password/reset')).toEqual([
      { email: MEMBER.email, code: '123456', password: PASSWORD },
    ]);
  });
});

test('a restored session of new staff reaches no tab until the temporary password is replaced', async () => {
  handlers['POST /me/password'] = respondEmpty;
  await startApp({ account: { ...STAFF, mustChangePassword: true } });
  expect(screen.getByText('Choose your own password')).toBeVisible();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);

  await submitForm({ 'Temporary password': 'temporary', 'New password': PASSWORD }, 'Change password');

  expect(listBodies('POST /me/password')).toEqual([{ currentPassword: 'temporary', newPassword: PASSWORD }]);
  expect(screen).toHavePathname('/learn');
});

test('the first password change succeeds on Retry after a lost response', async () => {
  await startApp({ account: { ...STAFF, mustChangePassword: true } });
  handlers['POST /me/password'] = dropResponse;
  await submitForm({ 'Temporary password': 'temporary', 'New password': PASSWORD }, 'Change password');
  handlers['POST /me/password'] = rejectWith(400, 'wrong_password');
  handlers['POST /auth/staff/login'] = respondWith({ token: 'second-token', account: STAFF });

  await pressControl('Retry');

  expect(listBodies('POST /auth/staff/login')).toEqual([
    { organizationCode: 'clinic', staffId: 'n-101', password: PASSWORD },
  ]);
  expect(screen.getByRole('tab', { name: 'Learn' })).toBeVisible();
});

describe('a 401 on deleting the account', () => {
  beforeEach(() => startApp({ account: MEMBER, initialUrl: '/delete-account' }));

  test('confirms a deletion whose response was lost', async () => {
    handlers['DELETE /me'] = dropResponse;
    await submitForm({ Password: PASSWORD }, 'Delete my account');
    handlers['DELETE /me'] = rejectWith(401, 'unauthenticated');

    await pressControl('Retry');

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect(screen.queryByText(/You were signed out/)).toBeNull();
  });

  test('is an expired session on the first attempt', async () => {
    handlers['DELETE /me'] = rejectWith(401, 'unauthenticated');

    await submitForm({ Password: PASSWORD }, 'Delete my account');

    expect(screen.getByText(/You were signed out/)).toBeVisible();
  });
});

describe('on a shared device', () => {
  async function signInAfterKoreanUser(account: object) {
    await startApp({ account: MEMBER, initialUrl: '/me' });
    await pressControl(/Language/);
    await pressControl('한국어', 'radio');
    await pressControl('로그아웃');
    requestsByRoute = {};
    handlers['POST /auth/member/login'] = respondWith({ token: 'new-token', account });
    handlers['GET /me'] = respondWith(account);
    await submitForm({ 이메일: 'yui@example.com', 비밀번호: PASSWORD }, '로그인');
  }

  test('the next account keeps its own language', async () => {
    await signInAfterKoreanUser({ ...MEMBER, locale: 'ja' });

    expect(screen.getByRole('tab', { name: '学習' })).toBeVisible();
    expect(listBodies('PATCH /me')).toEqual([]);
  });

  test("an account that never chose a language gets the device's", async () => {
    await signInAfterKoreanUser({ ...MEMBER, locale: 'ko', hasChosenLocale: false });

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeVisible();
  });

  test('a language chosen on Sign-in is saved to the account that signs in', async () => {
    handlers['POST /auth/member/login'] = respondWith({ token: 'new-token', account: MEMBER });
    await startApp();
    await pressControl('English');
    await pressControl('한국어', 'radio');

    await submitForm({ 이메일: MEMBER.email, 비밀번호: PASSWORD }, '로그인');

    expect(listBodies('PATCH /me')).toEqual([{ locale: 'ko' }]);
  });

  test('signed-out staff see the Staff form with their organization code, and no staff ID', async () => {
    await startApp({ account: STAFF, initialUrl: '/me' });

    await pressControl('Sign out');

    expect(screen.getByLabelText('Organization code')).toHaveDisplayValue('clinic');
    expect(screen.getByLabelText('Staff ID')).toHaveDisplayValue('');
  });
});

test('notification switches send only their own category, and hold when responses arrive out of order', async () => {
  await startApp({ account: MEMBER, initialUrl: '/me' });
  await pressControl('Learning', 'switch');
  await pressControl('Training', 'switch');

  const [firstRequest, secondRequest] = requestsByRoute['PATCH /me'];
  secondRequest.respond(200, { ...MEMBER, mutedCategories: ['learning', 'training'] });
  firstRequest.respond(200, { ...MEMBER, mutedCategories: ['learning'] });
  await flushUpdates();

  expect(listBodies('PATCH /me')).toEqual([
    { notifications: { learning: false } },
    { notifications: { training: false } },
  ]);
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

test('a 403 refreshes the flags, and leaves the locked tab for an allowed one', async () => {
  handlers['GET /me'] = respondWith(STAFF);
  await startApp({ account: STAFF });
  handlers['GET /me'] = respondWith({ ...STAFF, featureFlags: { documents: true } });

  rejectWith(403, 'feature_flag')(requestsByRoute['GET /learn'][0]);
  await flushUpdates();

  expect(screen).toHavePathname('/work');
  expect(screen.queryByRole('tab', { name: 'Learn' })).toBeNull();
});

test('a link to an attempt that the server hides from the account leads home', async () => {
  handlers[`GET /attempts/${ID}`] = rejectWith(404, 'not_found');
  await startApp({ account: MEMBER, initialUrl: `/attempts/${ID}` });
  expect(await screen.findByText('This page was not found')).toBeVisible();

  await pressControl('Go to home');

  expect(screen).toHavePathname('/learn');
});

describe('feature flags', () => {
  const NOT_AVAILABLE = 'Not available for your account';
  /** The control that leads to each flag's feature, by the tab that shows it. */
  const CONTROLS_BY_TAB = {
    Work: [
      { flag: 'learning', role: 'tab', name: 'Learn' },
      { flag: 'leave', role: 'heading', name: 'Leave' },
      { flag: 'documents', role: 'heading', name: 'My documents' },
      { flag: 'idCard', role: 'button', name: /Show my staff ID card/ },
    ],
    Records: [
      { flag: 'records', role: 'radio', name: 'Praise/Violations' },
      { flag: 'missions', role: 'radio', name: 'Missions' },
      { flag: 'feedback', role: 'radio', name: 'Customer feedback' },
      { flag: 'reports', role: 'radio', name: 'Reports' },
    ],
  };

  async function openAsStaff(initialUrl: string) {
    handlers['GET /me'] = respondWith(STAFF);
    await startApp({ account: STAFF, initialUrl });
    await flushUpdates();
  }

  async function disableFlag(flag: string) {
    handlers['GET /me'] = respondWith({ ...STAFF, featureFlags: { ...STAFF.featureFlags, [flag]: false } });
    await returnToForeground();
  }

  async function listHiddenFeatures() {
    const hiddenControls = [];
    for (const [tab, controls] of Object.entries(CONTROLS_BY_TAB)) {
      await pressControl(tab, 'tab');
      hiddenControls.push(...controls.filter(({ role, name }) => !screen.queryByRole(role, { name })));
    }
    return hiddenControls.map(({ flag }) => flag);
  }

  test('leave only Alerts and Me when all are off', async () => {
    await startApp({ account: { ...STAFF, featureFlags: {} } });

    expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual(['Alerts', 'Me']);
  });

  test('each hide their own feature and no other', async () => {
    await openAsStaff('/work');

    for (const flag of FEATURE_FLAGS) {
      await disableFlag(flag);
      expect(await listHiddenFeatures()).toEqual([flag]);
    }
  });

  test('replace the open tab with an allowed one when learning is turned off', async () => {
    await openAsStaff('/learn');

    await disableFlag('learning');

    expect(screen.getByText(NOT_AVAILABLE)).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Learn' })).toBeNull();
    expect(screen).toHavePathname('/work');
  });

  test.each([
    ['leave', '/leave-requests/new'],
    ['documents', '/documents'],
    ['idCard', '/staff-card'],
  ])('gate the open screen when %s is turned off', async (flag, path) => {
    await openAsStaff(path);
    expect(screen.queryByText(NOT_AVAILABLE)).toBeNull();

    await disableFlag(flag);

    expect(screen.getByText(NOT_AVAILABLE)).toBeVisible();
  });
});
