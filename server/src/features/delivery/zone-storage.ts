import { hash } from 'node:crypto';
import { MAX_VERTICES_PER_STORE, MAX_ZONES_PER_STORE } from '@grocer/core/delivery/zone';
import { type Bounds, boundsOf, shapeCorners, type ZoneShape } from '@grocer/core/delivery/zone-shape';
import { Refusal } from '@grocer/core/refusal';
import { plural } from '@grocer/core/words';
import { and, count, eq, not, type Placeholder, type SQL, sum } from 'drizzle-orm';
import { one } from '../../db/rows';
import { type ZoneRow, zones } from '../../db/tables/delivery';
import type { Tx } from '../../db/transact';

type ShapeColumns = Pick<ZoneRow, 'polygon' | 'polygonHash' | 'vertexCount' | keyof Bounds>;

export const ZONE_TERMS_COLUMNS = {
  id: zones.id,
  branchId: zones.branchId,
  name: zones.name,
  fee: zones.fee,
  minOrder: zones.minOrder,
  freeAbove: zones.freeAbove,
};

/** Matches the store's zones that are not archived. */
export function matchZones(storeId: string | Placeholder): SQL | undefined {
  return and(eq(zones.storeId, storeId), not(zones.archived));
}

export function toShapeColumns(polygon: ZoneShape): ShapeColumns {
  const vertices = shapeCorners(polygon);
  const polygonHash = hash('sha256', JSON.stringify(polygon), 'base64url');
  return { polygon, polygonHash, vertexCount: vertices.length, ...boundsOf(vertices) };
}

/** Call after a write: the refusal rolls it back. */
export async function checkZoneLimits(tx: Tx, storeId: string): Promise<void> {
  const { zoneCount, vertexCount } = one(
    await tx
      .select({ zoneCount: count(), vertexCount: sum(zones.vertexCount).mapWith(Number) })
      .from(zones)
      .where(matchZones(storeId)),
  );
  if (zoneCount > MAX_ZONES_PER_STORE) {
    throw new Refusal('limit_reached', `A store can have up to ${MAX_ZONES_PER_STORE} zones.`);
  }
  if (vertexCount > MAX_VERTICES_PER_STORE) {
    const limit = plural(MAX_VERTICES_PER_STORE, 'corner');
    throw new Refusal(
      'limit_reached',
      `A store's zones can have up to ${limit} in all. Use simpler outlines.`,
    );
  }
}
