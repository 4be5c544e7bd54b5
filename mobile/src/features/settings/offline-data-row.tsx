import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-card';
import { Text } from '@/components/text';
import { sumPartBytes } from '@/features/files/saved/saved-item';
import { useSavedItems } from '@/features/files/saved/use-saved-items';
import { useFormatter } from '@/lib/format';
import { useCacheSize } from './offline-data';

export function OfflineDataRow(): ReactNode {
  const { t } = useTranslation();
  const { formatBytes } = useFormatter();
  const savedBytes = sumPartBytes(Object.values(useSavedItems()).flatMap(({ parts }) => parts));
  const cachedBytes = useCacheSize().data ?? 0;
  return (
    <ListRow
      icon={HardDrive}
      tone="warning"
      title={t('offline.title')}
      pill={<Text variant="caption">{formatBytes(savedBytes + cachedBytes)}</Text>}
      onPress={() => router.navigate('/offline-data')}
    />
  );
}
