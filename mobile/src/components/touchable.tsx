import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { logFailure } from '@/lib/log';
import { createStylesHook } from '@/theme/theme-provider';
import { SIZE } from '@/theme/tokens';
import { FormLockContext } from './form-lock';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** `sink` suits raised surfaces, `highlight` list rows, and `fade` bare text or icons. */
  feedback?: 'sink' | 'highlight' | 'fade';
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const useStyles = createStylesHook(({ shadows, tints }) => ({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget },
  sink: { boxShadow: shadows.sunken, transform: [{ scale: 0.97 }] },
  highlight: { backgroundColor: tints.muted },
  fade: { opacity: 0.6 },
}));

/** The base of every control: a minimum touch target that shows when it is pressed. */
export function Touchable({
  feedback = 'sink',
  style,
  disabled,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const styles = useStyles();
  const isFormLocked = use(FormLockContext);

  function handlePress(): void {
    if (feedback === 'sink') impactAsync(ImpactFeedbackStyle.Light).catch(logFailure('Haptic feedback'));
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isFormLocked || disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
      {...props}
    />
  );
}
