import { Fragment, type ReactNode } from 'react';
import type { Action } from './banner';
import { TextButton } from './button';
import { ListCard, ListRow, type ListRowProps } from './list-card';

const PREVIEW_ROW_COUNT = 2;

interface PreviewListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactNode;
  /** Explains an empty list, and leads to the next action. */
  emptyRow: ListRowProps;
  /** Opens the whole list. */
  action: Action;
}

/** The first rows of a list, for a section of the Work tab. */
export function PreviewList<Item extends { id: string }>({
  items,
  renderItem,
  emptyRow,
  action,
}: PreviewListProps<Item>): ReactNode {
  return (
    <ListCard>
      {items.slice(0, PREVIEW_ROW_COUNT).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {items.length > 0 ? <TextButton {...action} /> : <ListRow {...emptyRow} />}
    </ListCard>
  );
}
