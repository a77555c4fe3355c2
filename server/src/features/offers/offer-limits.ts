import { Refusal } from '@grocer/core/refusal';
import { plural } from '@grocer/core/words';
import { and, count, eq, sql } from 'drizzle-orm';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { offers } from '../../db/tables/offers';
import type { Tx } from '../../db/transact';
import { hasNotEnded } from './period-filters';

// Every shopper's device downloads the running offers, so their total size is bounded.
const MAX_OFFER_COUNT = 1000;
const MAX_SELECTED_ID_COUNT = 5000;

export async function checkOfferLimits(tx: Tx, ctx: MemberContext): Promise<void> {
  if ((await countRemainingOffers(tx, ctx.store.id, getStoreDate(ctx))) >= 0) return;
  const limits = `${plural(MAX_OFFER_COUNT, 'offer')} naming ${plural(MAX_SELECTED_ID_COUNT, 'product')}`;
  throw new Refusal('limit_reached', `A store can have ${limits} at once. Delete some first.`);
}

/** Returns how many more single-product offers the store may have. Negative if it exceeds a limit. */
export async function countRemainingOffers(tx: Tx, storeId: string, today: string): Promise<number> {
  const selectedIds = sql`(${offers.selection} -> 'productIds') || (${offers.selection} -> 'categoryIds')`;
  const { offerCount, selectedIdCount } = one(
    await tx
      .select({
        offerCount: count(),
        selectedIdCount: sql`coalesce(sum(jsonb_array_length(${selectedIds})), 0)`.mapWith(Number),
      })
      .from(offers)
      .where(and(eq(offers.storeId, storeId), hasNotEnded(offers, today))),
  );
  return Math.min(MAX_OFFER_COUNT - offerCount, MAX_SELECTED_ID_COUNT - selectedIdCount);
}
