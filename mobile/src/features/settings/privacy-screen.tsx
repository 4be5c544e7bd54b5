import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { ListCard, ListRow } from '@/components/list-card';
import { Screen } from '@/components/screen';
import { getDevice } from '@/lib/device';
import { useAccount, useCanUseFeature } from '@/lib/session/session-provider';
import { showErrorToast } from '@/lib/toast';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const isMember = useCanUseFeature('membership');
  return (
    <Screen header={<DetailHeader title={t('settings.privacy')} parentHref="/me" />}>
      <ListCard>
        <ListRow
          icon={KeyRound}
          title={t('auth.change.title')}
          caption={t('settings.changePasswordCaption')}
          onPress={() => router.navigate('/change-password')}
        />
        {isMember && (
          <ListRow
            icon={Mail}
            tone="violet"
            title={t('auth.changeEmail.title')}
            caption={email ?? undefined}
            onPress={() => router.navigate('/change-email')}
          />
        )}
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t('settings.privacyNotice.title')}
          caption={t('settings.privacyNotice.caption')}
          onPress={() => router.navigate('/privacy-notice')}
        />
        <ListRow
          icon={Settings}
          tone="teal"
          title={t('settings.permissions')}
          caption={t('settings.permissionsCaption')}
          onPress={() => getDevice().openSettings().catch(showErrorToast)}
        />
        {isMember && (
          <ListRow
            icon={UserX}
            tone="danger"
            title={t('auth.delete.title')}
            caption={t('settings.deleteAccountCaption')}
            onPress={() => router.navigate('/delete-account')}
          />
        )}
      </ListCard>
    </Screen>
  );
}
