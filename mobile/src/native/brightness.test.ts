import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { nativeBrightness } from './brightness';

jest.mock('expo-brightness');

// Android overrides the system level for one window. iOS has only the system level.
let systemLevel: number;
let windowLevel: number | undefined;
const getScreenLevel = () => windowLevel ?? systemLevel;

beforeEach(() => {
  systemLevel = 0.3;
  windowLevel = undefined;
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => getScreenLevel());
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (level) => {
    if (Platform.OS === 'android') windowLevel = level;
    else systemLevel = level;
  });
  jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
    windowLevel = undefined;
  });
});
afterEach(() => nativeBrightness.restoreBrightness());

test('raises the screen to full brightness', async () => {
  await nativeBrightness.maximizeBrightness();

  expect(getScreenLevel()).toBe(1);
});

test("returns control to the system at the user's level", async () => {
  await nativeBrightness.maximizeBrightness();

  await nativeBrightness.restoreBrightness();

  expect({ systemLevel, windowLevel }).toEqual({ systemLevel: 0.3, windowLevel: undefined });
});

test('restores the original level after being raised twice', async () => {
  await nativeBrightness.maximizeBrightness();
  await nativeBrightness.maximizeBrightness();

  await nativeBrightness.restoreBrightness();

  expect(getScreenLevel()).toBe(0.3);
});

test('restores the level when the screen closes before the raise has finished', async () => {
  await Promise.all([nativeBrightness.maximizeBrightness(), nativeBrightness.restoreBrightness()]);

  expect(getScreenLevel()).toBe(0.3);
});

test('keeps a level that the user set after the last restore', async () => {
  await nativeBrightness.maximizeBrightness();
  await nativeBrightness.restoreBrightness();
  systemLevel = 0.6;

  await nativeBrightness.restoreBrightness();

  expect(getScreenLevel()).toBe(0.6);
});
