import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useMaxFontScale } from '@/theme/font-scale';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/theme-provider';
import { type TextVariant, TYPOGRAPHY } from '@/theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `muted` for captions, labels and footnotes, and to `ink` otherwise. */
  color?: ColorName;
  isCentered?: boolean;
}

const MUTED_VARIANTS: TextVariant[] = ['caption', 'label', 'footnote', 'axis'];

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  base: { flexShrink: 1 },
  centered: { maxWidth: '100%', textAlign: 'center' },
});

export function Text({ variant = 'body', color, isCentered, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'muted' : 'ink');
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[colorName] },
        style,
      ]}
      {...props}
    />
  );
}
