import { parseFileId } from '@sonbit/contract/files';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useImageUri } from '@/features/files/queries';
import { createStylesHook } from '@/theme/theme-provider';
import { RADIUS, SPACING } from '@/theme/tokens';

const PLACEHOLDER_ASPECT_RATIO = 2;

const useStyles = createStylesHook(({ colors, tints }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.tile, backgroundColor: tints.muted },
  // Small and in the corner, so that it covers no label of a diagram.
  enlargeIcon: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));

/** The picture of a card or a question. A tap enlarges it. */
export function CardImage({ url, label }: { url: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = useImageUri(url);
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  return (
    <Touchable
      aria-label={t('files.enlargePicture')}
      feedback="fade"
      onPress={() => router.navigate(`/pictures/${parseFileId(url)}`)}
      style={[styles.frame, { aspectRatio }]}
    >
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
      <View style={styles.enlargeIcon}>
        <Icon icon={Maximize2} color="ink" size={14} />
      </View>
    </Touchable>
  );
}
