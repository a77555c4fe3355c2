import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from '../../data/current-store';
import type { Query } from '../../data/use-query';
import { Grid } from '../../ui/Grid';
import { Skeleton } from '../../ui/Skeleton';
import { useIsTablet } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { ProductCard } from './ProductCard';
import { ShopSection } from './ShopSection';
import { useProductColumnCount } from './use-shop-layout';

const MAX_SCROLLING_CARDS = 12;
const CARDS_PER_BATCH = 3;
const MOUNTED_SCREEN_WIDTHS = 3;
const ROW_COUNTS = { grid: 1, list: 3 };

interface ProductCarouselProps {
  title: string;
  query: Pick<Query<ShopProduct[]>, 'data' | 'error'>;
  onSeeAll: () => void;
}

/** A preview of the products in `query` that are in stock. It renders nothing when there are none. */
export function ProductCarousel({ title, query, onSeeAll }: ProductCarouselProps): ReactElement | null {
  const isTablet = useIsTablet();
  const columnCount = useProductColumnCount();
  const { productView } = useStore().store.layout;
  const products = query.data?.filter((product) => product.stock > 0);

  if (!products && !query.error) return <Skeleton rows={1} height={272} />;
  if (!products?.length) return null;
  return (
    <ShopSection title={title} onSeeAll={onSeeAll}>
      {productView === 'grid' && !isTablet ? (
        <FlatList
          horizontal
          data={products.slice(0, MAX_SCROLLING_CARDS)}
          renderItem={({ item }) => (
            <View style={styles.card}>
              <ProductCard product={item} />
            </View>
          )}
          initialNumToRender={CARDS_PER_BATCH}
          maxToRenderPerBatch={CARDS_PER_BATCH}
          windowSize={MOUNTED_SCREEN_WIDTHS}
          showsHorizontalScrollIndicator={false}
          style={styles.fullBleed}
          contentContainerStyle={styles.content}
        />
      ) : (
        <Grid columnCount={columnCount} gap="sm">
          {products.slice(0, columnCount * ROW_COUNTS[productView]).map((product) => (
            <ProductCard key={product.id} product={product} />
          ))}
        </Grid>
      )}
    </ShopSection>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.md },
  // As high as a card with a two-line name, so that the row does not grow when scrolling mounts one.
  card: { width: 168, minHeight: 258, paddingHorizontal: space.xs },
});
