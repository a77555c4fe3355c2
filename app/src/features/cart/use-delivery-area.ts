import type { Point } from '@grocer/core/addresses/point';
import type { CartTerms } from '@grocer/core/cart/price-cart';
import { Refusal } from '@grocer/core/refusal';
import { type DeliverySummary, shopApi } from '@grocer/core/shop/api';
import { type Query, useQuery } from '../../data/use-query';
import { useSavedAddresses } from '../address-book/queries';
import { useZoneAt } from '../delivery/queries';

/** What follows from an address: its zone, and through that the branch whose stock and slots apply. */
export interface DeliveryArea {
  /** Query arguments that select the branch. Null while the zone is loading; empty for the default branch. */
  branchArgs: { branchId?: string } | null;
  /** Without a zone, `terms` are those of the default branch's cheapest zone. */
  hasZone: boolean;
  terms: CartTerms | null;
  nextSlot: DeliverySummary['nextSlot'] | undefined;
  /** Why the shop does not deliver to the address. */
  refusalMessage: string | undefined;
}

export function useDeliveryArea(point: Point | null): DeliveryArea {
  const zoneQuery = useZoneAt(point);
  const zone = zoneQuery.data;
  const branchArgs = point && isLoading(zoneQuery) ? null : { branchId: zone?.branchId };
  const summary = useQuery(shopApi.getDeliverySummary, branchArgs, { refetchOn: ['delivery', 'store'] }).data;

  return {
    branchArgs,
    hasZone: zone !== undefined,
    terms: zone ?? summary?.cheapestTerms ?? null,
    nextSlot: summary?.nextSlot,
    refusalMessage: zoneQuery.error instanceof Refusal ? zoneQuery.error.message : undefined,
  };
}

/** The delivery area of the customer's current address. */
export function useCurrentDeliveryArea(): DeliveryArea {
  const addresses = useSavedAddresses();
  const address = addresses.data?.[0];
  const area = useDeliveryArea(address ? { lat: address.lat, lng: address.lng } : null);
  return isLoading(addresses) ? { ...area, branchArgs: null } : area;
}

function isLoading({ data, error }: Query<unknown>): boolean {
  return data === undefined && error === undefined;
}
