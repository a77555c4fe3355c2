import type { Point } from '@grocer/core/addresses/point';
import { MINUTE } from '@grocer/core/clock';
import { deliveryApi } from '@grocer/core/delivery/api';
import type { Closure } from '@grocer/core/delivery/closure';
import type { AvailableSlot, BookingRules, Slot, SlotUsage } from '@grocer/core/delivery/slot';
import type { Zone, ZoneTerms } from '@grocer/core/delivery/zone';
import type { Args } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import { type Action, useAction } from '../../data/use-action';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

type DeliveryEndpoint = (typeof deliveryApi)[keyof typeof deliveryApi];

const LIVE: QueryOptions = { refetchOn: ['delivery'] };
const LIVE_WITH_ORDERS: QueryOptions = { refetchOn: ['delivery', 'store', 'orders'] };

export function useZones(): Query<Page<Zone>> {
  return useQuery(deliveryApi.listZones, {}, LIVE);
}

/** The zone that serves `point`. Outside every zone, `error` is the refusal to show. */
export function useZoneAt(point: Point | null | undefined): Query<ZoneTerms> {
  return useQuery(deliveryApi.findZone, point ? { lat: point.lat, lng: point.lng } : null, LIVE);
}

export function useWeeklySlots(branchId: string | undefined): Query<Page<Slot>> {
  return useQuery(deliveryApi.listSlots, { branchId }, LIVE);
}

export function useAvailableSlots(branchId: string | undefined): Query<Page<AvailableSlot>> {
  // Polled, because no live event reports a passed cut-off or another customer's booking.
  return useQuery(
    deliveryApi.listAvailableSlots,
    { branchId },
    { ...LIVE_WITH_ORDERS, refetchIntervalMs: MINUTE },
  );
}

export function useSlotUsage(args: Args<typeof deliveryApi.listSlotUsage>): Query<Page<SlotUsage>> {
  return useQuery(deliveryApi.listSlotUsage, args, LIVE_WITH_ORDERS);
}

export function useBookingRules(): Query<BookingRules> {
  return useQuery(deliveryApi.getBookingRules, {}, LIVE);
}

export function useClosures(): Query<Page<Closure>> {
  return useQuery(deliveryApi.listClosures, {}, LIVE_WITH_ORDERS);
}

/** Writes through a delivery endpoint, then refetches every query above. */
export function useDeliveryAction<E extends DeliveryEndpoint>(endpoint: E): Action<E> {
  return useAction(endpoint, ['delivery']);
}
