import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SIZE, SPACING } from '@/theme/tokens';

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SIZE.gutter, paddingVertical: SPACING.md },
});

/** Holds a viewer's loading or failed state, which can be taller than the viewer. */
export function ViewerFallback({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}
