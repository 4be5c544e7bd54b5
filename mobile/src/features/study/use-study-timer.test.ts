import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useFullscreenStudyTimer, useStudyTimer } from './use-study-timer';

const secondsByReportId = new Map<string, number>();
const mockOutbox = {
  enqueue: async (_kind, id, { seconds }) => secondsByReportId.set(id, seconds),
  flush: jest.fn(),
};

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/lib/session/session-provider', () => ({ useSession: jest.fn() }));
jest.mock('@/lib/outbox/outbox', () => ({ getOutbox: () => mockOutbox }));
jest.useFakeTimers({ now: new Date('2027-01-08T03:00:00Z') });

/** Spends 20 s in a video lesson while the app is active and 60 s while it is not. Returns the counted seconds. */
function countStudySeconds({ isVideoPlaying }: { isVideoPlaying: boolean }): number {
  focusManager.setFocused(true);
  const { unmount } = renderHook(() => {
    useStudyTimer();
    useFullscreenStudyTimer(isVideoPlaying);
  });
  jest.advanceTimersByTime(20_000);
  act(() => focusManager.setFocused(false));
  jest.advanceTimersByTime(60_000);
  unmount();
  return [...secondsByReportId.values()].reduce((sum, seconds) => sum + seconds, 0);
}

beforeEach(() => {
  secondsByReportId.clear();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('does not count time in the background', () => {
  expect(countStudySeconds({ isVideoPlaying: false })).toBe(20);
});

test('counts the time that a video plays in the fullscreen activity of Android', () => {
  expect(countStudySeconds({ isVideoPlaying: true })).toBe(80);
});
