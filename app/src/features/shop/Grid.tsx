import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../ui/tokens';

interface GridProps<Item> {
  items: Item[];
  columnCount: number;
  renderItem: (item: Item) => ReactElement;
}

/** Equal columns for a short list. A long one belongs in `PagedList`, which virtualizes it. */
export function Grid<Item extends { id: string }>({
  items,
  columnCount,
  renderItem,
}: GridProps<Item>): ReactElement {
  // Rounded down, because widths that add up to a fraction over 100% wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <View key={item.id} style={[styles.cell, { width: `${widthPercent}%` }]}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
