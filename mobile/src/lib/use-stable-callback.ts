import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler of constant identity that calls the latest `callback`, for a memoized child. */
export function useStableCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
