import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useAccount } from '@/lib/session/session-provider';
import { useIsNarrow } from '@/theme/use-is-narrow';

export function StaffCardButton(): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const isNarrow = useIsNarrow();
  return (
    <Card variant="solid" onPress={() => router.navigate('/staff-card')}>
      <Row>
        {!isNarrow && <Icon icon={IdCard} color="onSolid" size={32} />}
        <Column gap="none" isFlexible>
          <Text variant="section" color="onSolid" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="onSolid">
            {t('staffCard.show')}
          </Text>
        </Column>
        <Icon icon={QrCode} color="onSolid" size={32} />
      </Row>
    </Card>
  );
}
