import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { CompactFontScale } from '@/theme/font-scale';
import { useTheme } from '@/theme/theme-provider';
import { SIZE, SPACING } from '@/theme/tokens';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { ListCardSlice } from './list-card-slice';
import { getVisibleData, QueryFallback, type QueryResult, RefreshErrorBanner } from './query-state';
import type { SkeletonShape } from './skeleton';
import { Text } from './text';
import { useRefreshControl } from './use-refresh-control';

const styles = StyleSheet.create({
  padded: { gap: SPACING.sm, paddingHorizontal: SIZE.gutter, paddingTop: SPACING.md },
  fallback: { flexGrow: 1, paddingBottom: SPACING.xl },
  footer: { padding: SPACING.md },
});

// New rows arrive at the top and must be seen, so the scroll position is not anchored to old ones.
const NO_SCROLL_ANCHORING = { disabled: true };

// Points drawn beyond the viewport. This is the default on a phone; a browser's is twice as much.
const DRAW_DISTANCE = 250;

export interface ListQuery<Item> extends QueryResult<Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?(): Promise<unknown>;
}

interface VirtualListProps<Item> {
  query: ListQuery<Item>;
  /** `rows` joins `ListRow` items into one card per group. `cards` spaces separate cards. */
  variant: 'rows' | 'cards';
  renderItem(item: Item): ReactNode;
  /** Consecutive items with the same title form a group under that heading. */
  getGroupTitle?(item: Item): string;
  /** Controls that stay above the list, such as a search field and filters. */
  toolbar?: ReactNode;
  /** Content above the first item that scrolls with the list. */
  header?: ReactNode;
  empty: EmptyStateProps;
  skeleton?: SkeletonShape[];
  /** Scrolls back to the top when this value changes. */
  scrollResetKey?: string;
  /** Defaults to the item's id. */
  getKey?(item: Item, index: number): string;
}

/** The body of a `Screen` with the `list` layout. It mounts only the rows near the viewport. */
export function VirtualList<Item extends { id: string }>({
  query,
  variant,
  renderItem,
  getGroupTitle,
  toolbar,
  header,
  empty,
  skeleton,
  scrollResetKey,
  getKey = (item) => item.id,
}: VirtualListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  const items = getVisibleData(query);

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function isInGroup(item: Item | undefined, groupTitle: string | undefined): boolean {
    return item !== undefined && getGroupTitle?.(item) === groupTitle;
  }

  function renderCell({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const groupTitle = getGroupTitle?.(item);
    const isFirst = !isInGroup(items?.[index - 1], groupTitle);
    const isLast = !isInGroup(items?.[index + 1], groupTitle);
    return (
      <>
        {isFirst && groupTitle ? (
          <Text role="heading" variant="label" style={styles.padded}>
            {groupTitle}
          </Text>
        ) : null}
        {variant === 'rows' ? (
          <ListCardSlice isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </ListCardSlice>
        ) : (
          <View style={styles.padded}>{renderItem(item)}</View>
        )}
      </>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <>
      {toolbar ? (
        <View style={styles.padded}>
          <CompactFontScale>{toolbar}</CompactFontScale>
        </View>
      ) : null}
      {items && query.error && (
        <View style={styles.padded}>
          <RefreshErrorBanner query={query} />
        </View>
      )}
      {items?.length ? (
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={getKey}
          renderItem={renderCell}
          drawDistance={DRAW_DISTANCE}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          ListHeaderComponent={header ? <View style={styles.padded}>{header}</View> : undefined}
          ListFooterComponent={
            <View style={styles.footer}>
              {query.isFetchingNextPage && (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
              )}
            </View>
          }
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.padded, styles.fallback]}
        >
          {header}
          {items ? (
            <EmptyState {...empty} />
          ) : (
            <QueryFallback
              query={query}
              skeleton={skeleton ?? (variant === 'rows' ? ['rows'] : ['card', 'card', 'card'])}
            />
          )}
        </ScrollView>
      )}
    </>
  );
}
