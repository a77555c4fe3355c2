import type { deliveryApi, Zone } from '@grocer/core/delivery/api';
import { boundsOf, shapeCorners } from '@grocer/core/delivery/zone-shape';
import type { Input } from '@grocer/core/endpoint';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { zones } from '../../db/tables/delivery';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';
import { branchToChange } from '../stores/branches';

export function createZone(ctx: MemberContext, input: Input<typeof deliveryApi.createZone>): Promise<Zone> {
  const storeId = ctx.store.id;
  return transact(ctx, async (tx) => {
    const branch = await branchToChange(tx, storeId, input.branchId);
    const bounds = boundsOf(shapeCorners(input.polygon));
    announceChange(tx, storeId, 'delivery');
    return one(
      await tx
        .insert(zones)
        .values({ ...input, ...bounds, storeId, branchId: branch.id })
        .returning(),
    );
  });
}
