import type { Point } from '@grocer/core/addresses/point';
import type { CartTerms } from '@grocer/core/cart/price-cart';
import { COLLECTION_TERMS } from '@grocer/core/checkout/order-details';
import type { Fulfilment } from '@grocer/core/orders/fulfilment';
import { Refusal } from '@grocer/core/refusal';
import { type DeliverySummary, shopApi } from '@grocer/core/shop/api';
import { type Query, useQuery } from '../../data/use-query';
import { useZoneAt } from '../delivery/queries';

/** What follows from a destination: the branch whose stock and slots apply, and the fee and minimum order. */
export interface DeliveryArea {
  fulfilment: Fulfilment;
  /** Query arguments that select the branch. Null while the zone is loading; empty for the default branch. */
  branchArgs: { branchId?: string } | null;
  zoneId: string | null;
  /** Without a zone or a collection branch, `terms` are those of the default branch's cheapest zone. */
  hasExactTerms: boolean;
  terms: CartTerms | null;
  nextSlot: DeliverySummary['nextSlot'] | undefined;
  /** Why the shop does not deliver to the address. */
  refusalMessage: string | undefined;
}

/** With `collectionBranchId`, `point` is ignored. */
export function useDeliveryArea(
  point: Point | undefined,
  collectionBranchId: string | undefined,
): DeliveryArea {
  const deliveryPoint = collectionBranchId ? undefined : point;
  const zoneQuery = useZoneAt(deliveryPoint);
  const zone = zoneQuery.data;
  const branchArgs =
    deliveryPoint && isLoading(zoneQuery) ? null : { branchId: collectionBranchId ?? zone?.branchId };
  const summary = useQuery(shopApi.getDeliverySummary, branchArgs, { refetchOn: ['delivery', 'store'] }).data;
  const exactTerms = collectionBranchId ? COLLECTION_TERMS : zone;

  return {
    fulfilment: collectionBranchId ? 'collection' : 'delivery',
    branchArgs,
    zoneId: zone?.id ?? null,
    hasExactTerms: exactTerms !== undefined,
    terms: exactTerms ?? summary?.cheapestTerms ?? null,
    nextSlot: summary?.nextSlot,
    refusalMessage: zoneQuery.error instanceof Refusal ? zoneQuery.error.message : undefined,
  };
}

function isLoading({ data, error }: Query<unknown>): boolean {
  return data === undefined && error === undefined;
}
