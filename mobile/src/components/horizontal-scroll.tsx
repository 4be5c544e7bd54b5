import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACING } from '@/theme/tokens';

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZE.gutter },
  content: { paddingHorizontal: SIZE.gutter },
});

/** Scrolls from edge to edge of the screen, with vertical room for its children's shadows. */
export function HorizontalScroll({
  children,
  hasCards,
}: {
  children: ReactNode;
  hasCards?: boolean;
}): ReactNode {
  const shadowMargin = hasCards ? SPACING.lg : SPACING.xs;
  return (
    <ScrollView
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
