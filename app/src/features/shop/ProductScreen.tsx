import type { ShopCategory } from '@grocer/core/shop/api';
import { buildProductLink } from '@grocer/core/shop/shop-link';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from '../../data/current-store';
import type { ScreenParams } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { usePorts } from '../../ports/ports';
import { Button } from '../../ui/Button';
import { Deferred } from '../../ui/Deferred';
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
import { useShareLink } from './use-share-link';

/** Keeps the price and the Add button in view on a short phone. */
const MAX_GALLERY_HEIGHT_RATIO = 0.44;

export function ProductScreen({ productId, store: urlStoreCode }: ScreenParams['ShopProduct']): ReactElement {
  const isTablet = useIsTablet();
  const { height } = useWindowDimensions();
  const { store, userId } = useStore();
  const query = useShopProduct(productId);
  const category = useShopCategories().data?.find(({ id }) => id === query.data?.categoryId);

  // People also share a product by copying the browser's address, so that must name the store too.
  const go = useGo();
  const addStoreCodeToUrl = useEffectEvent(() => go.setParams({ store: store.code }));
  useEffect(() => {
    if (urlStoreCode !== store.code) addStoreCodeToUrl();
  }, [urlStoreCode, store.code]);

  return (
    <ShopScreen
      // A related product opens in this same screen, which must then start at the top.
      key={productId}
      title={category?.name ?? store.name}
      actions={
        query.data && (
          <>
            <ShareProductButton productId={productId} />
            {userId !== null && <FavouriteButton productId={productId} />}
          </>
        )
      }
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
      <Deferred>{category && <RelatedProducts category={category} productId={productId} />}</Deferred>
    </ShopScreen>
  );
}

function ShareProductButton({ productId }: { productId: string }): ReactElement {
  const shareLink = useShareLink();
  const url = buildProductLink(usePorts().serverUrl, { storeCode: useStore().store.code, productId });
  return (
    <Button
      label="Share this product"
      kind="secondary"
      icon={Share}
      iconOnly
      onPress={() => shareLink(url)}
    />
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
