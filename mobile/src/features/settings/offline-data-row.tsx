import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListRow } from '@/components/list-card';
import { Text } from '@/components/text';
import { getFileCache } from '@/features/files/file-cache';
import { useFormatter } from '@/lib/format';
import type { Session } from '@/lib/session/session';
import { useSession } from '@/lib/session/session-provider';
import { QUERY_KEY_PREFIX } from '@/lib/storage/query-persistence';
import { useDisclosure } from '@/lib/use-disclosure';

async function measureOfflineData(session: Session): Promise<number> {
  const items = [
    ...(await session.storage.cache.readEntries(QUERY_KEY_PREFIX)),
    ...(await getFileCache(session).listFiles()),
  ];
  return items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Removes cached responses and saved files. Notes are stored apart from both, and stay readable offline. */
async function clearOfflineData(session: Session): Promise<void> {
  session.queryClient.removeQueries({ type: 'inactive' });
  await Promise.all([session.storage.cache.clear(QUERY_KEY_PREFIX), getFileCache(session).removeAllFiles()]);
  // Stores the ID card and the upcoming bookings again, now or on reconnect.
  void session.queryClient.invalidateQueries({ type: 'active' });
}

export function OfflineDataRow(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const session = useSession();
  const sheet = useDisclosure();
  const sizeQuery = useQuery({
    queryKey: ['offline-data-size'],
    queryFn: () => measureOfflineData(session),
    networkMode: 'always',
    subscribed: useIsFocused(),
    meta: { isTransient: true },
  });
  const clearData = useMutation({
    mutationFn: clearOfflineData,
    onSuccess: () => sizeQuery.refetch().then(sheet.close),
  });

  return (
    <>
      <ListRow
        icon={HardDrive}
        tone="warning"
        title={t('settings.offlineData.title')}
        pill={<Text variant="caption">{formatBytes(sizeQuery.data ?? 0)}</Text>}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          icon={HardDrive}
          title={t('settings.offlineData.clearTitle')}
          message={t('settings.offlineData.clearMessage')}
          confirmLabel={t('settings.offlineData.clear')}
          isBusy={clearData.isPending}
          error={clearData.error}
          onConfirm={() => clearData.mutate(session)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
