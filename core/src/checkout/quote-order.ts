import type { Money } from '../money';
import { applyCode, applyOffers, getDiscountedSubtotal } from '../offers/apply-offers';
import type { CodeTerms } from '../offers/discount-code';
import type { OfferIndex, ProductOffers } from '../offers/offer-index';
import { evaluateRules, type RuleRestrictions } from '../rules/evaluate-rules';
import type { OrderFacts, RuleLine } from '../rules/match-condition';
import type { Rule } from '../rules/rule';
import {
  type DeliveryTerms,
  type PriceableLine,
  type PricedOrder,
  priceOrder,
  type PricingSettings,
} from './price-order';

export type QuotableLine = PriceableLine & RuleLine;

export interface QuoteContext {
  offers: OfferIndex;
  code: CodeTerms | undefined;
  /** The active rules only. */
  rules: readonly Rule[];
  facts: OrderFacts;
}

export interface Quote<Line> extends PricedOrder<Line & ProductOffers>, RuleRestrictions {
  /** The code that was applied. Null without one, or while `amountToCodeMinimum` is above 0. */
  discountCode: string | null;
  amountToCodeMinimum: Money;
}

/**
 * Decides the discounts and fees of an order that is not placed yet, and prices it with `priceOrder`.
 * Offers apply first, then the code, then the rules. The app and the server both call it.
 */
export function quoteOrder<Line extends QuotableLine>(
  cartLines: readonly Line[],
  terms: DeliveryTerms | null,
  settings: PricingSettings,
  { offers, code, rules, facts }: QuoteContext,
): Quote<Line> {
  const offerLines = applyOffers(cartLines, offers);
  const amountToCodeMinimum = code?.minSubtotal
    ? Math.max(0, code.minSubtotal - getDiscountedSubtotal(offerLines))
    : 0;
  const appliedCode = amountToCodeMinimum === 0 ? code : undefined;
  const lines = appliedCode ? applyCode(offerLines, appliedCode) : offerLines;

  const order = { ...facts, lines, subtotal: getDiscountedSubtotal(lines) };
  const { isDeliveryFree, surcharges, ...restrictions } = evaluateRules(rules, order);
  const fee = terms && !isDeliveryFree ? terms.fee : 0;
  return {
    ...priceOrder(lines, { fee, freeAbove: terms?.freeAbove ?? null, surcharges }, settings),
    ...restrictions,
    discountCode: appliedCode?.code ?? null,
    amountToCodeMinimum,
  };
}
