import { findMatchRanges } from '@sonbit/contract/excerpts';
import { Fragment, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { FIXED_COLORS } from '@/theme/palettes';
import { Text, type TextProps } from './text';

const styles = StyleSheet.create({
  match: { color: FIXED_COLORS.print, backgroundColor: FIXED_COLORS.brandAccent },
});

interface HighlightedTextProps extends Pick<TextProps, 'variant'> {
  text: string;
  /** A result of `splitSearchWords`. */
  words: string[];
}

export function HighlightedText({ text, words, variant }: HighlightedTextProps): ReactNode {
  const ranges = findMatchRanges(text, words);
  return (
    <Text variant={variant}>
      {text.slice(0, ranges[0]?.start)}
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          <NativeText style={styles.match}>{text.slice(start, end)}</NativeText>
          {text.slice(end, ranges[index + 1]?.start)}
        </Fragment>
      ))}
    </Text>
  );
}
