import { getPercentage } from '../billing/percentage';
import type { SelectableProduct } from '../catalog/product-selection';
import type { Money } from '../money';
import { isMultibuy, type MultibuyDeal, type OfferDeal } from './deal';
import type { Offer } from './offer';

/** The running offers, by each product id and category id that they name. */
export interface OfferIndex {
  byProductId: ReadonlyMap<string, Offer[]>;
  byCategoryId: ReadonlyMap<string, Offer[]>;
}

export interface OfferableProduct extends SelectableProduct {
  price: Money;
  sellByWeight: boolean;
}

export type Multibuy = Offer & { deal: MultibuyDeal };

export interface ProductOffers {
  /** The sale price, or the regular price if `sale` is undefined. */
  currentPrice: Money;
  sale: Offer | undefined;
  multibuy: Multibuy | undefined;
}

export function indexOffers(offers: readonly Offer[]): OfferIndex {
  return { byProductId: groupOffers(offers, 'productIds'), byCategoryId: groupOffers(offers, 'categoryIds') };
}

/** Where offers overlap, a product gets its lowest sale price and its newest multibuy. */
export function getProductOffers(index: OfferIndex, product: OfferableProduct): ProductOffers {
  const categoryOffers = product.categoryId === null ? undefined : index.byCategoryId.get(product.categoryId);
  const offers = [...(index.byProductId.get(product.productId) ?? []), ...(categoryOffers ?? [])];
  // Ids are time-ordered.
  offers.sort((a, b) => (a.id < b.id ? 1 : -1));

  const prices = offers.map(({ deal }) => getUnitPrice(deal, product.price));
  const currentPrice = Math.min(product.price, ...prices);
  return {
    currentPrice,
    sale: currentPrice < product.price ? offers[prices.indexOf(currentPrice)] : undefined,
    multibuy: product.sellByWeight
      ? undefined
      : offers.find((offer): offer is Multibuy => isMultibuy(offer.deal)),
  };
}

/** A percentage is rounded on the unit price, so that a line costs a multiple of the advertised price. */
function getUnitPrice(deal: OfferDeal, regularPrice: Money): Money {
  if (isMultibuy(deal)) return regularPrice;
  return deal.kind === 'sale_price' ? deal.price : regularPrice - getPercentage(regularPrice, deal.percent);
}

function groupOffers(offers: readonly Offer[], field: keyof Offer['selection']): Map<string, Offer[]> {
  const offersById = new Map<string, Offer[]>();
  for (const offer of offers) {
    for (const id of offer.selection[field]) offersById.set(id, [...(offersById.get(id) ?? []), offer]);
  }
  return offersById;
}
