import type { Product } from '@grocer/core/catalog/product';
import type { Args, Endpoint } from '@grocer/core/endpoint';
import type { Order, order } from '@grocer/core/orders/order';
import type { Page } from '@grocer/core/page';
import { pickingApi, type QueuedOrder } from '@grocer/core/picking/api';
import type { ScaleLabelLayout } from '@grocer/core/picking/scale-label';
import { isClaimed, type Walk } from '@grocer/core/picking/walk';
import { type Action, useAction } from '../../data/use-action';
import { useApi } from '../../data/use-api';
import { type Query, useQuery, useQueryMutator } from '../../data/use-query';
import { useGo } from '../../navigation/use-go';

export function usePickingQueue(branchId: string | undefined): Query<Page<QueuedOrder>> {
  return useQuery(pickingApi.listQueue, { branchId }, { refetchOn: ['orders'] });
}

export function useWalk(): Query<Walk> {
  return useQuery(pickingApi.getWalk, {}, { refetchOn: ['orders', 'catalog', 'store'] });
}

export function useSubstituteSuggestions(
  args: Args<typeof pickingApi.suggestSubstitutes>,
): Query<Page<Product>> {
  return useQuery(pickingApi.suggestSubstitutes, args);
}

/** Returns a function that claims orders, and opens the walk once they are in it. */
export function useStartPicking(): (args: Args<typeof pickingApi.claim>) => Promise<void> {
  const go = useGo();
  const call = useApi();
  const claimOrders = useAction(pickingApi.claim, ['orders']);
  const mutateWalk = useQueryMutator(pickingApi.getWalk, {});
  return async (args) => {
    await claimOrders(args);
    await mutateWalk(call(pickingApi.getWalk, {}), { revalidate: false });
    go.to('Walk');
  };
}

/** Also writes the response into the cached walk, so that the next item appears before the refetch ends. */
export function usePickingAction<E extends Endpoint & { output: typeof order }>(
  endpoint: E,
): (args: Args<E>) => Promise<void> {
  const action = useAction(endpoint, ['orders']);
  const mutateWalk = useQueryMutator(pickingApi.getWalk, {});
  return async (args) => {
    const changedOrder = await action(args);
    await mutateWalk((walk) => walk && replaceOrder(walk, changedOrder));
  };
}

export function useScaleLabelLayout(): Query<ScaleLabelLayout> {
  return useQuery(pickingApi.getScaleLabelLayout, {}, { refetchOn: ['store'] });
}

export function useSetScaleLabelLayout(): Action<typeof pickingApi.setScaleLabelLayout> {
  return useAction(pickingApi.setScaleLabelLayout, ['store']);
}

function replaceOrder(walk: Walk, changedOrder: Order): Walk {
  const orders = walk.orders.map((cachedOrder) =>
    cachedOrder.id === changedOrder.id && cachedOrder.version < changedOrder.version
      ? changedOrder
      : cachedOrder,
  );
  return { ...walk, orders: orders.filter(isClaimed) };
}
