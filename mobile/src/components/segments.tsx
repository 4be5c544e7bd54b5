import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';
import type { ChoiceProps } from './selection-rows';
import { Text } from './text';
import { Touchable } from './touchable';

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.control,
    boxShadow: shadows.sunken,
  },
  stackedTrack: { flexDirection: 'column' },
  equalWidth: { flex: 1 },
  segment: {
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.line, boxShadow: shadows.slight },
}));

export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const isStacked = useIsVeryNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isStacked && styles.stackedTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isStacked && styles.equalWidth, isSelected && styles.selected]}
          >
            <Text variant="strong" color={isSelected ? 'primary' : 'muted'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
