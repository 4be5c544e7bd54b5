import { authApi, getLoginName, PASSWORD_LIMITS } from '@sonbit/contract/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { FormScreen, type MutationState, SubmitFooter } from '@/components/form-screen';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { PasswordField } from '@/components/text-field';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount } from '@/lib/session/session-store';
import { showToast } from '@/lib/toast';
import { useZodForm } from '@/lib/use-zod-form';
import { confirmPassword } from './confirm-password';
import { INTERMEDIATE_FIELD } from './field-presets';
import { SignOutButton } from './sign-out-button';

interface PasswordForm {
  fields: ReactNode;
  mutation: MutationState;
  isDirty: boolean;
  onSubmit(): void;
}

function usePasswordForm(currentPasswordLabel: string): PasswordForm {
  const { t } = useTranslation();
  const session = useSession();
  const account = useAccount();
  const { control, handleSubmit, setFocus, formState } = useZodForm(authApi.changePassword.body, {
    currentPassword: '',
    newPassword: '',
  });
  const mutation = useApiMutation(authApi.changePassword, {
    hasInlineError: true,
    lostResponse: {
      repeatCode: 'wrong_password',
      recoverResponse: ({ body }) => confirmPassword(getLoginName(account), body.newPassword),
    },
    onSuccess() {
      setSessionAccount(session, { ...account, mustChangePassword: false });
      showToast(t('auth.change.done'));
    },
  });
  const onSubmit = handleSubmit((body) => mutation.mutate({ body }));
  const fields = (
    <Column gap="lg">
      <PasswordField
        {...INTERMEDIATE_FIELD}
        control={control}
        name="currentPassword"
        label={currentPasswordLabel}
        autoComplete="current-password"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', PASSWORD_LIMITS)}
        autoComplete="new-password"
        onSubmitEditing={onSubmit}
      />
    </Column>
  );
  return { fields, mutation, isDirty: formState.isDirty, onSubmit };
}

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { fields, ...formProps } = usePasswordForm(t('auth.change.currentPassword'));
  return (
    <FormScreen
      title={t('auth.change.title')}
      parentHref="/privacy"
      submitLabel={t('auth.change.title')}
      {...formProps}
    >
      <Text color="muted">{t('auth.change.intro')}</Text>
      {fields}
    </FormScreen>
  );
}

/** Replaces the app until a temporary password has been changed. */
export function RequiredPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { fields, mutation, onSubmit } = usePasswordForm(t('auth.change.temporaryPassword'));
  return (
    <Screen footer={<SubmitFooter label={t('auth.change.title')} mutation={mutation} onPress={onSubmit} />}>
      <Column gap="none">
        <Row justify="flex-end">
          <SignOutButton variant="text" />
        </Row>
        <EmptyState
          icon={KeyRound}
          title={t('auth.change.requiredTitle')}
          message={t('auth.change.requiredMessage')}
        />
        {fields}
      </Column>
    </Screen>
  );
}
