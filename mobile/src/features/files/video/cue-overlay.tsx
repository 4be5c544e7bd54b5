import type { Cue } from '@sonbit/contract/video';
import { getCueTextAt } from '@sonbit/contract/video-rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/text';
import { FIXED_COLORS } from '@/theme/palettes';
import { SPACING } from '@/theme/tokens';
import { usePlaybackTime } from './playback-time';

const styles = StyleSheet.create({
  box: {
    alignSelf: 'center',
    margin: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: FIXED_COLORS.print,
    pointerEvents: 'none',
  },
  text: { color: FIXED_COLORS.onVideo },
});

export function CueOverlay({ cues, isLarge }: { cues: Cue[]; isLarge: boolean }): ReactNode {
  const text = usePlaybackTime((timeSec) => getCueTextAt(cues, timeSec));
  if (text === '') return null;
  return (
    <View style={styles.box}>
      <Text variant={isLarge ? 'reading' : 'caption'} isCentered style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
