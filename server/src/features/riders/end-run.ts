import type { Deliveries } from '@grocer/core/riders/api';
import type { MemberContext } from '../../context';
import { transact } from '../../db/transact';
import { endRuns } from '../runs/end-runs';
import { getDeliveries } from './get-deliveries';

export async function endRun(ctx: MemberContext): Promise<Deliveries> {
  await transact(ctx, (tx) => endRuns(tx, { storeId: ctx.store.id, riderId: ctx.userId }));
  return getDeliveries(ctx);
}
