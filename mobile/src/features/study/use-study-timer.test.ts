import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useStudyTimer } from './use-study-timer';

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

test('does not count time in the background', () => {
  focusManager.setFocused(true);
  const { unmount } = renderHook(() => useStudyTimer());

  jest.advanceTimersByTime(20_000);
  act(() => focusManager.setFocused(false));
  jest.advanceTimersByTime(60_000);
  unmount();

  expect([...secondsByReportId.values()]).toEqual([20]);
});
