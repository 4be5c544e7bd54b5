import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '@/lib/format';
import { useFontScale } from '@/theme/font-scale';
import type { Tone } from '@/theme/palettes';
import { SPACING } from '@/theme/tokens';
import { useIsNarrow, useIsVeryNarrow } from '@/theme/use-is-narrow';
import { Card } from './card';
import { type IconComponent, IconTile } from './icon';
import { Row } from './layout';
import { Text } from './text';

const TILE_SIZE = 30;
const DIGIT_WIDTH = 17;
const MIN_LABEL_WIDTH = 60;

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.md, paddingRight: SPACING.sm },
  fullRow: { minWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

interface NumberCardProps {
  icon: IconComponent;
  tone: Tone;
  value: number;
  label: string;
  onPress?(): void;
}

export function NumberCard({ icon, tone, value, label, onPress }: NumberCardProps): ReactNode {
  const fontScale = useFontScale();
  const isFullRow = useIsVeryNarrow();
  const hasTile = !useIsNarrow();
  const valueText = useFormatter().formatNumber(value);
  // Cards share their row equally, and wrap before a number would be clipped.
  const valueWidth = valueText.length * DIGIT_WIDTH * fontScale + (hasTile ? TILE_SIZE + SPACING.sm : 0);
  const minWidth = Math.max(valueWidth, MIN_LABEL_WIDTH * fontScale) + SPACING.md + SPACING.sm;
  return (
    <Card onPress={onPress} style={[styles.card, isFullRow ? styles.fullRow : { minWidth }]}>
      <Row gap="sm">
        {hasTile && <IconTile icon={icon} tone={tone} size={TILE_SIZE} isSolid />}
        <Text variant="number" color={tone} style={{ flexShrink: 0 }}>
          {valueText}
        </Text>
      </Row>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

export function NumberCardRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row align="stretch" isWrapping>
      {children}
    </Row>
  );
}
