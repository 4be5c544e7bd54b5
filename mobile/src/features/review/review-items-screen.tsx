import { countDaysBetween } from '@sonbit/contract/dates';
import { type ReviewItem, reviewApi } from '@sonbit/contract/review';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { ListRow } from '@/components/list-card';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { useApiList } from '@/lib/api/use-api-query';
import { getLocalToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { describeMaterial, describeSourceType, SOURCE_ICONS } from './item-labels';
import { RemoveItemSheet } from './remove-item-sheet';

// Enough for the three lines of a row's title. Laying out a whole note for each row would slow the list.
const PREVIEW_LENGTH = 300;

function ItemRow({ item, onRemove }: { item: ReviewItem; onRemove(): void }): ReactNode {
  const { t } = useTranslation();
  const { sourceType, sourceId, prompt, material, course } = item;
  const origin = material ? describeMaterial(t, material) : course?.title;
  // A page or a moment has no text of its own.
  const title = origin && sourceId === material?.id ? origin : prompt.slice(0, PREVIEW_LENGTH).trim();
  return (
    <ListRow
      icon={SOURCE_ICONS[sourceType]}
      tone="violet"
      title={title}
      caption={origin && origin !== title ? origin : describeSourceType(t, item)}
      action={<IconButton icon={Trash} label={t('review.remove')} color="muted" isPlain onPress={onRemove} />}
    />
  );
}

export function ReviewItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatter();
  const query = useApiList(reviewApi.listItems, { query: {} });
  const [itemToRemove, setItemToRemove] = useState<ReviewItem>();
  const today = getLocalToday();

  function describeDueDate({ dueDate }: ReviewItem): string {
    if (dueDate <= today) return t('review.dueToday');
    if (countDaysBetween(today, dueDate) === 1) return t('review.dueTomorrow');
    return t('review.dueOn', { date: formatDateWithWeekday(dueDate) });
  }

  return (
    <Screen layout="list" header={<DetailHeader title={t('review.allItems')} parentHref="/review" />}>
      <VirtualList
        query={query}
        variant="rows"
        getGroupTitle={describeDueDate}
        renderItem={(item) => <ItemRow item={item} onRemove={() => setItemToRemove(item)} />}
        empty={{
          icon: Repeat,
          title: t('review.emptyHint'),
          action: { label: t('learning.browseMaterials'), onPress: () => router.navigate('/materials') },
        }}
      />
      {itemToRemove && <RemoveItemSheet item={itemToRemove} onClose={() => setItemToRemove(undefined)} />}
    </Screen>
  );
}
