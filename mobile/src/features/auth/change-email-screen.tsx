import { authApi } from '@sonbit/contract/auth';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { FormScreen } from '@/components/form-screen';
import { Text } from '@/components/text';
import { PasswordField, TextField } from '@/components/text-field';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount } from '@/lib/session/session-store';
import { showToast } from '@/lib/toast';
import { useZodForm } from '@/lib/use-zod-form';
import { fetchVerifiedAccount } from './fetch-verified-account';
import { CODE_FIELD, EMAIL_FIELD, INTERMEDIATE_FIELD } from './field-presets';

interface ChangeRequest {
  email: string;
  password: string;
}

function AddressStep({ onCodeSent }: { onCodeSent(request: ChangeRequest): void }): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { control, handleSubmit, setFocus, formState } = useZodForm(authApi.requestEmailChange.body, {
    email: '',
    password: '',
  });
  const requestChange = useApiMutation(authApi.requestEmailChange, {
    hasInlineError: true,
    onSuccess: (_, { body }) => onCodeSent(body),
  });
  const submitForm = handleSubmit((body) => requestChange.mutate({ body }));
  return (
    <FormScreen
      title={t('auth.changeEmail.title')}
      parentHref="/privacy"
      submitLabel={t('auth.reset.sendCode')}
      onSubmit={submitForm}
      // Success leads to the next step, and must not close the screen.
      mutation={{ ...requestChange, isSuccess: false }}
      isDirty={formState.isDirty}
    >
      <Text color="muted">{t('auth.changeEmail.intro', { email })}</Text>
      <TextField
        {...EMAIL_FIELD}
        {...INTERMEDIATE_FIELD}
        control={control}
        name="email"
        label={t('auth.changeEmail.newEmail')}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}

function CodeStep({ request }: { request: ChangeRequest }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = request;
  const { control, handleSubmit } = useZodForm(authApi.confirmEmailChange.body, { email, code: '' });
  const resendCode = useApiMutation(authApi.requestEmailChange, {
    onSuccess: () => showToast(t('auth.codeSent')),
  });
  const confirmChange = useApiMutation(authApi.confirmEmailChange, {
    hasInlineError: true,
    lostResponse: { repeatCode: 'wrong_code', recoverResponse: () => fetchVerifiedAccount(session, email) },
    onSuccess(account) {
      setSessionAccount(session, account);
      showToast(t('auth.changeEmail.done'));
    },
  });
  const submitForm = handleSubmit((body) => confirmChange.mutate({ body }));
  return (
    <FormScreen
      title={t('auth.changeEmail.title')}
      parentHref="/privacy"
      submitLabel={t('auth.changeEmail.submit')}
      onSubmit={submitForm}
      mutation={confirmChange}
      isDirty
    >
      <Text color="muted">{t('auth.changeEmail.codeIntro', { email })}</Text>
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
        onPress={() => resendCode.mutate({ body: request })}
      />
    </FormScreen>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const [request, setRequest] = useState<ChangeRequest>();
  return request ? <CodeStep request={request} /> : <AddressStep onCodeSent={setRequest} />;
}
