import { authApi } from '@sonbit/contract/auth';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FormScreen } from '@/components/form-screen';
import { Column } from '@/components/layout';
import { TextField } from '@/components/text-field';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount } from '@/lib/session/session-store';
import { showToast } from '@/lib/toast';
import { useZodForm } from '@/lib/use-zod-form';
import { fetchVerifiedAccount } from './fetch-verified-account';
import { CODE_FIELD } from './field-presets';

/** `codeSent` is a route parameter: `'true'`, `'false'`, or absent when the app does not know. */
function DeliveryNotice({ codeSent }: { codeSent: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  if (codeSent === 'false') {
    return (
      <EmptyState
        icon={MailWarning}
        tone="warning"
        title={t('auth.verify.notSentHeading')}
        message={t('auth.verify.notSentMessage', { email })}
      />
    );
  }
  const messageKey = codeSent === 'true' ? 'auth.verify.message' : 'auth.verify.requestMessage';
  return <EmptyState icon={MailCheck} title={t('auth.verify.heading')} message={t(messageKey, { email })} />;
}

export function VerifyEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { email, verified } = useAccount();
  const { codeSent } = useLocalSearchParams<{ codeSent?: string }>();
  const isFocused = useIsFocused();
  const { control, handleSubmit } = useZodForm(authApi.verifyEmail.body, { code: '' });
  const resendCode = useApiMutation(authApi.resendVerificationCode, {
    onSuccess: () => showToast(t('auth.codeSent')),
  });
  const verifyEmail = useApiMutation(authApi.verifyEmail, {
    hasInlineError: true,
    lostResponse: { repeatCode: 'wrong_code', recoverResponse: () => fetchVerifiedAccount(session, email) },
    onSuccess(account) {
      setSessionAccount(session, account);
      showToast(t('auth.verify.done'));
    },
  });
  const submitForm = handleSubmit((body) => verifyEmail.mutate({ body }));

  return (
    <FormScreen
      title={t('auth.verify.title')}
      parentHref="/me"
      submitLabel={t('auth.verify.submit')}
      onSubmit={submitForm}
      // Changing the address also verifies the account, so the screen closes on returning from there.
      mutation={{ ...verifyEmail, isSuccess: verified && isFocused }}
      isDirty={false}
    >
      <DeliveryNotice codeSent={resendCode.isSuccess ? 'true' : codeSent} />
      <TextField
        {...CODE_FIELD}
        control={control}
        name="code"
        label={t('auth.code')}
        onSubmitEditing={submitForm}
      />
      <Column gap="none">
        <TextButton
          label={t('auth.resendCode')}
          isBusy={resendCode.isPending}
          onPress={() => resendCode.mutate({})}
        />
        <TextButton label={t('auth.changeEmail.title')} onPress={() => router.navigate('/change-email')} />
      </Column>
    </FormScreen>
  );
}
