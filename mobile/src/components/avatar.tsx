import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS } from '@/theme/tokens';
import { Text } from './text';

const useStyles = createStylesHook(({ tints }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: tints.primary,
  },
}));

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  /** A local URI, such as one from `useImageUri`. */
  uri?: string;
  size?: number;
}

export function Avatar({ name, uri, size = 56 }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={name}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          variant="section"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
