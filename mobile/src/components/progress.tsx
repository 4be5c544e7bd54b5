import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tone } from '@/theme/palettes';
import { createStylesHook, useTheme } from '@/theme/theme-provider';
import { RADIUS } from '@/theme/tokens';

const RING = { size: 136, radius: 54, strokeWidth: 11 };

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.line },
  ring: {
    width: RING.size,
    height: RING.size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
}));

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({
  fraction,
  tone = 'primary',
  label,
}: ProgressProps & { label: string }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[tone];
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

export function ProgressRing({
  fraction,
  tone = 'primary',
  children,
}: ProgressProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const circumference = 2 * Math.PI * RING.radius;
  const circle = {
    cx: RING.size / 2,
    cy: RING.size / 2,
    r: RING.radius,
    strokeWidth: RING.strokeWidth,
    fill: 'none',
  };
  return (
    <View style={styles.ring}>
      <View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={RING.size} height={RING.size}>
          <Circle {...circle} stroke={colors.line} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
