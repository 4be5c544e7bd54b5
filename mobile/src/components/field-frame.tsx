import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { FieldError } from './live-text';
import { ScrollToViewContext } from './scroll-body';
import { Text } from './text';
import { Touchable } from './touchable';

const useStyles = createStylesHook(({ colors, shadows }) => ({
  box: {
    minHeight: SIZE.field,
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: shadows.sunken,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** For a control that takes no keyboard focus. A form focuses its first invalid field, which scrolls here. */
  focusRef?: Ref<{ focus(): void }>;
}

/** Puts the label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  focusRef,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollToView?.(viewRef.current) }));
  return (
    <View ref={viewRef} style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

interface FieldBoxProps {
  icon?: IconComponent;
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function FieldBox({ icon, isFocused, isInvalid, children }: FieldBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon icon={icon} size={18} />}
      {children}
    </Row>
  );
}

interface PickerFieldProps extends FieldFrameProps {
  icon?: IconComponent;
  valueText: string | undefined;
  placeholder: string;
  hasChevron?: boolean;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  hasChevron,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        feedback="fade"
        aria-label={`${frameProps.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
      >
        <FieldBox icon={icon} isInvalid={Boolean(frameProps.error)}>
          <Column isFlexible style={{ paddingVertical: SPACING.sm }}>
            <Text color={valueText ? 'ink' : 'muted'}>{valueText ?? placeholder}</Text>
          </Column>
          {hasChevron && <Icon icon={ChevronDown} size={18} />}
        </FieldBox>
      </Touchable>
    </FieldFrame>
  );
}
