import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { useTheme } from '@/theme/theme-provider';
import { RADIUS } from '@/theme/tokens';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
  },
});

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Uses the surface color, because a tint does not stand out from a cover's own. */
  isOnCover?: boolean;
}

export function Pill({ label, tone = 'muted', icon, isOnCover }: PillProps): ReactNode {
  const { colors, tints } = useTheme();
  const backgroundColor = isOnCover ? colors.surface : tints[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <Text variant="pill" color={tone} numberOfLines={4}>
        {label}
      </Text>
    </Row>
  );
}
