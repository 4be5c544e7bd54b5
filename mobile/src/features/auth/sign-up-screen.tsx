import { authApi, PASSWORD_LIMITS } from '@sonbit/contract/auth';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { FormScreen } from '@/components/form-screen';
import { Text } from '@/components/text';
import { PasswordField, TextField } from '@/components/text-field';
import { useApi } from '@/lib/api/api-provider';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { usePendingLink } from '@/lib/pending-link';
import { beginSession } from '@/lib/session/session-store';
import { useZodForm } from '@/lib/use-zod-form';
import { EMAIL_FIELD, INTERMEDIATE_FIELD } from './field-presets';

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { control, handleSubmit, setFocus, formState } = useZodForm(authApi.signUp.body, {
    displayName: '',
    email: '',
    password: '',
  });
  const signUp = useApiMutation(authApi.signUp, {
    hasInlineError: true,
    lostResponse: {
      repeatCode: 'email_in_use',
      recoverResponse: (input) => api.call(authApi.signInMember, input),
    },
    onSuccess({ codeSent, ...credentials }) {
      const query = codeSent === undefined ? '' : `?codeSent=${codeSent}`;
      usePendingLink.setState({ modalRoute: `/verify-email${query}` });
      return beginSession(credentials);
    },
  });
  const submitForm = handleSubmit((body) => signUp.mutate({ body }));

  return (
    <FormScreen
      title={t('auth.createAccount')}
      parentHref="/sign-in"
      submitLabel={t('auth.signUp')}
      onSubmit={submitForm}
      mutation={signUp}
      isDirty={formState.isDirty}
    >
      <Text color="muted">{t('auth.signUpIntro')}</Text>
      <TextField
        {...INTERMEDIATE_FIELD}
        control={control}
        name="displayName"
        label={t('auth.name')}
        icon={User}
        autoComplete="name"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        {...EMAIL_FIELD}
        {...INTERMEDIATE_FIELD}
        control={control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', PASSWORD_LIMITS)}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <TextButton
        icon={ShieldCheck}
        label={t('settings.privacyNotice.title')}
        onPress={() => router.navigate('/privacy-notice')}
      />
    </FormScreen>
  );
}
