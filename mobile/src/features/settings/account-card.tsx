import { careerApi } from '@sonbit/contract/career';
import { staffCardApi } from '@sonbit/contract/staff-card';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useImageUri } from '@/features/files/queries';
import { useApiQuery } from '@/lib/api/use-api-query';
import { joinCaption } from '@/lib/format';
import { useAccount, useCanUseFeature } from '@/lib/session/session-provider';
import { useIsVeryNarrow } from '@/theme/use-is-narrow';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email, organizationName, staffId, verified } = useAccount();
  const profileQuery = useApiQuery(careerApi.getProfile, {}, { isEnabled: useCanUseFeature('career') });
  const cardQuery = useApiQuery(staffCardApi.getCard, {}, { isEnabled: useCanUseFeature('idCard') });
  const photoUri = useImageUri((profileQuery.data ?? cardQuery.data)?.photoUrl);
  const isVeryNarrow = useIsVeryNarrow();
  return (
    <Card>
      <Row>
        {!isVeryNarrow && <Avatar name={displayName} uri={photoUri} />}
        <Column gap="xs" isFlexible>
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="strong">{displayName}</Text>
            {verified && <Pill icon={CircleCheck} tone="success" label={t('settings.verified')} />}
          </Row>
          <Text variant="caption">{joinCaption(email, organizationName, staffId)}</Text>
        </Column>
      </Row>
      {!verified && (
        <Banner
          icon={MailWarning}
          tone="warning"
          message={t('settings.unverified')}
          action={{ label: t('auth.verify.submit'), onPress: () => router.navigate('/verify-email') }}
        />
      )}
    </Card>
  );
}
