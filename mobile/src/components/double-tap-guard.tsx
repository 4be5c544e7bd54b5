import { type ReactNode, useEffect, useState } from 'react';
import { Column } from './layout';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches just after mounting, and just after `resetKey` changes. Use it for a button that appears
 * where the last pressed one was, and that would otherwise receive the second tap of a double tap.
 */
export function DoubleTapGuard({
  resetKey = '',
  children,
}: {
  resetKey?: string;
  children: ReactNode;
}): ReactNode {
  const [enabledKey, setEnabledKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);
  return <Column style={{ pointerEvents: enabledKey === resetKey ? 'auto' : 'none' }}>{children}</Column>;
}
