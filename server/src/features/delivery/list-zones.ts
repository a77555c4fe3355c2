import type { Zone } from '@grocer/core/delivery/api';
import { type Page, wholeList } from '@grocer/core/page';
import { isStaff } from '@grocer/core/team/roles';
import { and } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { zones } from '../../db/tables/delivery';
import { matchZones } from './zone-storage';

export async function listZones({ db, store, role }: MemberContext): Promise<Page<Zone>> {
  return wholeList(
    await db
      .select()
      .from(zones)
      .where(and(matchZones(store.id), isStaff(role) ? undefined : zones.active))
      .orderBy(zones.id),
  );
}
