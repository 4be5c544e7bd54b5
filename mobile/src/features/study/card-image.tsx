import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageUri } from '@/features/files/queries';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS } from '@/theme/tokens';

const PLACEHOLDER_ASPECT_RATIO = 2;

const useStyles = createStylesHook(({ tints }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.tile, backgroundColor: tints.muted },
}));

export function CardImage({ url, label }: { url: string; label: string }): ReactNode {
  const styles = useStyles();
  const uri = useImageUri(url);
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          accessible
          contentFit="contain"
          cachePolicy="memory"
          draggable={false}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
