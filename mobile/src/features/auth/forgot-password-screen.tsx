import { authApi, PASSWORD_LIMITS } from '@sonbit/contract/auth';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { FormScreen, SubmitFooter } from '@/components/form-screen';
import { DetailHeader } from '@/components/header';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { PasswordField, TextField } from '@/components/text-field';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { showToast } from '@/lib/toast';
import { useZodForm } from '@/lib/use-zod-form';
import { confirmPassword } from './confirm-password';
import { CODE_FIELD, EMAIL_FIELD } from './field-presets';
import { clearPendingReset, findPendingResetEmail, savePendingReset } from './pending-reset';

function EmailStep({ onCodeSent }: { onCodeSent(email: string): void }): ReactNode {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, handleSubmit } = useZodForm(authApi.requestPasswordReset.body, { email });
  const requestCode = useApiMutation(authApi.requestPasswordReset, {
    hasInlineError: true,
    onSuccess(_, { body }) {
      savePendingReset(body.email);
      onCodeSent(body.email);
    },
  });
  const submitForm = handleSubmit((body) => requestCode.mutate({ body }));
  return (
    <Screen
      header={<DetailHeader title={t('auth.reset.title')} parentHref="/sign-in" isModal />}
      footer={<SubmitFooter label={t('auth.reset.sendCode')} mutation={requestCode} onPress={submitForm} />}
    >
      <Column gap="lg">
        <Text color="muted">{t('auth.reset.emailIntro')}</Text>
        <TextField
          {...EMAIL_FIELD}
          control={control}
          name="email"
          label={t('auth.email')}
          onSubmitEditing={submitForm}
        />
      </Column>
    </Screen>
  );
}

function NewPasswordStep({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(authApi.resetPassword.body, {
    email,
    code: '',
    password: '',
  });
  const resendCode = useApiMutation(authApi.requestPasswordReset, {
    onSuccess() {
      savePendingReset(email);
      showToast(t('auth.codeSent'));
    },
  });
  const resetPassword = useApiMutation(authApi.resetPassword, {
    hasInlineError: true,
    lostResponse: {
      repeatCode: 'wrong_code',
      recoverResponse: ({ body }) => confirmPassword({ email }, body.password),
    },
    onSuccess: () => showToast(t('auth.reset.done')),
  });
  const submitForm = handleSubmit((body) => resetPassword.mutate({ body }));
  return (
    <FormScreen
      title={t('auth.reset.title')}
      parentHref="/sign-in"
      submitLabel={t('auth.reset.submit')}
      onSubmit={submitForm}
      mutation={resetPassword}
      isDirty={formState.isDirty}
    >
      <Text color="muted">{t('auth.reset.codeIntro', { email })}</Text>
      <TextField {...CODE_FIELD} control={control} name="code" label={t('auth.code')} />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', PASSWORD_LIMITS)}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <TextButton
        label={t('auth.resendCode')}
        isBusy={resendCode.isPending}
        onPress={() => resendCode.mutate({ body: { email } })}
      />
    </FormScreen>
  );
}

export function ForgotPasswordScreen(): ReactNode {
  const [email, setEmail] = useState(findPendingResetEmail);
  // Closing the screen ends the reset, whether or not it succeeded.
  useEffect(() => clearPendingReset, []);
  return email ? <NewPasswordStep email={email} /> : <EmailStep onCodeSent={setEmail} />;
}
