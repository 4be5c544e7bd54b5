import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACING } from '@/theme/tokens';

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZE.gutter },
  content: { paddingHorizontal: SIZE.gutter },
});

interface HorizontalScrollProps {
  children: ReactNode;
  hasCards?: boolean;
  ref?: Ref<ScrollView>;
  onLayout?(): void;
}

/** Scrolls from edge to edge of the screen, with vertical room for its children's shadows. */
export function HorizontalScroll({ children, hasCards, ref, onLayout }: HorizontalScrollProps): ReactNode {
  const shadowMargin = hasCards ? SPACING.lg : SPACING.xs;
  return (
    <ScrollView
      ref={ref}
      onLayout={onLayout}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, { marginVertical: -shadowMargin }]}
      contentContainerStyle={[
        styles.content,
        { paddingVertical: shadowMargin, gap: hasCards ? SPACING.md : SPACING.sm },
      ]}
    >
      {children}
    </ScrollView>
  );
}
