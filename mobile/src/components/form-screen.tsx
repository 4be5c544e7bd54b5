import { useIsMutating } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionFailure } from '@/lib/api/request-error';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { ConfirmSheet } from './confirm-sheet';
import { DoubleTapGuard } from './double-tap-guard';
import { FormLockContext } from './form-lock';
import { DetailHeader } from './header';
import { Column } from './layout';
import { Screen } from './screen';

export function DiscardChangesSheet(props: { onConfirm(): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}

/** Marks a mutation that is still producing a form's input. No form submits while one runs. */
export const FORM_INPUT_MUTATION_KEY = ['form-input'];

export interface MutationState {
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
  /** Stops a pending submission. Returns false if its write is already sent. */
  tryCancel?(): boolean;
}

interface SubmitFooterProps {
  label: string;
  tone?: 'primary' | 'danger';
  mutation: MutationState;
  onPress(): void;
}

/** The reason that a submission failed. It offers Retry when the server was not reached. */
export function SubmitErrorBanner({ error, onRetry }: { error: Error | null; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  return <ErrorBanner error={error} action={isConnectionFailure(error) ? retryAction : undefined} />;
}

/** A submit button under the reason for its last failure. It stays busy after success, as the screen closes. */
export function SubmitFooter({ mutation, ...buttonProps }: SubmitFooterProps): ReactNode {
  const isInputPending = useIsMutating({ mutationKey: FORM_INPUT_MUTATION_KEY }) > 0;
  return (
    <>
      <SubmitErrorBanner error={mutation.error} onRetry={buttonProps.onPress} />
      <Button {...buttonProps} isBusy={isInputPending || mutation.isPending || mutation.isSuccess} />
    </>
  );
}

interface FormScreenProps {
  title: string;
  parentHref: string;
  headerTrailing?: ReactNode;
  submitLabel: string;
  onSubmit(): void;
  /** The state of the request. On success the screen closes, or is replaced by `successHref`. */
  mutation: MutationState;
  successHref?: string;
  /** Leaving asks first while this is set. */
  isDirty: boolean;
  children: ReactNode;
}

/** A full-screen form. A failure shows above the pinned submit button, and the input stays. */
export function FormScreen({
  title,
  parentHref,
  headerTrailing,
  submitLabel,
  onSubmit,
  mutation,
  successHref,
  isDirty,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !mutation.isSuccess, ({ data }) => {
    // A write that is already sent may still be stored, so it cannot be offered for discarding.
    if (mutation.isPending && !mutation.tryCancel?.()) showToast(t('common.discard.stillSaving'), 'primary');
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    if (!mutation.isSuccess) return;
    if (successHref) router.replace(successHref);
    else navigateBack(parentHref);
  }, [mutation.isSuccess, successHref, parentHref]);

  return (
    <Screen
      header={<DetailHeader title={title} parentHref={parentHref} trailing={headerTrailing} isModal />}
      footer={
        <DoubleTapGuard>
          <SubmitFooter label={submitLabel} mutation={mutation} onPress={onSubmit} />
        </DoubleTapGuard>
      }
    >
      <FormLockContext value={mutation.isPending}>
        <Column gap="lg">{children}</Column>
      </FormLockContext>
      {blockedAction && (
        <DiscardChangesSheet
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
