import type { Input, Output } from '@grocer/core/endpoint';
import type { offersApi } from '@grocer/core/offers/api';
import type { Offer, OfferFields } from '@grocer/core/offers/offer';
import { Refusal } from '@grocer/core/refusal';
import { plural } from '@grocer/core/words';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { offers } from '../../db/tables/offers';
import type { Tx } from '../../db/transact';
import { checkSelection } from '../catalog/check-selection';
import { changePricing } from '../stores/pricing-revision';
import { auditDeal } from './audit-deal';
import { hasNotEnded } from './period-filters';

// Every shopper's device downloads the running offers, so their total size is bounded.
const MAX_OFFER_COUNT = 1000;
const MAX_SELECTED_ID_COUNT = 5000;

export function createOffer(ctx: MemberContext, fields: OfferFields): Promise<Offer> {
  return changePricing(ctx, async (tx) => {
    await checkSelection(tx, ctx.store.id, fields.selection);
    const insert = tx.insert(offers).values({ ...fields, storeId: ctx.store.id });
    const offer = one(await insert.returning());
    await checkOfferLimits(tx, ctx);
    await auditDeal(tx, ctx, offer, 'created');
    return offer;
  });
}

export function updateOffer(
  ctx: MemberContext,
  { offerId, ...fields }: Input<typeof offersApi.update>,
): Promise<Offer> {
  return changePricing(ctx, async (tx) => {
    await checkSelection(tx, ctx.store.id, fields.selection);
    const offer = found(
      await tx.update(offers).set(fields).where(matchOffer(ctx, offerId)).returning(),
      'offer',
    );
    await checkOfferLimits(tx, ctx);
    await auditDeal(tx, ctx, offer, 'changed');
    return offer;
  });
}

export function deleteOffer(
  ctx: MemberContext,
  { offerId }: Input<typeof offersApi.delete>,
): Promise<Output<typeof offersApi.delete>> {
  return changePricing(ctx, async (tx) => {
    const offer = found(await tx.delete(offers).where(matchOffer(ctx, offerId)).returning(), 'offer');
    await auditDeal(tx, ctx, offer, 'deleted');
    return {};
  });
}

function matchOffer({ store }: MemberContext, offerId: string): SQL | undefined {
  return and(eq(offers.storeId, store.id), eq(offers.id, offerId));
}

async function checkOfferLimits(tx: Tx, ctx: MemberContext): Promise<void> {
  const selectedIds = sql`(${offers.selection} -> 'productIds') || (${offers.selection} -> 'categoryIds')`;
  const { offerCount, selectedIdCount } = one(
    await tx
      .select({
        offerCount: count(),
        selectedIdCount: sql`coalesce(sum(jsonb_array_length(${selectedIds})), 0)`.mapWith(Number),
      })
      .from(offers)
      .where(and(eq(offers.storeId, ctx.store.id), hasNotEnded(offers, getStoreDate(ctx)))),
  );
  if (offerCount > MAX_OFFER_COUNT || selectedIdCount > MAX_SELECTED_ID_COUNT) {
    const limits = `${plural(MAX_OFFER_COUNT, 'offer')} naming ${plural(MAX_SELECTED_ID_COUNT, 'product')}`;
    throw new Refusal('limit_reached', `A store can have ${limits} at once. Delete some first.`);
  }
}
