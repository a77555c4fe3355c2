import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { ActivityIndicator, ScrollView, View, type ViewProps } from 'react-native';
import type { PagedQuery } from '../data/use-paged-query';
import { Loaded } from './Loaded';
import { themedStyles } from './theme';
import { radius, size, space } from './tokens';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  columns?: number;
  /** Joins the items into one card with hairlines between them, as `RowGroup` does. */
  grouped?: boolean;
  /** A new value scrolls to the top. Unlike a new `key`, it keeps the rows mounted for reuse. */
  scrollResetKey?: string;
}

/** Cards in a list or a grid that loads as it scrolls. It goes in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columns = 1,
  grouped,
  scrollResetKey,
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  const top = header && <View style={styles.cell}>{header}</View>;
  if (!query.data?.length) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, styles.grow]}>
        {top}
        <View style={[styles.cell, styles.grow]}>
          <Loaded query={query}>{() => empty}</Loaded>
        </View>
      </ScrollView>
    );
  }
  const lastIndex = query.data.length - 1;
  const getItemStyle = (index: number): ViewProps['style'] =>
    grouped
      ? [styles.row, index === 0 && styles.firstRow, index === lastIndex && styles.lastRow]
      : [styles.cell, styles.grow];
  return (
    <FlashList
      ref={listRef}
      data={query.data}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={getItemStyle(index)}>{renderItem(item)}</View>}
      ListHeaderComponent={top}
      ListFooterComponent={
        query.hasMore && !query.error ? (
          // A spinner costs time on every frame, even out of sight.
          <View style={styles.more}>
            {query.isLoadingMore && <ActivityIndicator aria-label="Loading more" />}
          </View>
        ) : null
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      // Otherwise a new first item would arrive out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  content: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  cell: { padding: space.xs },
  grow: { flexGrow: 1 },
  more: { height: size.largeTarget, justifyContent: 'center' },
  row: {
    marginHorizontal: space.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    overflow: 'hidden',
  },
  firstRow: {
    marginTop: space.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
