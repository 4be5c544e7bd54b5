import { renderHook, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { useIsFocused } from 'expo-router';
import { act } from 'react';
import { AppState } from 'react-native';
import { trackAppFocus } from '@/lib/connectivity';
import { setDevice } from '@/lib/device';
import { nativeBrightness } from '@/native/brightness';
import { useBrightnessBoost } from './use-brightness-boost';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo-brightness');

const ORIGINAL_LEVEL = 0.3;
const MAXIMUM_LEVEL = 1;
let level = ORIGINAL_LEVEL;

beforeEach(() => {
  Brightness.getBrightnessAsync.mockImplementation(async () => level);
  Brightness.setBrightnessAsync.mockImplementation(async (newLevel) => {
    level = newLevel;
  });
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    level = ORIGINAL_LEVEL;
  });
  useIsFocused.mockReturnValue(true);
  setDevice({ brightness: nativeBrightness });
  trackAppFocus();
  setAppState('active');
});

function setAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener(state));
}

function waitForLevel(expectedLevel) {
  return waitFor(() => expect(level).toBe(expectedLevel));
}

async function renderBoostedHook() {
  const hook = renderHook(useBrightnessBoost, { initialProps: true });
  await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(MAXIMUM_LEVEL));
  return hook;
}

test('raises the brightness to the maximum', async () => {
  await renderBoostedHook();
  expect(level).toBe(MAXIMUM_LEVEL);
});

test('restores the brightness when the screen closes', async () => {
  const hook = await renderBoostedHook();
  hook.unmount();
  await waitForLevel(ORIGINAL_LEVEL);
});

test('restores the brightness when the boost is turned off', async () => {
  const hook = await renderBoostedHook();
  hook.rerender(false);
  await waitForLevel(ORIGINAL_LEVEL);
});

test('restores the brightness when another screen covers this one', async () => {
  const hook = await renderBoostedHook();
  useIsFocused.mockReturnValue(false);
  hook.rerender(true);
  await waitForLevel(ORIGINAL_LEVEL);
});

test.each(['inactive', 'background'])('restores the brightness only while the app is %s', async (state) => {
  await renderBoostedHook();
  setAppState(state);
  await waitForLevel(ORIGINAL_LEVEL);
  setAppState('active');
  await waitForLevel(MAXIMUM_LEVEL);
});
