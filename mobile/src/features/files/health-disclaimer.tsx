import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';

export function HealthDisclaimer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon icon={Info} size={14} />
      <Text variant="footnote">{t('common.disclaimer')}</Text>
    </Row>
  );
}
