import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { usePreferences } from '@/lib/preferences';
import { LanguageButton } from './language-button';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button
          label={t('auth.welcome.accept')}
          onPress={() => usePreferences.setState({ hasAcceptedDisclaimer: true })}
        />
      }
    >
      <LanguageButton />
      <EmptyState icon={HeartPulse} title={t('auth.welcome.title')} message={t('auth.welcome.disclaimer')} />
    </Screen>
  );
}
