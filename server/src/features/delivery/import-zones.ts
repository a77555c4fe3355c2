import type { deliveryApi, ZoneTerms } from '@grocer/core/delivery/api';
import { findZoneToReplace } from '@grocer/core/delivery/zone';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { Refusal } from '@grocer/core/refusal';
import { sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { zones } from '../../db/tables/delivery';
import { branchToChange } from '../stores/branches';
import { changeDeliverySetup } from './change-delivery-setup';
import { checkZoneLimits, matchZones, toShapeColumns, ZONE_TERMS_COLUMNS } from './zone-storage';

export function importZones(
  ctx: MemberContext,
  { areas, ...pricing }: Input<typeof deliveryApi.importZones>,
): Promise<Page<ZoneTerms>> {
  const storeId = ctx.store.id;
  const distinctNames = new Set(areas.map(({ name }) => name.toLowerCase()));
  if (distinctNames.size < areas.length)
    throw new Refusal('duplicate', 'Give each area its own name.', 'areas');

  return changeDeliverySetup(ctx, async (tx) => {
    const { id: branchId } = await branchToChange(tx, storeId, pricing.branchId);
    const existingZones = await tx
      .select(ZONE_TERMS_COLUMNS)
      .from(zones)
      .where(matchZones(storeId))
      .orderBy(zones.id);
    const rows = areas.map(({ name, polygon }) => {
      const id = findZoneToReplace(existingZones, branchId, name)?.id;
      return { ...pricing, ...toShapeColumns(polygon), storeId, id, branchId, name };
    });
    const savedZones = await tx
      .insert(zones)
      .values(rows)
      .onConflictDoUpdate({
        target: [zones.storeId, zones.id],
        set: {
          polygon: sql`excluded.polygon`,
          polygonHash: sql`excluded.polygon_hash`,
          vertexCount: sql`excluded.vertex_count`,
          west: sql`excluded.west`,
          south: sql`excluded.south`,
          east: sql`excluded.east`,
          north: sql`excluded.north`,
        },
      })
      .returning(ZONE_TERMS_COLUMNS);
    await checkZoneLimits(tx, storeId);
    return wholeList(savedZones);
  });
}
