import AsyncStorage from '@react-native-async-storage/async-storage';
import { PortalHost } from '@rn-primitives/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AccessibilityInfo } from 'react-native';
import { createQueryClient } from '@/lib/api/api-provider';
import { setDevice } from '@/lib/device';
import { initializeI18n } from '@/lib/i18n';
import { usePendingLink } from '@/lib/pending-link';
import { createAccountStorage } from '@/lib/storage/account-storage';
import { FileField } from './file-field';
import { useInterruptedPickRecovery } from './interrupted-pick';

// A browser always grants the camera and cannot decode HEIC, so the journeys cannot cover these cases.

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-router', () => ({ usePathname: () => '/qualifications/new' }));
jest.mock('@/lib/session/session-provider', () => ({ useSession: () => mockSession }));
jest.useFakeTimers();

const mockSession = { storage: createAccountStorage(AsyncStorage, 'account', new AbortController().signal) };
const PHOTO = { uri: 'file:///photo.heic', fileName: 'photo.heic', mimeType: 'image/heic' };
const PDF = { uri: 'file:///licence.pdf', name: 'licence.pdf', mimeType: 'application/pdf' };

const onChange = jest.fn();
const openSettings = jest.fn(async () => undefined);

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function pickFrom(source: string) {
  await pressButton('Choose a file');
  await pressButton(source);
}

async function answerCameraPrompt({ granted }) {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted });
  await pickFrom('Take a photo');
  await pressButton('Continue');
}

function renderField() {
  render(
    <QueryClientProvider client={createQueryClient()}>
      <FileField label="Proof" change={undefined} uploadProgress={undefined} onChange={onChange} />
      <PortalHost />
    </QueryClientProvider>,
  );
}

beforeAll(initializeI18n);

beforeEach(() => {
  const image = {
    width: 1200,
    height: 900,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///saved.${format}` }),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [PHOTO] });
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [PHOTO] });
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [PDF] });
  setDevice({
    openSettings,
    fileStore: { createUploadForm: async () => ({ form: new FormData(), sizeBytes: 1024 }) },
  });
  renderField();
});

test('explains the camera before the system asks for it', async () => {
  await pickFrom('Take a photo');

  expect(screen.getByText('Allow the camera?')).toBeOnTheScreen();
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the explanation has no button that avoids the system prompt', async () => {
  await pickFrom('Take a photo');

  expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
});

test('dismissing the explanation also leads to the system prompt', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await pickFrom('Take a photo');

  await act(async () => fireEvent(screen.getByText('Allow the camera?'), 'accessibilityEscape'));

  expect(requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('opens the camera once it is granted', async () => {
  await answerCameraPrompt({ granted: true });

  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('offers Settings after the camera is declined', async () => {
  await answerCameraPrompt({ granted: false });
  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['Choose from photos', 'photo.jpg'],
  ['Choose from files', 'licence.pdf'],
])('"%s" works after the camera is declined', async (source, expectedName) => {
  await answerCameraPrompt({ granted: false });
  await pressButton('Not now');

  await pickFrom(source);

  expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ name: expectedName }));
});

test('converts a HEIC photo to JPEG', async () => {
  await pickFrom('Choose from photos');

  expect(onChange).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///saved.jpeg', mime: 'image/jpeg' }),
  );
});

test('composes a decomposed Korean file name', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ ...PDF, name: '면허증.pdf'.normalize('NFD') }] });

  await pickFrom('Choose from files');

  expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ name: '면허증.pdf' }));
});

test('changes nothing when the system picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await pickFrom('Choose from files');

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('announces why a file was refused', async () => {
  setDevice({
    fileStore: { createUploadForm: async () => ({ form: new FormData(), sizeBytes: 12 * 1024 ** 2 }) },
  });

  await pickFrom('Choose from files');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining('10 MB'));
});

test('names the accepted formats for a picture that cannot be decoded', async () => {
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ renderAsync: () => Promise.reject(new Error('Decoding failed')) });

  await pickFrom('Choose from photos');

  expect(screen.getByText('Only JPG, PNG and PDF files are accepted')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

describe('after Android kills the app while the camera is open', () => {
  beforeEach(async () => {
    jest.mocked(launchCameraAsync).mockReturnValue(new Promise(() => undefined));
    await answerCameraPrompt({ granted: true });
    screen.unmount();
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [PHOTO] });
    renderHook(useInterruptedPickRecovery);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  });

  test('the next launch returns to the form', () => {
    expect(usePendingLink.getState().link).toEqual({ targetRoute: '/qualifications/new' });
  });

  test('the form receives the photo', async () => {
    renderField();
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(onChange).toHaveBeenCalledWith(expect.objectContaining({ name: 'photo.jpg' }));
  });
});
