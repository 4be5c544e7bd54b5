import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '@/lib/format';
import type { Tone } from '@/theme/palettes';
import { SPACING } from '@/theme/tokens';
import { Card } from './card';
import { type IconComponent, IconTile } from './icon';
import { Row } from './layout';
import { Text } from './text';

// The basis is the content width, so a wrapping row moves a card down before its number is clipped.
const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: 100, padding: SPACING.md, paddingRight: SPACING.sm },
});

interface NumberCardProps {
  icon: IconComponent;
  tone: Tone;
  value: number;
  label: string;
  onPress?(): void;
}

export function NumberCard({ icon, tone, value, label, onPress }: NumberCardProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="sm">
        <IconTile icon={icon} tone={tone} size={30} isSolid />
        <Text variant="number" color={tone}>
          {formatNumber(value)}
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
