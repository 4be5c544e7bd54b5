import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hospital from 'lucide-react-native/icons/hospital';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-card';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { usePreferences } from '@/lib/preferences';
import { BrandHeading } from './brand-heading';
import { LanguageButton } from './language-button';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  // The disclaimer is pinned with its button, so that it cannot be accepted while scrolled out of view.
  const footer = (
    <>
      <Text variant="caption" isCentered>
        {t('auth.welcome.disclaimer')}
      </Text>
      <Button
        label={t('auth.welcome.accept')}
        onPress={() => usePreferences.setState({ hasAcceptedDisclaimer: true })}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <LanguageButton />
      <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
        <BrandHeading />
        <ListCard>
          <ListRow icon={BookOpen} titleVariant="body" title={t('auth.welcome.learn')} />
          <ListRow icon={CalendarDays} tone="violet" titleVariant="body" title={t('auth.welcome.grow')} />
          <ListRow icon={Hospital} tone="teal" titleVariant="body" title={t('auth.welcome.work')} />
        </ListCard>
      </Column>
    </Screen>
  );
}
