import { DEFAULT_BILLING_SETTINGS } from '../../src/billing/settings';
import { quoteOrder } from '../../src/checkout/quote-order';
import { indexOffers } from '../../src/offers/offer-index';

export function createLine(name: string, price: number, qty: number, fields = {}) {
  const defaults = { categoryId: null, unit: 'each', sellByWeight: false, taxRate: null, components: [] };
  return { ...defaults, productId: name, name, price, qty, ...fields };
}

export const selectProducts = (...productIds: string[]) => ({ productIds, categoryIds: [] });

/** Later elements of `offers` are newer. */
export function getQuote(
  lines,
  { offers = [], code, rules = [], facts = {}, terms = null, settings }: any = {},
) {
  return quoteOrder<ReturnType<typeof createLine>>(
    lines,
    terms,
    { ...DEFAULT_BILLING_SETTINGS, ...settings },
    {
      offers: indexOffers(
        offers.map((offer, index) => ({ id: `${index}`, name: `Offer ${index}`, ...offer })),
      ),
      code: code && { code: 'SAVE', minSubtotal: null, ...code },
      rules,
      facts,
    },
  );
}
