import { authApi } from '@sonbit/contract/auth';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { getNoteStore } from '@/features/notes/queries';
import { sendPendingWrites } from '@/features/shell/pending-writes';
import { logFailure } from '@/lib/log';
import type { Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { endSession } from '@/lib/session/session-store';
import { showErrorToast } from '@/lib/toast';

// A stalled connection must not keep an account signed in on a shared device.
const SYNC_TIMEOUT_MS = 8000;
const REVOCATION_TIMEOUT_MS = 3000;

/** Works offline too: the token is deleted from the device, and expires on the server by itself. */
async function signOut(session: Session): Promise<void> {
  await session.api
    .call(authApi.signOut, {}, { timeout: REVOCATION_TIMEOUT_MS })
    .catch(logFailure('Token revocation'));
  await endSession(session, 'signed-out');
}

/** Signs out unless that would discard notes. Returns the number of such notes. */
async function signOutIfSynced(session: Session): Promise<number> {
  await Promise.race([
    sendPendingWrites(session),
    new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS)),
  ]);
  const unsentCount = await getNoteStore(session).countUnsent();
  if (unsentCount === 0) await signOut(session);
  return unsentCount;
}

export function SignOutButton({ variant }: { variant: 'solid' | 'secondary' | 'text' }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const safeSignOut = useMutation({ mutationFn: signOutIfSynced, onError: showErrorToast });
  const forcedSignOut = useMutation({ mutationFn: signOut, onError: showErrorToast });
  const unsentCount = safeSignOut.data ?? 0;
  const buttonProps = {
    icon: LogOut,
    label: t('auth.signOut'),
    isBusy: safeSignOut.isPending,
    onPress: () => safeSignOut.mutate(session),
  };
  return (
    <>
      {variant === 'text' ? (
        <TextButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} variant={variant} tone={variant === 'solid' ? 'primary' : 'danger'} />
      )}
      {unsentCount > 0 && (
        <ConfirmSheet
          title={t('auth.unsent.title')}
          message={t('auth.unsent.message', { count: unsentCount })}
          confirmLabel={t('auth.unsent.confirm')}
          cancelLabel={t('auth.unsent.cancel')}
          isBusy={forcedSignOut.isPending}
          onConfirm={() => forcedSignOut.mutate(session)}
          onClose={safeSignOut.reset}
        />
      )}
    </>
  );
}
