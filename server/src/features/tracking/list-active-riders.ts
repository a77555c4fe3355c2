import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { ActiveRider, trackingApi } from '@grocer/core/tracking/api';
import { and, eq, exists, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { users } from '../../db/tables/auth';
import { orders } from '../../db/tables/orders';
import { runs, stops } from '../../db/tables/runs';
import { stopMatchesOrder } from '../runs/list-stops';

export async function listActiveRiders(
  { db, store }: MemberContext,
  { branchId }: Input<typeof trackingApi.listActiveRiders>,
): Promise<Page<ActiveRider>> {
  return wholeList(
    await db
      .select({ riderId: runs.riderId, name: users.name, location: runs.location })
      .from(runs)
      .innerJoin(users, eq(users.id, runs.riderId))
      .where(and(eq(runs.storeId, store.id), branchId ? isCarryingBranchOrder(db, branchId) : undefined))
      .orderBy(users.name),
  );
}

function isCarryingBranchOrder(db: Db, branchId: string): SQL {
  return exists(
    db
      .select({ orderId: stops.orderId })
      .from(stops)
      .innerJoin(orders, stopMatchesOrder)
      .where(
        and(
          eq(stops.storeId, runs.storeId),
          eq(stops.riderId, runs.riderId),
          eq(orders.status, 'out'),
          eq(orders.branchId, branchId),
        ),
      ),
  );
}
