import Constants from 'expo-constants';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useIsUpdateRequired } from '@/lib/app-version';
import { showErrorToast } from '@/lib/toast';

/** Replaces the app while the server rejects its version. The session and its unsent work stay on the device. */
export function UpdateScreen(): ReactNode {
  const { t } = useTranslation();
  const { ios, android } = Constants.expoConfig ?? {};
  const storeUrl = Platform.select({ ios: ios?.appStoreUrl, android: android?.playStoreUrl });
  const footer = (
    <>
      {storeUrl && (
        <Button
          label={t('auth.update.openStore')}
          onPress={() => Linking.openURL(storeUrl).catch(showErrorToast)}
        />
      )}
      <Button
        variant="secondary"
        label={t('common.retry')}
        onPress={() => useIsUpdateRequired.setState(false)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState icon={CircleArrowUp} title={t('auth.update.title')} message={t('auth.update.message')} />
    </Screen>
  );
}
