import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { DetailHeader } from '@/components/header';
import { ListRow, type ListRowProps } from '@/components/list-card';
import { Screen } from '@/components/screen';
import { VirtualList } from '@/components/virtual-list';
import { getQueryKey } from '@/lib/api/query-keys';
import { useApiList } from '@/lib/api/use-api-query';
import type { EntryKind } from './entry-kinds';

interface EntryListScreenProps<Entry, Fields> {
  kind: EntryKind<Entry, Fields>;
  getRowProps(entry: Entry): Pick<ListRowProps, 'title' | 'caption' | 'pill'>;
}

export function EntryListScreen<Entry extends { id: string }, Fields>({
  kind: { name, href, icon, tone, api },
  getRowProps,
}: EntryListScreenProps<Entry, Fields>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const entriesQuery = useApiList(api.listEntries, { query: {} });
  const addAction = { label: t(`career.${name}.add`), onPress: () => router.navigate(`${href}/new`) };

  function openEntry(entry: Entry): void {
    // The list holds the whole entry, so its form opens without waiting for a request.
    queryClient.setQueryData<Entry>(getQueryKey(api.getEntry, { params: { id: entry.id } }), entry);
    router.navigate(`${href}/${entry.id}`);
  }

  return (
    <Screen
      layout="list"
      header={<DetailHeader title={t(`career.${name}.title`)} parentHref="/career" />}
      footer={Boolean(entriesQuery.data?.length) && <Button icon={Plus} {...addAction} />}
    >
      <VirtualList
        query={entriesQuery}
        variant="rows"
        empty={{
          icon,
          tone,
          title: t(`career.${name}.empty`),
          message: t(`career.${name}.emptyHint`),
          action: addAction,
        }}
        renderItem={(entry) => (
          <ListRow icon={icon} tone={tone} {...getRowProps(entry)} onPress={() => openEntry(entry)} />
        )}
      />
    </Screen>
  );
}
