import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { Store, storesApi } from '@grocer/core/stores/api';
import { eq, not } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { UserContext } from '../../context';
import { stores } from '../../db/tables/stores';
import { memberships } from '../../db/tables/team';
import { getStore } from './get-store';

const JOINS_PER_USER: RateLimit = { name: 'joins', tries: 60, perMinutes: 15 };

export async function joinStore(ctx: UserContext, { code }: Input<typeof storesApi.join>): Promise<Store> {
  const { db, userId } = ctx;
  await spendTry(ctx, JOINS_PER_USER, userId);
  const [store] = await db.select().from(stores).where(eq(stores.code, code));
  if (!store) throw new Refusal('not_found', 'No store has that code. Check it and try again.', 'code');

  // A member keeps their role. Someone who was taken off the team comes back as a customer.
  await db
    .insert(memberships)
    .values({ storeId: store.id, userId, role: 'customer' })
    .onConflictDoUpdate({
      target: [memberships.storeId, memberships.userId],
      set: { role: 'customer', active: true },
      setWhere: not(memberships.active),
    });
  return getStore({ db, store });
}
