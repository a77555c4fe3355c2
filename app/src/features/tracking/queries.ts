import { MINUTE } from '@grocer/core/clock';
import type { Page } from '@grocer/core/page';
import { type ActiveRider, type OrderTracking, trackingApi } from '@grocer/core/tracking/api';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

/** Expected times also change without an event, when a rider with location off falls behind. */
export const FOLLOW_RUNS: QueryOptions = {
  refetchOn: ['orders', 'assignments', 'runs', 'rider_locations', 'team'],
  refetchIntervalMs: MINUTE,
};

export function useOrderTracking(orderId: string): Query<OrderTracking> {
  return useQuery(trackingApi.getOrderTracking, { orderId }, FOLLOW_RUNS);
}

export function useActiveRiders(): Query<Page<ActiveRider>> {
  return useQuery(trackingApi.listActiveRiders, {}, { refetchOn: ['runs', 'rider_locations'] });
}
