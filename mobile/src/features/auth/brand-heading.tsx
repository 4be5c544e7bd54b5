import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '@/components/layout';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { useFontScale } from '@/theme/font-scale';
import { SPACING } from '@/theme/tokens';

// In a shorter window, the stacked layout pushes the Sign in button out of the viewport.
const MIN_STACKED_WINDOW_HEIGHT = 760;

export function BrandHeading(): ReactNode {
  const { t } = useTranslation();
  const scaledHeight = useWindowDimensions().height / useFontScale();
  const wordmark = (
    <Text role="heading" variant="number" allowFontScaling={false}>
      Sonbit
    </Text>
  );

  if (scaledHeight < MIN_STACKED_WINDOW_HEIGHT) {
    return (
      <Row gap="lg">
        <Logo />
        <Column gap="none" isFlexible>
          {wordmark}
          <Text variant="caption">{t('auth.tagline')}</Text>
        </Column>
      </Row>
    );
  }
  return (
    <Column align="center" gap="lg" style={{ paddingVertical: SPACING.xl }}>
      <Logo />
      <Column align="center" gap="xs">
        {wordmark}
        <Text variant="caption" isCentered>
          {t('auth.tagline')}
        </Text>
      </Column>
    </Column>
  );
}
