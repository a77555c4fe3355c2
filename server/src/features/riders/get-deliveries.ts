import type { Deliveries } from '@grocer/core/riders/api';
import { zipWith } from 'es-toolkit';
import type { MemberContext } from '../../context';
import { presentOrders } from '../orders/present-order';
import { getItinerary } from '../tracking/get-itinerary';

export async function getDeliveries(ctx: MemberContext): Promise<Deliveries> {
  const { run, stops } = await getItinerary(ctx, ctx.userId);
  const orderRows = stops.map(({ order }) => order);
  const orders = await presentOrders(ctx, orderRows);

  return {
    run: run
      ? { startedAt: run.startedAt.toISOString(), isOnThisDevice: run.sessionId === ctx.sessionId }
      : null,
    stops: zipWith(stops, orders, (stop, order) => ({ ...stop, order })),
  };
}
