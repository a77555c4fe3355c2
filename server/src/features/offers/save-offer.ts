import type { Input, Output } from '@grocer/core/endpoint';
import type { offersApi } from '@grocer/core/offers/api';
import type { Offer, OfferFields } from '@grocer/core/offers/offer';
import { and, eq, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { found, one } from '../../db/rows';
import { offers } from '../../db/tables/offers';
import { checkSelection } from '../catalog/check-selection';
import { changePricing } from '../stores/pricing-revision';
import { auditDeal } from './audit-deal';
import { checkOfferLimits } from './offer-limits';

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
