import type { deliveryApi, Zone, ZoneTerms } from '@grocer/core/delivery/api';
import type { Input } from '@grocer/core/endpoint';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { zones } from '../../db/tables/delivery';
import { branchToChange } from '../stores/branches';
import { changeDeliverySetup } from './change-delivery-setup';
import { checkZoneLimits, matchZones, toShapeColumns, ZONE_TERMS_COLUMNS } from './zone-storage';

export function createZone(ctx: MemberContext, input: Input<typeof deliveryApi.createZone>): Promise<Zone> {
  const storeId = ctx.store.id;
  return changeDeliverySetup(ctx, async (tx) => {
    const branch = await branchToChange(tx, storeId, input.branchId);
    const rows = await tx
      .insert(zones)
      .values({ ...input, ...toShapeColumns(input.polygon), storeId, branchId: branch.id })
      .returning();
    await checkZoneLimits(tx, storeId);
    return one(rows);
  });
}

export function updateZone(
  ctx: MemberContext,
  { zoneId, polygon, ...changes }: Input<typeof deliveryApi.updateZone>,
): Promise<Zone> {
  const storeId = ctx.store.id;
  return changeDeliverySetup(ctx, async (tx) => {
    const rows = await tx
      .update(zones)
      // `storeId` keeps the SET clause from being empty when no field is sent.
      .set({ storeId, ...changes, ...(polygon && toShapeColumns(polygon)) })
      .where(and(matchZones(storeId), eq(zones.id, zoneId)))
      .returning();
    await checkZoneLimits(tx, storeId);
    return found(rows, 'zone');
  });
}

/** Archives the zone, because orders refer to it. */
export function deleteZone(
  ctx: MemberContext,
  { zoneId }: Input<typeof deliveryApi.deleteZone>,
): Promise<ZoneTerms> {
  return changeDeliverySetup(ctx, async (tx) => {
    const rows = await tx
      .update(zones)
      .set({ archived: true })
      .where(and(matchZones(ctx.store.id), eq(zones.id, zoneId)))
      .returning(ZONE_TERMS_COLUMNS);
    return found(rows, 'zone');
  });
}
