import { authApi } from '@sonbit/contract/auth';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { getNoteStore } from '@/features/notes/note-store';
import { logFailure } from '@/lib/log';
import { getOutbox } from '@/lib/outbox/outbox';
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

interface UnsentWork {
  noteCount: number;
}

/** Signs out unless that would discard something. Returns what is unsent, or null after signing out. */
async function signOutIfSynced(session: Session): Promise<UnsentWork | null> {
  const outbox = getOutbox(session);
  await Promise.race([outbox.flush(), new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS))]);
  const noteCount = await getNoteStore(session).countUnsent();
  if (noteCount > 0 || Object.keys(await outbox.getEntries()).length > 0) return { noteCount };
  await signOut(session);
  return null;
}

export function SignOutButton({ variant }: { variant: 'solid' | 'secondary' | 'text' }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const safeSignOut = useMutation({ mutationFn: signOutIfSynced, onError: showErrorToast });
  const forcedSignOut = useMutation({ mutationFn: signOut, onError: showErrorToast });
  const unsentWork = safeSignOut.data;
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
      {unsentWork && (
        <ConfirmSheet
          title={t('auth.unsent.title')}
          message={
            unsentWork.noteCount > 0
              ? t('auth.unsent.notes', { count: unsentWork.noteCount })
              : t('auth.unsent.progress')
          }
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
