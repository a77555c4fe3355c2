import { STAFF } from '@grocer/core/team/roles';
import type { Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import type { RunKey } from './find-run';
import { getCarriedOrders, listStops } from './list-stops';

/** Invalidates a run for staff, for its rider, and for the customers whose orders the rider is carrying. */
export async function publishRunChange(tx: Tx, key: RunKey): Promise<void> {
  const customerIds = getCarriedOrders(await listStops(tx, key)).map((order) => order.customerId);
  publish(
    tx,
    { storeId: key.storeId, roles: STAFF, userIds: [key.riderId, ...customerIds] },
    { type: 'changed', topic: 'runs' },
  );
}
