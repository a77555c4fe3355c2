import type { Point } from '@grocer/core/addresses/point';
import { type AvailableSlot, deliveryApi, type ZoneTerms } from '@grocer/core/delivery/api';
import type { Page } from '@grocer/core/page';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

const LIVE: QueryOptions = { refetchOn: ['delivery', 'store'] };
const LIVE_WITH_ORDERS: QueryOptions = { refetchOn: ['delivery', 'store', 'orders'] };

/** The zone that serves `point`. Outside every zone, `error` is the refusal to show. */
export function useZoneAt(point: Point | null | undefined): Query<ZoneTerms> {
  return useQuery(deliveryApi.findZone, point ? { lat: point.lat, lng: point.lng } : null, LIVE);
}

export function useAvailableSlots(branchId: string | undefined): Query<Page<AvailableSlot>> {
  return useQuery(deliveryApi.listAvailableSlots, { branchId }, LIVE_WITH_ORDERS);
}
