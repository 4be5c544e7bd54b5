import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Card } from './card';

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: RADIUS.feature },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl },
});

/** A card that fills a `fixed` screen and scrolls inside. */
export function PageCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card variant="flush" style={styles.card}>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Card>
  );
}
