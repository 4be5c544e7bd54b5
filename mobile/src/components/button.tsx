import { Children, memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFontScale } from '@/theme/font-scale';
import type { ColorName, Tone } from '@/theme/palettes';
import { createStylesHook, useTheme } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_BUTTON_WIDTH = 100;

const useStyles = createStylesHook(({ colors, shadows }) => ({
  surface: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.slight,
  },
  button: { minHeight: SIZE.button, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  content: { maxWidth: '100%' },
  disabled: { backgroundColor: colors.surface, boxShadow: shadows.sunken },
  dimmed: { opacity: 0.3 },
  hidden: { opacity: 0 },
  plain: { alignItems: 'center', justifyContent: 'center' },
}));

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'solid' | 'secondary';
  tone?: Tone;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export const Button = memo(function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'primary',
  icon,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  // Buttons often share a row, where a narrow screen has room only for the label.
  const isIconHidden = useIsNarrow();
  const enabledColor = variant === 'solid' ? 'onSolid' : tone;
  const contentColor = isDisabled ? 'muted' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.surface,
        styles.button,
        variant === 'solid' && { backgroundColor: colors[tone] },
        isDisabled && styles.disabled,
      ]}
    >
      <Row gap="sm" style={[styles.content, isBusy && styles.hidden]}>
        {icon && !isIconHidden && <Icon icon={icon} color={contentColor} size={18} />}
        <Text variant="strong" color={contentColor} isCentered>
          {label}
        </Text>
      </Row>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[contentColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
});

/** Gives its children equal widths, and stacks them when large text leaves too little room. */
export function ButtonRow({
  minWidth = MIN_BUTTON_WIDTH,
  children,
}: {
  minWidth?: number;
  children: ReactNode;
}): ReactNode {
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useFontScale() };
  return (
    <Row align="flex-start" isWrapping>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Draws the icon alone, for use inside a field or a row. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  isPlain,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      feedback={isPlain ? 'fade' : 'sink'}
      onPress={onPress}
      style={isPlain ? styles.plain : [styles.surface, isDisabled && styles.disabled]}
    >
      <View style={isDisabled && styles.dimmed}>
        <Icon icon={icon} color={color} />
      </View>
    </Touchable>
  );
});

interface TextButtonProps extends Omit<ButtonProps, 'variant' | 'isDisabled'> {
  /** Positions a label that is narrower than the touch target. */
  align?: 'center' | 'flex-end';
}

export function TextButton({
  label,
  onPress,
  tone = 'primary',
  icon,
  isBusy,
  align = 'center',
}: TextButtonProps): ReactNode {
  const styles = useStyles();
  const color = isBusy ? 'muted' : tone;
  return (
    <Touchable
      feedback="fade"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.plain, { flexShrink: 1, alignItems: align }]}
    >
      <Row gap="xs" style={styles.content}>
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
