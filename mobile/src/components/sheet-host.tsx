import { PortalHost } from '@rn-primitives/portal';
import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';
import { Column } from './layout';

const useOpenSheetCount = create<number>(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** Draws sheets over `children`. Android has no modal views, so it also hides `children` from TalkBack. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);
  return (
    <>
      {/* Never flattened, because unflattening would reattach every native screen. */}
      <Column
        isFlexible
        collapsable={false}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
      <PortalHost />
    </>
  );
}
