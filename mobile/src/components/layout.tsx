import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@/theme/theme-provider';
import { SPACING, type Spacing } from '@/theme/tokens';

interface FlexProps extends ViewProps {
  gap?: Spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});

export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }: FlexProps): ReactNode {
  const flexStyle = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: FlexProps & { isWrapping?: boolean }): ReactNode {
  return <Column align="center" style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

export function Divider({ isVertical }: { isVertical?: boolean }): ReactNode {
  const backgroundColor = useTheme().colors.line;
  return (
    <View style={[{ alignSelf: 'stretch', backgroundColor }, isVertical ? { width: 1 } : { height: 1 }]} />
  );
}
