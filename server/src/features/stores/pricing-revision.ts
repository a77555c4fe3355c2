import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { stores } from '../../db/tables/stores';
import { transact, type Tx } from '../../db/transact';
import { announceChange } from '../../live/publish';

/**
 * Runs `write` on the store's offers or rules, with the store row locked. The new `pricingRevision` commits
 * with it, so no later request on any server uses what was cached before.
 */
export function changePricing<Result>(
  ctx: MemberContext,
  write: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (tx) => {
    await renewPricingRevision(tx, ctx.store.id);
    return write(tx);
  });
}

export async function renewPricingRevision(tx: Tx, storeId: string): Promise<void> {
  await tx.update(stores).set({ pricingRevision: randomUUID() }).where(eq(stores.id, storeId));
  announceChange(tx, storeId, 'pricing');
}
