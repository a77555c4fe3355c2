import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { create } from 'zustand';
import { useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';

const useOpenedProductStore = create<{ product?: ShopProduct }>(() => ({}));

/** Opens a product's page, which shows the list's copy of the product until its own request returns. */
export function useOpenProduct(): (product: ShopProduct) => void {
  const go = useGo();
  const { store } = useStore();
  return (product) => {
    useOpenedProductStore.setState({ product });
    go.to('ShopProduct', { productId: product.id, store: store.code });
  };
}

/** Undefined unless `productId` is the last product that was opened from a list. */
export function useOpenedProduct(productId: string): ShopProduct | undefined {
  return useOpenedProductStore(({ product }) => (product?.id === productId ? product : undefined));
}
