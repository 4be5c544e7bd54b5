import BookOpen from 'lucide-react-native/icons/book-open';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hospital from 'lucide-react-native/icons/hospital';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useSessionStore } from '@/lib/session/session-store';
import { showErrorToast } from '@/lib/toast';

const TOPICS = [
  { name: 'account', icon: User, tone: 'success' },
  { name: 'learning', icon: BookOpen, tone: 'primary' },
  { name: 'training', icon: CalendarDays, tone: 'rose' },
  { name: 'career', icon: Briefcase, tone: 'violet' },
  { name: 'work', icon: Hospital, tone: 'teal' },
  { name: 'device', icon: HardDrive, tone: 'warning' },
  { name: 'deletion', icon: UserX, tone: 'danger' },
] as const;

/** What Sonbit stores and who sees it. It opens with or without a session. */
export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  const parentHref = useSessionStore((state) => (state.signedIn ? '/privacy' : '/sign-in'));
  const policyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
  const policyButton = policyUrl && (
    <Button
      variant="secondary"
      label={t('settings.privacyNotice.openPolicy')}
      onPress={() => Linking.openURL(policyUrl).catch(showErrorToast)}
    />
  );
  return (
    <Screen
      header={<DetailHeader title={t('settings.privacyNotice.title')} parentHref={parentHref} />}
      footer={policyButton}
    >
      <Text color="muted">{t('settings.privacyNotice.intro')}</Text>
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row>
            <IconTile icon={icon} tone={tone} />
            <Column isFlexible>
              <Text role="heading" variant="strong">
                {t(`settings.privacyNotice.topics.${name}.title`)}
              </Text>
            </Column>
          </Row>
          <Text>{t(`settings.privacyNotice.topics.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
