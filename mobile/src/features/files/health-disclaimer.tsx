import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';

// The footer is pinned, so at full scale it would leave no room for the content.
const MAX_SCALE = 1.3;

export function HealthDisclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon icon={Info} size={14} />
      <Text variant="footnote" maxFontSizeMultiplier={MAX_SCALE}>
        {t('common.disclaimer')}
      </Text>
    </Row>
  );
}
