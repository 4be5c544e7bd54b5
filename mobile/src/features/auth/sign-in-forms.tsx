import { authApi } from '@sonbit/contract/auth';
import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import type { MutationState } from '@/components/form-screen';
import { Column, Row } from '@/components/layout';
import { PasswordField, TextField } from '@/components/text-field';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { usePreferences } from '@/lib/preferences';
import { beginSession } from '@/lib/session/session-store';
import { useZodForm } from '@/lib/use-zod-form';
import { SPACING } from '@/theme/tokens';
import { EMAIL_FIELD, INTERMEDIATE_FIELD, LOGIN_NAME_FIELD } from './field-presets';

interface SignInForm {
  fields: ReactNode;
  mutation: MutationState;
  onSubmit(): void;
}

export function useMemberSignInForm(): SignInForm {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, reset, setFocus } = useZodForm(authApi.signInMember.body, {
    email: '',
    password: '',
  });
  const mutation = useApiMutation(authApi.signInMember, { hasInlineError: true, onSuccess: beginSession });
  const onSubmit = handleSubmit((body) => mutation.mutate({ body }));

  function openPasswordReset(): void {
    const email = getValues('email');
    // After the reset, the typed password and its error would be out of date.
    reset({ email, password: '' });
    mutation.reset();
    router.navigate({ pathname: '/forgot-password', params: { email } });
  }

  const fields = (
    <>
      <TextField
        {...EMAIL_FIELD}
        {...INTERMEDIATE_FIELD}
        control={control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      {/* The link's touch target supplies most of the spacing below it. */}
      <Column gap="xs" style={{ marginBottom: -SPACING.md }}>
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={onSubmit}
        />
        <Row justify="flex-end">
          <TextButton label={t('auth.forgotPassword')} onPress={openPasswordReset} />
        </Row>
      </Column>
    </>
  );
  return { fields, mutation, onSubmit };
}

export function useStaffSignInForm(): SignInForm {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useZodForm(authApi.signInStaff.body, {
    organizationCode: usePreferences.getState().organizationCode ?? '',
    staffId: '',
    password: '',
  });
  const mutation = useApiMutation(authApi.signInStaff, { hasInlineError: true, onSuccess: beginSession });
  const onSubmit = handleSubmit((body) => mutation.mutate({ body }));
  const fields = (
    <>
      <TextField
        {...LOGIN_NAME_FIELD}
        {...INTERMEDIATE_FIELD}
        control={control}
        name="organizationCode"
        label={t('auth.organizationCode')}
        icon={Hospital}
        onSubmitEditing={() => setFocus('staffId')}
      />
      <TextField
        {...LOGIN_NAME_FIELD}
        {...INTERMEDIATE_FIELD}
        control={control}
        name="staffId"
        label={t('auth.staffId')}
        icon={IdCard}
        autoComplete="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={onSubmit}
      />
    </>
  );
  return { fields, mutation, onSubmit };
}
