import { Platform, type ViewStyle } from 'react-native';
import type { Theme } from './palettes';

// React Native draws `boxShadow` from Android 9.
const FIRST_ANDROID_API_WITH_SHADOWS = 28;

/** Where no shadow is drawn, gives each style that has one an outline, which takes no room in the layout. */
export function addShadowFallbacks<Styles extends object>(styles: Styles, { colors }: Theme): Styles {
  if (Platform.OS !== 'android' || Platform.Version >= FIRST_ANDROID_API_WITH_SHADOWS) return styles;
  const outline: ViewStyle = { outlineWidth: 1, outlineColor: colors.line };
  return Object.fromEntries(
    Object.entries(styles).map(([name, style]) => [name, style.boxShadow ? { ...style, ...outline } : style]),
  ) as Styles;
}
