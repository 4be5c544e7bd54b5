import { useMutation } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useSession } from '@/lib/session/session-provider';
import { removeSavedItem } from './saved-items';

interface RemoveItemSheetProps {
  route: string;
  title: string;
  onClose(): void;
}

export function RemoveItemSheet({ route, title, onClose }: RemoveItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const removeItem = useMutation({ mutationFn: () => removeSavedItem(session, route), onSuccess: onClose });
  return (
    <ConfirmSheet
      icon={HardDrive}
      title={t('offline.remove.title')}
      message={t('offline.remove.message', { title })}
      confirmLabel={t('offline.remove.confirm')}
      isBusy={removeItem.isPending}
      error={removeItem.error}
      onConfirm={() => removeItem.mutate()}
      onClose={onClose}
    />
  );
}
