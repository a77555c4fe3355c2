import type { Output } from '@grocer/core/endpoint';
import { shopApi } from '@grocer/core/shop/api';
import { useQuery } from '../../data/use-query';

type Lookup = Output<typeof shopApi.lookUpProducts>;

/** The products that an offer or a rule names. An id that is in neither list is still loading. */
export function useSelectedProducts(productIds: string[]): Lookup {
  const args = productIds.length > 0 ? { productIds } : null;
  const { data } = useQuery(shopApi.lookUpProducts, args, { refetchOn: ['catalog'], keepPrevious: true });
  return data ?? { items: [], unavailableIds: [] };
}
