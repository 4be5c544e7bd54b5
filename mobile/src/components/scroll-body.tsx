import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { useFocusedInputScroll } from './use-focused-input-scroll';
import { useRefreshControl } from './use-refresh-control';
import { useScrollReset } from './use-scroll-reset';

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  content: { flexGrow: 1, paddingBottom: SPACING.xl },
});

/** Scrolls a descendant to the top of the enclosing `ScrollBody`. */
export const ScrollToViewContext = createContext<((view: View | null) => void) | undefined>(undefined);

export interface ScrollBodyProps {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
  /** Scrolls back to the top when this value changes. */
  scrollResetKey?: string | number;
  children: ReactNode;
}

/** The body of a `Screen` with the `scroll` layout. */
export function ScrollBody({
  onRefresh,
  scrollResetKey,
  contentStyle,
  children,
}: ScrollBodyProps & { contentStyle: StyleProp<ViewStyle> }): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useScrollReset(scrollResetKey);
  const contentRef = useRef<View>(null);
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);

  const scrollToView = useCallback(
    (view: View | null): void => {
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: top - SPACING.md }),
      );
    },
    [scrollViewRef],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      {...inputScrollProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.growing}
    >
      <View ref={contentRef} style={[contentStyle, styles.content]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
