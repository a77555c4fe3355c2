import type { Zone } from '@grocer/core/delivery/api';
import { type Page, wholeList } from '@grocer/core/page';
import { isStaff } from '@grocer/core/team/roles';
import { and, eq, not } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { zones } from '../../db/tables/delivery';

export async function listZones({ db, store, role }: MemberContext): Promise<Page<Zone>> {
  return wholeList(
    await db
      .select()
      .from(zones)
      .where(and(eq(zones.storeId, store.id), not(zones.archived), isStaff(role) ? undefined : zones.active))
      .orderBy(zones.id),
  );
}
