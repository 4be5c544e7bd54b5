import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/header';
import { ListCard, ListRow } from '@/components/list-card';
import { OptionSheet } from '@/components/option-sheet';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { NotificationSettings } from '@/features/alerts/notification-settings';
import { LanguageSheet } from '@/features/auth/language-sheet';
import { SignOutButton } from '@/features/auth/sign-out-button';
import { useLocale } from '@/lib/i18n';
import { APPEARANCES, usePreferences } from '@/lib/preferences';
import { useDisclosure } from '@/lib/use-disclosure';
import { LANGUAGE_NAMES } from '@/locales';
import { AccountCard } from './account-card';
import { OfflineDataRow } from './offline-data-row';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const appearance = usePreferences((state) => state.appearance);
  const languageSheet = useDisclosure();
  const appearanceSheet = useDisclosure();

  return (
    <Screen header={<TabHeader overline={t('settings.overline')} title={t('common.tabs.me')} />}>
      <AccountCard />
      <ListCard>
        <ListRow
          icon={Globe}
          title={t('settings.language')}
          pill={<Text variant="caption">{LANGUAGE_NAMES[locale]}</Text>}
          onPress={languageSheet.open}
        />
        <ListRow
          icon={Moon}
          tone="violet"
          title={t('settings.appearance')}
          pill={<Text variant="caption">{t(`settings.appearances.${appearance}`)}</Text>}
          onPress={appearanceSheet.open}
        />
        <OfflineDataRow />
        <ListRow
          icon={Shield}
          tone="teal"
          title={t('settings.privacy')}
          onPress={() => router.navigate('/privacy')}
        />
      </ListCard>
      <NotificationSettings />
      <SignOutButton variant="secondary" />
      {languageSheet.isOpen && <LanguageSheet onClose={languageSheet.close} />}
      {appearanceSheet.isOpen && (
        <OptionSheet
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={appearance}
          onChange={(value) => usePreferences.setState({ appearance: value })}
          onClose={appearanceSheet.close}
        />
      )}
    </Screen>
  );
}
