import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { STAFF } from '@grocer/core/team/roles';
import type { trackingApi } from '@grocer/core/tracking/api';
import type { RiderLocation } from '@grocer/core/tracking/location';
import { partition } from 'es-toolkit';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { MemberContext } from '../../context';
import { runs } from '../../db/tables/runs';
import { transact } from '../../db/transact';
import { publish } from '../../live/publish';
import { lockRun, matchRun } from '../runs/find-run';
import { getCarriedOrders, listStops } from '../runs/list-stops';
import { isLocationHidden } from './location-visibility';

const LOCATION_REPORTS: RateLimit = { name: 'location-reports', tries: 120, perMinutes: 1 };

export async function reportLocation(
  ctx: MemberContext,
  position: Input<typeof trackingApi.reportLocation>,
): Promise<RiderLocation> {
  const storeId = ctx.store.id;
  const riderId = ctx.userId;
  await spendTry(ctx, LOCATION_REPORTS, riderId);

  return transact(ctx, async (tx) => {
    const run = await lockRun(tx, { storeId, riderId });
    if (run?.sessionId !== ctx.sessionId) {
      throw new Refusal('wrong_state', 'Your location is shared only during a run.');
    }
    const location = { ...position, riderId, at: ctx.clock.now().toISOString() };
    await tx.update(runs).set({ location }).where(matchRun(run));

    const carriedOrders = getCarriedOrders(await listStops(tx, run));
    const [hiddenFromIds, visibleToIds] = partition(
      carriedOrders.map((order) => order.customerId),
      (customerId) => isLocationHidden({ ...run, location }, carriedOrders, customerId),
    );
    // `old` stays null, because the previous position may have been hidden from this audience.
    publish(
      tx,
      { storeId, roles: STAFF, userIds: [riderId, ...visibleToIds] },
      { table: 'rider_locations', eventType: run.location ? 'UPDATE' : 'INSERT', new: location, old: null },
    );
    publish(tx, { storeId, userIds: hiddenFromIds }, { type: 'changed', topic: 'runs' });
    return location;
  });
}
