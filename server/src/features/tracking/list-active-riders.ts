import { type Page, wholeList } from '@grocer/core/page';
import type { ActiveRider } from '@grocer/core/tracking/api';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { users } from '../../db/tables/auth';
import { runs } from '../../db/tables/runs';

export async function listActiveRiders({ db, store }: MemberContext): Promise<Page<ActiveRider>> {
  return wholeList(
    await db
      .select({ riderId: runs.riderId, name: users.name, location: runs.location })
      .from(runs)
      .innerJoin(users, eq(users.id, runs.riderId))
      .where(eq(runs.storeId, store.id))
      .orderBy(users.name),
  );
}
