import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '@/components/icon';
import { IconCaption } from '@/components/icon-caption';
import { ListCardSlice } from '@/components/list-card-slice';
import { Skeleton } from '@/components/skeleton';
import { Touchable } from '@/components/touchable';
import { CompactFontScale } from '@/theme/font-scale';
import { SIZE, SPACING } from '@/theme/tokens';
import { useIsPhoneLandscape } from '@/theme/use-is-narrow';

// Points drawn beyond the viewport.
const DRAW_DISTANCE = 250;
const NO_SCROLL_ANCHORING = { disabled: true };

const styles = StyleSheet.create({
  padded: {
    gap: SPACING.md,
    paddingHorizontal: SIZE.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

interface PositionListProps<Item> {
  /** A new key resets the scroll position. */
  listKey: string;
  /** Undefined shows `fallback`. */
  items: Item[] | undefined;
  /** The item that the viewer is showing. The list opens at it and follows it. */
  currentIndex?: number;
  toolbar: ReactNode;
  /** Omit it for a list that always has an item. */
  empty?: { icon: IconComponent; text: string };
  fallback?: ReactNode;
  footer?: ReactNode;
  renderItem(item: Item, isCurrent: boolean): ReactNode;
  onSelect(item: Item): void;
}

function Rows<Item>(props: Omit<PositionListProps<Item>, 'listKey'>): ReactNode {
  const {
    items,
    currentIndex = -1,
    toolbar,
    empty,
    fallback = <Skeleton shapes={['rows']} />,
    footer,
  } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousIndex = useRef(currentIndex);
  // The row above the current one stays in view.
  const topIndex = currentIndex - 1;

  useEffect(() => {
    const fromIndex = previousIndex.current;
    previousIndex.current = currentIndex;
    if (!listRef.current || currentIndex === fromIndex) return;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    // Playback does not pull back a person who has scrolled away. A seek does.
    const isScrolledAway =
      currentIndex === fromIndex + 1 && (currentIndex < startIndex || fromIndex > endIndex);
    if (!isScrolledAway) void listRef.current.scrollToIndex({ index: Math.max(topIndex, 0) });
  }, [currentIndex, topIndex]);

  function renderRow({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    return (
      <ListCardSlice isFirst={index === 0} isLast={index + 1 === items?.length}>
        <Touchable feedback="highlight" onPress={() => props.onSelect(item)} style={styles.row}>
          {props.renderItem(item, index === currentIndex)}
        </Touchable>
      </ListCardSlice>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderRow}
      initialScrollIndex={topIndex > 0 && !toolbar ? topIndex : undefined}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      ListHeaderComponent={<View>{toolbar}</View>}
      ListEmptyComponent={
        <View style={styles.padded}>{items ? empty && <IconCaption {...empty} /> : fallback}</View>
      }
      ListFooterComponent={<View style={styles.padded}>{footer}</View>}
    />
  );
}

/** A virtualized list of the positions in a lesson: an outline, a transcript, cards or notes. */
export function PositionList<Item>({ listKey, toolbar, ...props }: PositionListProps<Item>): ReactNode {
  // On a turned phone, a pinned toolbar would leave the rows no room.
  const isToolbarPinned = !useIsPhoneLandscape();
  const paddedToolbar = (
    <View style={styles.padded}>
      <CompactFontScale>{toolbar}</CompactFontScale>
    </View>
  );
  return (
    <>
      {isToolbarPinned && paddedToolbar}
      {/* `initialScrollIndex` applies only on mount, so the list is mounted again when its items arrive. */}
      <Rows key={props.items ? listKey : undefined} {...props} toolbar={!isToolbarPinned && paddedToolbar} />
    </>
  );
}
