import { learningApi } from '@sonbit/contract/learning';
import { router } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { useApiList } from '@/lib/api/use-api-query';
import { getHistoryKey, HistoryRow } from './history-row';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const historyQuery = useApiList(learningApi.listHistory, { query: {} });
  const action = { label: t('learning.browseMaterials'), onPress: () => router.navigate('/materials') };
  return (
    <Screen
      layout="list"
      header={<DetailHeader title={t('learning.progress.history')} parentHref="/progress" />}
    >
      <VirtualList
        query={historyQuery}
        variant="rows"
        getKey={getHistoryKey}
        renderItem={(entry) => <HistoryRow entry={entry} />}
        empty={{ icon: RotateCcwClock, title: t('learning.progress.emptyHistory'), action }}
      />
    </Screen>
  );
}
