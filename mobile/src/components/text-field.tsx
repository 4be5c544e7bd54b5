import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type Ref, use, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useMaxFontScale } from '@/theme/font-scale';
import { createStylesHook, useTheme } from '@/theme/theme-provider';
import { SPACING, TYPOGRAPHY } from '@/theme/tokens';
import { IconButton } from './button';
import { FieldBox, FieldFrame, type FieldFrameProps } from './field-frame';
import { FormLockContext } from './form-lock';
import type { IconComponent } from './icon';

const useStyles = createStylesHook(({ colors }) => ({
  // The box's border shows focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 132,
    maxHeight: 240,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { marginRight: -SPACING.md },
}));

// `maxLength` is omitted because it breaks Korean and Japanese composition. Validate the length instead.
interface InputProps extends Omit<TextInputProps, 'maxLength' | 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  icon?: IconComponent;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A text box outside a form. */
export function Input({ icon, trailing, isInvalid, onBlur, ...inputProps }: InputProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const maxFontScale = useMaxFontScale();
  const isFormLocked = use(FormLockContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox icon={icon} isFocused={isFocused} isInvalid={isInvalid}>
      <TextInput
        readOnly={isFormLocked}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontScale}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </FieldBox>
  );
}

/** Binds a control to one field of a react-hook-form form. */
export interface FormFieldProps<Values extends FieldValues, Output>
  extends Pick<FieldFrameProps, 'label' | 'hint'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> & InputProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        aria-label={label}
        ref={field.ref}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggleButton = (
    <IconButton
      icon={isVisible ? EyeOff : Eye}
      label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
      color="muted"
      isPlain
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggleButton}
      {...props}
    />
  );
}

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      icon={Search}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            color="muted"
            isPlain
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
