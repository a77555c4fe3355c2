import { after, MINUTE } from '@grocer/core/clock';
import { and, eq, isNull, like, lt, sql } from 'drizzle-orm';
import type { Services } from '../../context';
import { eraseStoredResponses } from '../../db/idempotency';
import { isOpenOrder } from '../../db/order-conditions';
import { users } from '../../db/tables/auth';
import { orders } from '../../db/tables/orders';
import { liveEvents } from '../../db/tables/system';
import { containing } from '../../db/text-match';
import { transact, type Tx } from '../../db/transact';
import { eraseStoreData } from './erase-store-data';
import { isPlacedBy, listMemberships } from './memberships';

/** Requests that were in flight at the deletion finish within this time, so what they write is erased too. */
const ERASURE_DELAY_MS = MINUTE;

export async function eraseDeletedAccounts(services: Services): Promise<void> {
  const now = services.clock.now();
  const isDue = and(lt(users.deletedAt, after(now, -ERASURE_DELAY_MS)), isNull(users.erasedAt));

  for (const { id } of await services.db.select({ id: users.id }).from(users).where(isDue)) {
    await transact(services, async (tx) => {
      const [user] = await tx
        .select()
        .from(users)
        .where(and(eq(users.id, id), isDue))
        .for('no key update', { skipLocked: true });
      if (user) await eraseAccount(tx, id, now);
    });
  }
}

async function eraseAccount(tx: Tx, userId: string, now: Date): Promise<void> {
  const members = await listMemberships(tx, userId);
  for (const member of members) {
    // An order that raced the deletion needs its address until it closes. A later sweep tries again.
    if ((await tx.$count(orders, and(isPlacedBy(member), isOpenOrder))) > 0) return;
  }
  await eraseStoredResponses(tx, userId);
  await tx.delete(liveEvents).where(like(sql`${liveEvents.events}::text`, containing(userId)));
  for (const member of members) await eraseStoreData(tx, member);
  await tx.update(users).set({ erasedAt: now }).where(eq(users.id, userId));
}
