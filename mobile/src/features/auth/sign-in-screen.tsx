import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { Button, TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { SubmitErrorBanner } from '@/components/form-screen';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Segments } from '@/components/segments';
import { Text } from '@/components/text';
import { useSessionStore } from '@/lib/session/session-store';
import { SPACING } from '@/theme/tokens';
import { BrandHeading } from './brand-heading';
import { LanguageButton } from './language-button';
import { useMemberSignInForm, useStaffSignInForm } from './sign-in-forms';

const SIGN_IN_TYPES = ['member', 'staff'] as const;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const [signInType, setSignInType] = useState<(typeof SIGN_IN_TYPES)[number]>('member');
  const options = SIGN_IN_TYPES.map((value) => ({ value, label: t(`auth.accountTypes.${value}`) }));
  const forms = { member: useMemberSignInForm(), staff: useStaffSignInForm() };
  const { fields, mutation, onSubmit } = forms[signInType];

  // Pinned, because a small screen or the keyboard can hide the end of the form.
  const errorBanner = mutation.error && <SubmitErrorBanner error={mutation.error} onRetry={onSubmit} />;
  return (
    <Screen footer={errorBanner}>
      <LanguageButton />
      <BrandHeading />
      {hasExpired && <Banner icon={Clock} tone="warning" message={t('auth.sessionExpired')} />}
      <Card variant="feature">
        <Segments
          label={t('auth.accountType')}
          options={options}
          value={signInType}
          onChange={setSignInType}
        />
        <Column key={signInType} gap="lg">
          {fields}
        </Column>
        <Button
          label={t('auth.signIn')}
          isBusy={mutation.isPending || mutation.isSuccess}
          onPress={onSubmit}
        />
      </Card>
      {signInType === 'member' ? (
        <Row gap="sm" justify="center" isWrapping>
          <Text variant="caption">{t('auth.newHere')}</Text>
          <TextButton label={t('auth.createAccount')} onPress={() => router.navigate('/sign-up')} />
        </Row>
      ) : (
        <Text variant="caption" isCentered style={{ padding: SPACING.md }}>
          {t('auth.staffPasswordHint')}
        </Text>
      )}
    </Screen>
  );
}
