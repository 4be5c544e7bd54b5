import { readdirSync } from 'node:fs';
import { getLastNotificationResponse } from 'expo-notifications';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { useEffect, useEffectEvent } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { Skeleton } from '@/components/skeleton';
import PdfDocument from '@/features/files/pdf/webview/pdf-document';
import { CrashScreen } from '@/features/shell/fallback-screens';
import { flushUpdates, ID, launchApp, MEMBER, ROUTES_DIRECTORY, STAFF } from './launch-app';
import { type SampleServer, startSampleServer } from './sample-server';

// One file, because each test file loads the whole app again.

// The bundle tests run the WebView's page.
jest.mock('@/features/files/pdf/webview/pdf-document', () => ({ __esModule: true, default: jest.fn() }));

function LoadedDocument({ pageIndex = 0, onPageChange, onPageRender }) {
  const reportFirstPage = useEffectEvent(() => {
    onPageChange?.({ pageIndex, pageCount: 3, jumped: true });
    onPageRender?.(pageIndex);
  });
  useEffect(() => reportFirstPage(), []);
  return null;
}

jest.mocked(PdfDocument).mockImplementation(LoadedDocument);

const getTabLabels = () => screen.queryAllByRole('tab').map(({ props }) => props.accessibilityLabel);

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

function listSignedInPaths() {
  return readdirSync(`${ROUTES_DIRECTORY}/(app)`, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.tsx/g, '').replace(/\[\w+\]/g, ID)}`);
}

function findScreenProblem() {
  const crashScreen = screen.UNSAFE_queryByType(CrashScreen);
  if (crashScreen) return crashScreen.props.error;
  if (screen.UNSAFE_queryAllByType(Skeleton).length > 0) return 'still loading';
  return screen.queryAllByText('Retry').length > 0 ? 'a request failed' : undefined;
}

const consoleError = jest.spyOn(console, 'error');
afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('the first launch shows the health disclaimer, then sign-in', async () => {
  await launchApp();
  expect(await screen.findByText(/does not replace diagnosis/)).toBeVisible();

  await pressButton('I understand');

  expect(screen).toHavePathname('/sign-in');
});

test('signing in stores the token in the secure store and opens Learn', async () => {
  await launchApp({ responses: { '/auth/member/login': { token: 'new-token', account: MEMBER } } });
  await pressButton('I understand');

  fireEvent.changeText(screen.getByLabelText('E-mail'), MEMBER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse battery');
  await pressButton('Sign in');

  expect(await getItemAsync('token')).toBe('new-token');
  expect(screen).toHavePathname('/learn');
});

test('a member has the member tabs', async () => {
  await launchApp({ account: MEMBER });

  expect(getTabLabels()).toEqual(['Learn', 'Training', 'Career', 'Alerts', 'Me']);
});

test('a staff account has the staff tabs', async () => {
  await launchApp({ account: STAFF });

  expect(getTabLabels()).toEqual(['Learn', 'Work', 'Records', 'Alerts', 'Me']);
});

test('an operator has the notice and no tabs', async () => {
  await launchApp({ account: { ...MEMBER, type: 'operator' } });

  expect(screen.getByText('This is an operator account')).toBeVisible();
  expect(getTabLabels()).toEqual([]);
});

test.each([MEMBER, STAFF])(
  'every route renders for a $type account while its data loads',
  async (account) => {
    await launchApp({ account });

    for (const path of listSignedInPaths()) {
      act(() => router.replace(path));
      await flushUpdates();
      expect({ path, error: screen.UNSAFE_queryByType(CrashScreen)?.props.error }).toEqual({ path });
    }
  },
);

describe('with the samples on a real server', () => {
  let server: SampleServer;
  beforeAll(async () => {
    server = await startSampleServer();
  });
  afterAll(() => server.stop());

  test.each(['member', 'newMember', 'staff'])('every screen of %s renders its loaded data', async (login) => {
    await server.launchApp(login);

    const problems = [];
    for (const path of server.listPaths(login)) {
      act(() => router.replace(path));
      await server.answerRequests();
      const problem = findScreenProblem();
      if (problem) problems.push(`${path}: ${problem}`);
    }

    expect(problems).toEqual([]);
  });
});

test('a notification tap that launches the app opens its target', async () => {
  const content = { data: { targetRoute: '/review' } };
  jest.mocked(getLastNotificationResponse).mockReturnValueOnce({ notification: { request: { content } } });

  await launchApp({ account: MEMBER });

  expect(screen).toHavePathname('/review');
});

describe('a sheet', () => {
  beforeEach(async () => {
    await launchApp({ account: MEMBER, initialUrl: '/me' });
    await pressButton(/Language/);
    expect(screen.getByText('한국어')).toBeVisible();
  });

  test('closes with its close button', async () => {
    await pressButton('Close');

    expect(screen.queryByText('한국어')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('closes with the back button, and its screen stays open', async () => {
      await pressHardwareBack();

      expect(screen.queryByText('한국어')).toBeNull();
      expect(screen).toHavePathname('/me');
    });
  }

  test('hides the screen behind it from screen readers while it is open', async () => {
    expect(getTabLabels()).toEqual([]);

    await pressButton('Close');

    expect(getTabLabels()).toContain('Me');
  });
});
