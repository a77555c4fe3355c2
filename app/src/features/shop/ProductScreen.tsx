import type { ShopCategory } from '@grocer/core/shop/api';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { FavouriteButton } from './FavouriteButton';
import { ProductCarousel } from './ProductCarousel';
import { ProductDetails } from './ProductDetails';
import { ProductGallery } from './ProductGallery';
import { useShopCategories, useShopProduct, useShopProducts } from './queries';
import { ShopScreen } from './ShopScreen';

/** Keeps the price and the Add button in view on a short phone. */
const MAX_GALLERY_HEIGHT_RATIO = 0.44;

export function ProductScreen({ productId }: { productId: string }): ReactElement {
  const isTablet = useIsTablet();
  const { height } = useWindowDimensions();
  const { store, userId } = useStore();
  const query = useShopProduct(productId);
  const category = useShopCategories().data?.find(({ id }) => id === query.data?.categoryId);

  return (
    <ShopScreen
      // A related product opens in this same screen, which must then start at the top.
      key={productId}
      title={category?.name ?? store.name}
      actions={userId !== null && query.data && <FavouriteButton productId={productId} />}
    >
      <Loaded query={query} skeleton={<Skeleton rows={2} height={280} />}>
        {(product) => (
          <Stack gap={isTablet ? 'xl' : 'lg'} style={isTablet && styles.columns}>
            <View
              style={
                isTablet
                  ? styles.gallery
                  : [styles.phoneGallery, { maxWidth: height * MAX_GALLERY_HEIGHT_RATIO }]
              }
            >
              <ProductGallery product={product} />
            </View>
            <View style={isTablet && styles.details}>
              <ProductDetails product={product} />
            </View>
          </Stack>
        )}
      </Loaded>
      {category && <RelatedProducts category={category} productId={productId} />}
    </ShopScreen>
  );
}

function RelatedProducts({
  category,
  productId,
}: {
  category: ShopCategory;
  productId: string;
}): ReactElement {
  const go = useGo();
  const { data, error } = useShopProducts({ categoryId: category.id });
  return (
    <ProductCarousel
      title="More like this"
      query={{ data: data?.filter(({ id }) => id !== productId), error }}
      onSeeAll={() => go.to('Browse', { categoryId: category.id })}
    />
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  gallery: { flex: 4 },
  phoneGallery: { width: '100%', alignSelf: 'center' },
  details: { flex: 5 },
});
