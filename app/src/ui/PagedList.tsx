import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../data/use-paged-query';
import { Loaded } from './Loaded';
import { space } from './tokens';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  columns?: number;
}

/** Cards in a list or a grid that loads as it scrolls. It goes in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  columns = 1,
}: PagedListProps<Item>): ReactElement {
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
  return (
    <FlashList
      data={query.data}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={[styles.cell, styles.grow]}>{renderItem(item)}</View>}
      ListHeaderComponent={top}
      ListFooterComponent={
        query.hasMore && !query.error ? (
          <ActivityIndicator aria-label="Loading more" style={styles.more} />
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  cell: { padding: space.xs },
  grow: { flexGrow: 1 },
  more: { padding: space.lg },
});
