import { shopApi } from '@grocer/core/shop/api';
import { type ListMatch, shoppingListApi } from '@grocer/core/shopping-list/api';
import { useStore } from '../../data/current-store';
import { type Query, useQuery } from '../../data/use-query';
import { useSaved } from '../../data/use-saved';
import { useCurrentDeliveryArea } from '../cart/DeliveryAreaProvider';
import { useExcludedAllergens } from '../shop/queries';

/** The text is kept on the device until its entries are in the cart. */
export function useSavedListText(): ReturnType<typeof useSaved<string>> {
  return useSaved(`shopping-list:${useStore().store.id}`, '');
}

/** The matches for the saved list at the shopper's branch, preferring what they bought before. */
export function useListMatches(): Query<ListMatch[]> {
  const isGuest = useStore().userId === null;
  const [text] = useSavedListText();
  const [excludeAllergens] = useExcludedAllergens();
  const { branchArgs } = useCurrentDeliveryArea();
  const purchased = useQuery(shopApi.listPurchased, isGuest ? null : {});

  const isPurchasedLoading = !isGuest && !purchased.data && !purchased.error;
  const isReady = text !== undefined && excludeAllergens && branchArgs && !isPurchasedLoading;
  const preferredProductIds = purchased.data?.productIds;
  const query = useQuery(
    shoppingListApi.match,
    isReady ? { ...branchArgs, text, excludeAllergens, preferredProductIds } : null,
  );
  return { ...query, data: query.data?.items };
}
