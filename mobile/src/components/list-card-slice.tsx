import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { Divider } from './layout';

const SHADOW_OVERHANG = 48;

const useStyles = createStylesHook(({ colors, shadows }) => ({
  clip: { overflow: 'hidden', paddingHorizontal: SIZE.gutter },
  background: {
    position: 'absolute',
    left: SIZE.gutter,
    right: SIZE.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  first: {
    marginTop: SPACING.md,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    marginBottom: SPACING.lg,
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));

interface ListCardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * One row of a list card in a virtualized list, where the rows have no common parent to cast a shadow.
 * Each slice draws a taller card and clips it, so that the side shadows join without seams.
 */
export function ListCardSlice({ isFirst, isLast, children }: ListCardSliceProps): ReactNode {
  const styles = useStyles();
  const top = isFirst ? SPACING.md : -SHADOW_OVERHANG;
  const bottom = isLast ? SPACING.lg : -SHADOW_OVERHANG;
  return (
    <View style={styles.clip}>
      <View style={[styles.background, { top, bottom }]} />
      <View style={[isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}
