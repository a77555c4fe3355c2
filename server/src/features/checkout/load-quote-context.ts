import type { QuoteContext } from '@grocer/core/checkout/quote-order';
import { hasFirstOrderCondition } from '@grocer/core/rules/rule';
import type { MemberContext } from '../../context';
import type { DiscountCodeRow } from '../../db/tables/offers';
import type { Tx } from '../../db/transact';
import { getRunningCode } from '../offers/check-code';
import { loadRunningOffers } from '../offers/load-running-offers';
import { claimFirstOrder } from '../rules/first-order';
import { loadActiveRules } from '../rules/list-rules';

interface Purchaser {
  /** Null for an order without an account, which never counts as a first order. */
  customerId: string | null;
  discountCode: string | undefined;
}

/**
 * Offers and rules come from caches, so only a discount code or a first-order rule costs a query.
 * It may lock the customer's membership, so call it before locking products.
 */
export async function loadQuoteContext(
  tx: Tx,
  ctx: MemberContext,
  { customerId, discountCode }: Purchaser,
): Promise<QuoteContext & { code: DiscountCodeRow | undefined }> {
  const { index: offers } = await loadRunningOffers(tx, ctx);
  const rules = await loadActiveRules(tx, ctx.store);
  const code = discountCode ? await getRunningCode(tx, ctx, discountCode) : undefined;
  const isFirstOrder =
    customerId !== null &&
    rules.some(hasFirstOrderCondition) &&
    (await claimFirstOrder(tx, ctx.store.id, customerId));
  return { offers, rules, code, facts: { isFirstOrder } };
}
