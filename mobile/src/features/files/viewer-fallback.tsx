import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACING } from '@/theme/tokens';

// The scroll view extends over the screen's padding, so that it does not clip shadows.
const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SIZE.gutter, marginTop: -SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SIZE.gutter, paddingVertical: SPACING.md },
});

/** Holds a viewer's loading or failed state, which can be taller than a `fixed` screen's free space. */
export function ViewerFallback({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
