import { parseFileId } from '@sonbit/contract/files';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { CardImage } from '@/features/study/card-image';
import { createStylesHook } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

const useStyles = createStylesHook(({ colors }) => ({
  enlargeIcon: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));

export function QuestionPicture({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('questions.enlargePicture')}
      feedback="fade"
      onPress={() => router.navigate(`/pictures/${parseFileId(url)}`)}
    >
      <CardImage key={url} url={url} label={t('questions.picture')} />
      <View style={styles.enlargeIcon}>
        <Icon icon={Maximize2} color="ink" size={18} />
      </View>
    </Touchable>
  );
}
