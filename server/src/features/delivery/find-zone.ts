import type { Point } from '@grocer/core/addresses/point';
import { shapeContains } from '@grocer/core/delivery/zone-shape';
import { Refusal } from '@grocer/core/refusal';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { type ZoneRow, zones } from '../../db/tables/delivery';
import { branches } from '../../db/tables/stores';

const selectNearbyZones = prepared((db) =>
  db
    .select({ zone: zones, open: branches.open })
    .from(zones)
    .innerJoin(branches, and(eq(branches.storeId, zones.storeId), eq(branches.id, zones.branchId)))
    .where(
      and(
        eq(zones.storeId, sql.placeholder('storeId')),
        zones.active,
        not(zones.archived),
        sql`${sql.placeholder('lng')}::float8 between ${zones.west} and ${zones.east}`,
        sql`${sql.placeholder('lat')}::float8 between ${zones.south} and ${zones.north}`,
      ),
    )
    .orderBy(zones.fee, zones.id),
);

/** The cheapest zone of an open branch that holds the point. */
export async function findZone(db: Db, storeId: string, { lat, lng }: Point): Promise<ZoneRow> {
  const nearby = await selectNearbyZones(db, { storeId, lat, lng });
  const holding = nearby.filter(({ zone }) => shapeContains(zone.polygon, { lat, lng }));
  if (holding.length === 0) throw new Refusal('outside_zones', "We don't deliver here yet.", 'address');

  const served = holding.find(({ open }) => open);
  if (!served)
    throw new Refusal(
      'branch_closed',
      "The branch for this address isn't taking orders right now.",
      'address',
    );
  return served.zone;
}
