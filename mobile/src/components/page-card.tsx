import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Card } from './card';
import { useScrollReset } from './use-scroll-reset';

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: RADIUS.feature },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl },
});

/** A card that fills a `fixed` screen and scrolls inside. Each new `pageId` starts at the top. */
export function PageCard({ pageId, children }: { pageId: string; children: ReactNode }): ReactNode {
  const scrollViewRef = useScrollReset(pageId);
  return (
    <Card variant="flush" style={styles.card}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Card>
  );
}
