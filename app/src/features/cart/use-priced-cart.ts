import { type CartEntry, priceCart, type PricedCart } from '@grocer/core/cart/price-cart';
import type { Output } from '@grocer/core/endpoint';
import type { LiveMessage } from '@grocer/core/live/messages';
import type { OrderFacts } from '@grocer/core/rules/match-condition';
import { shopApi } from '@grocer/core/shop/api';
import { useEffect, useMemo } from 'react';
import { useStore } from '../../data/current-store';
import { useLiveMessages } from '../../data/live';
import { type Query, useQuery } from '../../data/use-query';
import type { ProductsById } from './cart-store';
import { useCartPricing } from './CartPricingProvider';
import { useDeferredCart } from './use-deferred-cart';
import type { DeliveryArea } from './use-delivery-area';

/** The cart at current prices and stock. Offline, it falls back to the product details saved with it. */
export function usePricedCart(
  { branchArgs, zoneId, terms }: Pick<DeliveryArea, 'branchArgs' | 'zoneId' | 'terms'>,
  checkoutFacts?: Pick<OrderFacts, 'slot' | 'paymentMethodId'>,
): Query<PricedCart> {
  const { billing } = useStore().store;
  const { quoteContext } = useCartPricing();
  const { items, products: cachedProducts, cacheProducts } = useDeferredCart();
  const productIds = items.map((item) => item.productId).sort();
  const lookup = useQuery(
    shopApi.lookUpProducts,
    branchArgs && productIds.length > 0 ? { ...branchArgs, productIds } : null,
    { refetchOn: ['catalog', 'pricing'], keepPrevious: true },
  );
  const fetchedProducts = useMemo(() => lookup.data && indexProducts(lookup.data), [lookup.data]);
  useEffect(() => {
    if (fetchedProducts) cacheProducts(fetchedProducts);
  }, [fetchedProducts, cacheProducts]);

  const products = { ...cachedProducts, ...fetchedProducts };
  const entries = items.map((item) => ({ ...item, product: products[item.productId] }));
  const hasEveryProduct = entries.every((entry): entry is CartEntry => entry.product !== undefined);
  // Without a destination, the products are those of the default branch.
  const branchId = branchArgs?.branchId ?? entries[0]?.product?.branchId;
  const facts = { ...quoteContext?.facts, ...checkoutFacts, branchId, zoneId };
  const cart =
    hasEveryProduct && quoteContext
      ? priceCart(entries, terms, billing, { ...quoteContext, facts })
      : undefined;

  useLiveMessages((message) => {
    if (cart && affectsAvailability(message, cart)) void lookup.refetch();
  });
  return { ...lookup, data: cart };
}

function indexProducts({ items, unavailableIds }: Output<typeof shopApi.lookUpProducts>): ProductsById {
  return Object.fromEntries([
    ...items.map((product) => [product.id, product]),
    ...unavailableIds.map((productId) => [productId, null]),
  ]);
}

/** True only around a shortage, so that ordinary sales do not make every open cart refetch. */
function affectsAvailability(message: LiveMessage, cart: PricedCart): boolean {
  if (!('table' in message && message.table === 'products')) return false;
  return [message.old, message.new].some((level) => {
    const demand = level && cart.demand.get(level.id);
    return demand ? level.stock < demand : false;
  });
}
