import { authApi } from '@sonbit/contract/auth';
import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { SubmitFooter } from '@/components/form-screen';
import { Column, Row } from '@/components/layout';
import { PasswordField, TextField } from '@/components/text-field';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { beginSession } from '@/lib/session/session-store';
import { useZodForm } from '@/lib/use-zod-form';
import { EMAIL_FIELD, LOGIN_NAME_FIELD } from './field-presets';

export function MemberSignInForm(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useZodForm(authApi.signInMember.body, {
    email: '',
    password: '',
  });
  const signIn = useApiMutation(authApi.signInMember, { hasInlineError: true, onSuccess: beginSession });
  const submitForm = handleSubmit((body) => signIn.mutate({ body }));
  return (
    <>
      <TextField
        {...EMAIL_FIELD}
        control={control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <Column gap="xs">
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
        <Row justify="flex-end">
          <TextButton label={t('auth.forgotPassword')} onPress={() => router.navigate('/forgot-password')} />
        </Row>
        <Column>
          <SubmitFooter label={t('auth.signIn')} mutation={signIn} onPress={submitForm} />
        </Column>
      </Column>
    </>
  );
}

export function StaffSignInForm(): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useZodForm(authApi.signInStaff.body, {
    organizationCode: '',
    staffId: '',
    password: '',
  });
  const signIn = useApiMutation(authApi.signInStaff, { hasInlineError: true, onSuccess: beginSession });
  const submitForm = handleSubmit((body) => signIn.mutate({ body }));
  return (
    <>
      <TextField
        {...LOGIN_NAME_FIELD}
        control={control}
        name="organizationCode"
        label={t('auth.organizationCode')}
        icon={Hospital}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('staffId')}
      />
      <TextField
        {...LOGIN_NAME_FIELD}
        control={control}
        name="staffId"
        label={t('auth.staffId')}
        icon={IdCard}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <SubmitFooter label={t('auth.signIn')} mutation={signIn} onPress={submitForm} />
    </>
  );
}
