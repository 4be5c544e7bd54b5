import { PortalHost } from '@rn-primitives/portal';
import { type ReactNode, useEffect, useId } from 'react';
import { create } from 'zustand';
import { Column } from './layout';

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Lists the calling sheet as open while it is mounted. It is covered while a later sheet is open. */
export function useSheetRegistration(): { isCovered: boolean } {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((openId) => openId !== id) }));
  }, [id]);
  return { isCovered: useOpenSheets(({ ids }) => ids.slice(0, -1).includes(id)) };
}

/** Draws sheets over `children`. Android has no modal views, so it also hides `children` from TalkBack. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const hasOpenSheet = useOpenSheets(({ ids }) => ids.length > 0);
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
