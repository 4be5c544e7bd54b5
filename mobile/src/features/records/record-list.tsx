import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VirtualList } from '@/components/virtual-list';

/** A list that only the organization adds to, so its empty state offers to check again. */
export function RecordList<Item extends { id: string }>({
  empty,
  ...listProps
}: ComponentProps<typeof VirtualList<Item>>): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('records.checkAgain'), onPress: listProps.query.refetch };
  return <VirtualList {...listProps} empty={{ ...empty, message: t('records.emptyHint'), action }} />;
}
