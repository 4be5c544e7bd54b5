import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button, TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { SubmitErrorBanner } from '@/components/form-screen';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { ScrollToViewContext } from '@/components/scroll-body';
import { Segments } from '@/components/segments';
import { Text } from '@/components/text';
import { usePreferences } from '@/lib/preferences';
import { useSessionStore } from '@/lib/session/session-store';
import { SPACING } from '@/theme/tokens';
import { BrandHeading } from './brand-heading';
import { LanguageButton } from './language-button';
import { findPendingResetEmail } from './pending-reset';
import { useMemberSignInForm, useStaffSignInForm } from './sign-in-forms';

const SIGN_IN_TYPES = ['member', 'staff'] as const;
type SignInType = (typeof SIGN_IN_TYPES)[number];

/** Scrolls to the top of the viewport, so that it shows with the fields on a small screen or above the keyboard. */
function SignInError(bannerProps: { error: Error; onRetry(): void }): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} onLayout={() => scrollToView?.(viewRef.current)}>
      <SubmitErrorBanner {...bannerProps} />
    </View>
  );
}

interface SignInCardProps {
  signInType: SignInType;
  onTypeChange(signInType: SignInType): void;
}

/** A component of its own, because react-hook-form renders a form's owner a second time as it mounts. */
function SignInCard({ signInType, onTypeChange }: SignInCardProps): ReactNode {
  const { t } = useTranslation();
  const options = SIGN_IN_TYPES.map((value) => ({ value, label: t(`auth.accountTypes.${value}`) }));
  const forms = { member: useMemberSignInForm(), staff: useStaffSignInForm() };
  const { fields, mutation, onSubmit } = forms[signInType];
  return (
    <Card variant="feature">
      <Segments label={t('auth.accountType')} options={options} value={signInType} onChange={onTypeChange} />
      {mutation.error && <SignInError error={mutation.error} onRetry={onSubmit} />}
      <Column key={signInType} gap="lg">
        {fields}
      </Column>
      <Button label={t('auth.signIn')} isBusy={mutation.isPending || mutation.isSuccess} onPress={onSubmit} />
    </Card>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const lastSignInType = usePreferences((state) => (state.organizationCode ? 'staff' : 'member'));
  const [signInType, setSignInType] = useState<SignInType>(lastSignInType);

  useEffect(() => {
    if (findPendingResetEmail()) router.navigate('/forgot-password');
  }, []);

  return (
    <Screen>
      <LanguageButton />
      <BrandHeading />
      {hasExpired && <Banner icon={Clock} tone="warning" message={t('auth.sessionExpired')} />}
      <SignInCard signInType={signInType} onTypeChange={setSignInType} />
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
