import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { Store, storesApi } from '@grocer/core/stores/api';
import { and, not } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { UserContext } from '../../context';
import { isOwnedBy } from '../../db/ownership';
import { one } from '../../db/rows';
import { memberships } from '../../db/tables/team';
import { getStore } from './get-store';
import { findStoreByCode } from './load-store';

const JOINS_PER_USER: RateLimit = { name: 'joins', tries: 60, perMinutes: 15 };

export async function joinStore(ctx: UserContext, { code }: Input<typeof storesApi.join>): Promise<Store> {
  const { db, userId } = ctx;
  await spendTry(ctx, JOINS_PER_USER, userId);
  const store = await findStoreByCode(db, code);
  if (!store) throw new Refusal('not_found', 'No store has that code. Check it and try again.', 'code');

  // An active membership keeps its role. A removed team member's is reactivated as a customer.
  await db
    .insert(memberships)
    .values({ storeId: store.id, userId, role: 'customer' })
    .onConflictDoUpdate({
      target: [memberships.storeId, memberships.userId],
      set: { role: 'customer', active: true },
      setWhere: and(not(memberships.active), not(memberships.blocked)),
    });
  const { blocked } = one(
    await db.select().from(memberships).where(isOwnedBy(memberships, { store, userId })),
  );
  if (blocked) {
    throw new Refusal(
      'forbidden',
      `You can't shop at ${store.name} at the moment. Please contact the shop.`,
      'code',
    );
  }
  return getStore({ db, store });
}
