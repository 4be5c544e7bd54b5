import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** `flush` has no padding, `feature` is a page-sized card, and `solid` is filled with the primary color. */
  variant?: 'padded' | 'flush' | 'feature' | 'solid';
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, boxShadow: shadows.raised },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  flush: { overflow: 'hidden' },
  feature: { padding: SPACING.xl, gap: SPACING.lg, borderRadius: RADIUS.feature },
  solid: { padding: SPACING.xl, borderRadius: RADIUS.feature, backgroundColor: colors.primary },
}));

export function Card({ children, variant = 'padded', onPress, style }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}
