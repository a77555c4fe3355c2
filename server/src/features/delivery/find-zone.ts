import type { Point } from '@grocer/core/addresses/point';
import type { ZoneTerms } from '@grocer/core/delivery/api';
import { MAX_VERTICES_PER_STORE } from '@grocer/core/delivery/zone';
import { shapeContains, type ZoneShape } from '@grocer/core/delivery/zone-shape';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/connect';
import { preparedJson } from '../../db/json-rows';
import { one } from '../../db/rows';
import { zones } from '../../db/tables/delivery';
import { branches } from '../../db/tables/stores';
import { matchZones, ZONE_TERMS_COLUMNS } from './zone-storage';

const { placeholder } = sql;

/** Saves reading and parsing a large polygon on each checkout. Keyed by content hash, so it is never stale. */
const polygonCache = new LRUCache<string, ZoneShape>({ maxSize: 3 * MAX_VERTICES_PER_STORE });

const selectCandidateZones = preparedJson((db) =>
  db
    .select({ ...ZONE_TERMS_COLUMNS, polygonHash: zones.polygonHash, isBranchOpen: branches.open })
    .from(zones)
    .innerJoin(branches, and(eq(branches.storeId, zones.storeId), eq(branches.id, zones.branchId)))
    .where(
      and(
        matchZones(placeholder('storeId')),
        zones.active,
        sql`${placeholder('lng')}::float8 between ${zones.west} and ${zones.east}`,
        sql`${placeholder('lat')}::float8 between ${zones.south} and ${zones.north}`,
      ),
    )
    .orderBy(zones.fee, zones.id),
);

/** The active zone with the lowest fee that contains the point and whose branch is open. */
export async function findZone(db: Db, storeId: string, { lat, lng }: Point): Promise<ZoneTerms> {
  let isInClosedBranchZone = false;
  const candidates = await selectCandidateZones(db, { storeId, lat, lng });
  for (const { polygonHash, isBranchOpen, ...zone } of candidates) {
    const polygon = polygonCache.get(polygonHash) ?? (await loadPolygon(db, storeId, zone.id));
    if (!shapeContains(polygon, { lat, lng })) continue;
    if (isBranchOpen) return zone;
    isInClosedBranchZone = true;
  }
  throw isInClosedBranchZone
    ? new Refusal('branch_closed', "The branch for this address isn't taking orders right now.", 'address')
    : new Refusal('outside_zones', "We don't deliver here yet.", 'address');
}

async function loadPolygon(db: Db, storeId: string, zoneId: string): Promise<ZoneShape> {
  const { polygon, polygonHash, vertexCount } = one(
    await db
      .select()
      .from(zones)
      .where(and(eq(zones.storeId, storeId), eq(zones.id, zoneId))),
  );
  polygonCache.set(polygonHash, polygon, { size: vertexCount });
  return polygon;
}
