import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useStudyTimer } from './use-study-timer';

const reportsById = new Map<string, object>();
const mockOutbox = {
  enqueue: async (_kind, id, report) => reportsById.set(id, report),
  flush: jest.fn(),
};

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/lib/session/session-provider', () => ({ useSession: jest.fn() }));
jest.mock('@/lib/outbox/outbox', () => ({ getOutbox: () => mockOutbox }));
jest.useFakeTimers({ now: new Date('2027-01-08T03:00:00Z') });

beforeEach(() => {
  reportsById.clear();
  focusManager.setFocused(true);
});

test('does not count time in the background', () => {
  const { unmount } = renderHook(() => useStudyTimer());

  jest.advanceTimersByTime(20_000);
  act(() => focusManager.setFocused(false));
  jest.advanceTimersByTime(60_000);
  unmount();

  expect([...reportsById.values()]).toMatchObject([{ seconds: 20 }]);
});

test('reports the time of each lesson separately', () => {
  const { rerender, unmount } = renderHook(useStudyTimer, { initialProps: { materialId: 'first' } });

  jest.advanceTimersByTime(19_000);
  rerender({ materialId: 'second' });
  jest.advanceTimersByTime(5000);
  unmount();

  expect([...reportsById.values()]).toMatchObject([
    { materialId: 'first', seconds: 19 },
    { materialId: 'second', seconds: 5 },
  ]);
});
