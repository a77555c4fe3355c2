import type { Input } from '@grocer/core/endpoint';
import { isOpen } from '@grocer/core/orders/status';
import { isStaff } from '@grocer/core/team/roles';
import type { OrderTracking, trackingApi } from '@grocer/core/tracking/api';
import type { MemberContext } from '../../context';
import { findOrder } from '../orders/find-order';
import { getCarriedOrders } from '../runs/list-stops';
import { getItinerary } from './get-itinerary';
import { isLocationHidden } from './location-visibility';

export async function getOrderTracking(
  ctx: MemberContext,
  { orderId }: Input<typeof trackingApi.getOrderTracking>,
): Promise<OrderTracking> {
  const { riderId, status } = await findOrder(ctx, orderId);
  if (!riderId || !isOpen(status)) return { run: null, isUnseen: false };

  const { run, stops, isEstimate } = await getItinerary(ctx, riderId);
  const stop = stops.find(({ order }) => order.id === orderId);
  const isUnseen = isStaff(ctx.role) && Boolean(stop?.isUnseen);
  if (!run || stop?.order.status !== 'out') return { run: null, isUnseen };

  const isCustomerView = !isStaff(ctx.role) && ctx.userId !== riderId;
  const isAtAnotherDoor = isCustomerView && isLocationHidden(run, getCarriedOrders(stops), ctx.userId);
  return {
    isUnseen,
    run: {
      location: isAtAnotherDoor ? null : run.location,
      isAtAnotherDoor,
      stopsAhead: stops.indexOf(stop),
      expectedAt: stop.expectedAt,
      isEstimate,
    },
  };
}
