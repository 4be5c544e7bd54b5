import { authApi } from '@sonbit/contract/auth';
import i18next from 'i18next';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { SubmitFooter } from '@/components/form-screen';
import { DetailHeader } from '@/components/header';
import { Column } from '@/components/layout';
import { Screen } from '@/components/screen';
import { PasswordField } from '@/components/text-field';
import { isOutcomeUnknown } from '@/lib/api/request-error';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import type { Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { endSession, useSessionStore } from '@/lib/session/session-store';
import { showToast } from '@/lib/toast';
import { useZodForm } from '@/lib/use-zod-form';

function finishDeletion(session: Session): Promise<void> {
  showToast(i18next.t('auth.delete.done'));
  return endSession(session, 'signed-out');
}

/** A deletion revokes the token. So after one whose response was lost, a 401 on any request confirms it. */
function useLostDeletionResponse(deletionError: Error | null): void {
  const session = useSession();
  const [hasLostResponse, setHasLostResponse] = useState(false);
  if (!hasLostResponse && isOutcomeUnknown(deletionError)) setHasLostResponse(true);
  useEffect(() => {
    if (!hasLostResponse) return;
    return useSessionStore.subscribe(({ hasExpired }) => {
      if (hasExpired) void finishDeletion(session);
    });
  }, [hasLostResponse, session]);
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { control, handleSubmit } = useZodForm(authApi.deleteAccount.body, { password: '' });
  const deleteAccount = useApiMutation(authApi.deleteAccount, {
    hasInlineError: true,
    onSuccess: () => finishDeletion(session),
  });
  useLostDeletionResponse(deleteAccount.error);
  const submitForm = handleSubmit((body) => deleteAccount.mutate({ body }));

  return (
    <Screen
      header={<DetailHeader title={t('auth.delete.title')} parentHref="/privacy" isModal />}
      footer={
        <SubmitFooter
          label={t('auth.delete.submit')}
          tone="danger"
          mutation={deleteAccount}
          onPress={submitForm}
        />
      }
    >
      <Column gap="lg">
        <EmptyState
          icon={UserX}
          tone="danger"
          title={t('auth.delete.heading')}
          message={t('auth.delete.message')}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
        />
      </Column>
    </Screen>
  );
}
