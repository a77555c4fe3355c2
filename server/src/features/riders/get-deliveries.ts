import type { Deliveries } from '@grocer/core/riders/api';
import type { MemberContext } from '../../context';
import { listItems, orderAsSeenBy } from '../orders/present-order';
import { getItinerary } from '../tracking/get-itinerary';

export async function getDeliveries(ctx: MemberContext): Promise<Deliveries> {
  const { run, stops } = await getItinerary(ctx, ctx.userId);
  const orderIds = stops.map(({ order }) => order.id);
  const items = await listItems(ctx.db, ctx.store.id, orderIds);

  return {
    run: run
      ? { startedAt: run.startedAt.toISOString(), isOnThisDevice: run.sessionId === ctx.sessionId }
      : null,
    stops: stops.map((stop) => {
      const orderItems = items.filter(({ orderId }) => orderId === stop.order.id);
      return { ...stop, order: orderAsSeenBy(ctx, stop.order, orderItems) };
    }),
  };
}
