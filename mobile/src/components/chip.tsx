import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ViewProps } from 'react-native';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Tone } from '@/theme/palettes';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { HorizontalScroll } from './horizontal-scroll';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { OptionSheet } from './option-sheet';
import type { ChoiceProps } from './selection-rows';
import { Text } from './text';
import { Touchable } from './touchable';

const useStyles = createStylesHook(({ colors, shadows }) => ({
  target: { justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.slight,
  },
  selected: { backgroundColor: colors.primary },
}));

interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
  icon?: IconComponent;
  /** Colors the icon and label of a chip that is not selected. */
  tone?: Tone;
  /** Shows that the chip opens a sheet. */
  hasMenu?: boolean;
  onLayout?(event: LayoutChangeEvent): void;
}

export function Chip({
  label,
  accessibleName,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  tone,
  hasMenu,
  onLayout,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onSolid' : (tone ?? 'ink');
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      feedback="fade"
      onPress={onPress}
      onLayout={onLayout}
      style={styles.target}
    >
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={15} />}
      </Row>
    </Touchable>
  );
}

/** Chips on as many lines as they need, so that none is off screen. Their touch targets space the lines. */
export function ChipRow(props: ViewProps): ReactNode {
  return <Row gap="sm" isWrapping style={{ rowGap: 0 }} {...props} />;
}

/** A scrolling row of chips of which one is selected, and scrolled into view. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByValue[String(value)] ?? 0;
  const scrollToSelected = useCallback((): void => {
    // Part of the previous chip stays visible, to show that the row scrolls.
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - SIZE.touchTarget, 0), animated: false });
  }, [selectedOffset]);
  useEffect(scrollToSelected, [scrollToSelected]);

  return (
    <HorizontalScroll ref={scrollViewRef} onLayout={scrollToSelected}>
      <Row role="radiogroup" aria-label={label} gap="sm">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByValue((offsets) => ({ ...offsets, [String(option.value)]: layout.x }))
            }
          />
        ))}
      </Row>
    </HorizontalScroll>
  );
}

/** A chip that opens a sheet of options. An `undefined` value means that the filter is off. */
export function FilterChip<Value>(props: ChoiceProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const selectedOption = props.options.find(({ value }) => value !== undefined && value === props.value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? props.label}
        isSelected={Boolean(selectedOption)}
        hasMenu
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...props} onClose={sheet.close} />}
    </>
  );
}
