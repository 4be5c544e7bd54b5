import { type ReactNode, useEffect, useState } from 'react';
import { Column } from './layout';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches just after mounting. Use it for a button that appears where the button that opened it
 * was, and that would otherwise receive the second tap of a double tap.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Column style={{ pointerEvents: acceptsTouches ? 'auto' : 'none' }}>{children}</Column>;
}
