import { authApi } from '@sonbit/contract/auth';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { FormScreen } from '@/components/form-screen';
import { TextField } from '@/components/text-field';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount } from '@/lib/session/session-store';
import { showToast } from '@/lib/toast';
import { useZodForm } from '@/lib/use-zod-form';
import { CODE_FIELD } from './field-presets';

export function VerifyEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = useAccount();
  const { control, handleSubmit } = useZodForm(authApi.verifyEmail.body, { code: '' });
  const resendCode = useApiMutation(authApi.resendVerificationCode, {
    onSuccess: () => showToast(t('auth.codeSent')),
  });
  const verifyEmail = useApiMutation(authApi.verifyEmail, {
    hasInlineError: true,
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
      mutation={verifyEmail}
      isDirty={false}
    >
      <EmptyState
        icon={MailCheck}
        title={t('auth.verify.heading')}
        message={t('auth.verify.message', { email })}
      />
      <TextField
        {...CODE_FIELD}
        control={control}
        name="code"
        label={t('auth.code')}
        onSubmitEditing={submitForm}
      />
      <TextButton
        label={t('auth.resendCode')}
        isBusy={resendCode.isPending}
        onPress={() => resendCode.mutate({})}
      />
    </FormScreen>
  );
}
