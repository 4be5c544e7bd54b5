import List from 'lucide-react-native/icons/list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListModal } from '@/components/list-modal';
import { Segments } from '@/components/segments';
import { Text } from '@/components/text';
import { SPACING } from '@/theme/tokens';
import { PositionField } from '../position-field';
import { PositionList } from '../position-list';
import type { OutlineEntry, PageChange } from './bridge-messages';

const MAX_INDENT_DEPTH = 4;

export interface PageNote {
  text: string;
  /** The zero-based page. */
  position: number;
}

interface ContentsModalProps {
  currentPage: PageChange;
  /** Undefined while it loads. */
  outline: OutlineEntry[] | undefined;
  /** In page order. */
  notes: PageNote[] | undefined;
  footer: ReactNode;
  onSelectPage(pageIndex: number): void;
  onClose(): void;
}

function renderEntry({ title, depth, pageIndex }: OutlineEntry, isCurrent: boolean): ReactNode {
  const marginLeft = Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg;
  return (
    <>
      <Text
        variant={isCurrent ? 'strong' : 'body'}
        color={isCurrent ? 'primary' : 'ink'}
        numberOfLines={3}
        style={{ flex: 1, marginLeft }}
      >
        {title}
      </Text>
      <Text variant="caption">{pageIndex + 1}</Text>
    </>
  );
}

/** Covers the reader without unmounting its WebView. */
export function ContentsModal({
  currentPage,
  outline,
  notes,
  footer,
  onSelectPage,
  onClose,
}: ContentsModalProps): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<'outline' | 'myNotes'>(
    notes?.length && !outline?.length ? 'myNotes' : 'outline',
  );
  const noteEntries = useMemo(
    () => notes?.map(({ text, position }) => ({ title: text, depth: 0, pageIndex: position })),
    [notes],
  );
  const listsByTab = {
    outline: {
      items: outline,
      currentIndex: outline?.findLastIndex(({ pageIndex }) => pageIndex <= currentPage.pageIndex),
      empty: { icon: List, text: t('files.noOutline') },
    },
    myNotes: { items: noteEntries, empty: { icon: NotebookPen, text: t('files.noNotes') } },
  };
  const tabs = (['outline', 'myNotes'] as const).map((value) => ({ value, label: t(`files.${value}`) }));

  function selectPage(pageIndex: number): void {
    onClose();
    onSelectPage(pageIndex);
  }

  const { pageCount } = currentPage;
  const toolbar = (
    <>
      <PositionField
        label={t('files.pageRange', { pageCount })}
        errorMessage={t('files.invalidPage', { pageCount })}
        count={pageCount}
        onSelect={selectPage}
      />
      {notes && <Segments label={t('files.contents')} options={tabs} value={tab} onChange={setTab} />}
    </>
  );
  return (
    <ListModal title={t('files.contents')} footer={footer} onClose={onClose}>
      <PositionList
        listKey={tab}
        {...listsByTab[tab]}
        toolbar={toolbar}
        renderItem={renderEntry}
        onSelect={({ pageIndex }) => selectPage(pageIndex)}
      />
    </ListModal>
  );
}
