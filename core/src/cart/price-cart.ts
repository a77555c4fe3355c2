import type { DeliveryTerms, PricingSettings } from '../checkout/price-order';
import { type Quote, type QuoteContext, quoteOrder } from '../checkout/quote-order';
import { getDeliveryFee } from '../checkout/surcharge';
import type { Money } from '../money';
import type { Quantity } from '../quantity';
import type { ShopProduct } from '../shop/shop-product';
import { stockDemand } from '../stock/demand';
import { describeShortage, findShortages } from '../stock/shortages';
import type { CartItem } from './api';

export interface CartTerms extends DeliveryTerms {
  minOrder: Money;
}

export interface CartEntry extends CartItem {
  /** Null when the product is no longer on sale. */
  product: ShopProduct | null;
}

type CartLine = ShopProduct & CartItem & { components: ShopProduct['bundleItems'] };

/** An item that cannot be ordered as it is. */
export interface CartProblem {
  message: string;
  /** The cart change that resolves the problem: its `qty` is the quantity available. */
  change: CartItem;
}

export interface PricedCart extends Quote<CartLine> {
  problems: CartProblem[];
  /** The stock that the cart needs by product id, including items that are sold out. */
  demand: Map<string, Quantity>;
  amountToMinimum: Money;
  /** Null when there is no fee to save, or no subtotal that waives it. */
  amountToFreeDelivery: Money | null;
}

/** The only place where a cart is priced. Items that are sold out or withdrawn are not charged for. */
export function priceCart(
  entries: readonly CartEntry[],
  terms: CartTerms | null,
  settings: PricingSettings,
  context: QuoteContext,
): PricedCart {
  const lines = entries.flatMap(({ product, ...item }) =>
    product && !isFractionOfCountedProduct({ ...item, product })
      ? [{ ...item, ...product, components: product.bundleItems }]
      : [],
  );
  const problems = [
    ...findWithdrawnItems(entries),
    ...findFractionalItems(entries),
    ...findStockProblems(lines),
  ];
  const unavailableIds = new Set(
    problems.filter(({ change }) => change.qty === 0).map(({ change }) => change.productId),
  );
  const priced = quoteOrder(
    lines.filter((line) => !unavailableIds.has(line.productId)),
    terms,
    settings,
    context,
  );

  return {
    ...priced,
    problems,
    demand: stockDemand(lines),
    amountToMinimum: Math.max(0, (terms?.minOrder ?? 0) - priced.subtotal),
    amountToFreeDelivery: getAmountToFreeDelivery(priced, terms),
  };
}

function getAmountToFreeDelivery(quote: Quote<CartLine>, terms: CartTerms | null): Money | null {
  if (!terms || terms.fee === 0) return null;
  if (getDeliveryFee(quote) === 0) return 0;
  return terms.freeAbove === null ? null : terms.freeAbove - quote.subtotal;
}

function findWithdrawnItems(entries: readonly CartEntry[]): CartProblem[] {
  return entries
    .filter((entry) => entry.product === null)
    .map(({ productId, name }) => ({ message: 'No longer sold', change: { productId, name, qty: 0 } }));
}

/** A product's type can change from weighed to counted while it is in a cart. */
function findFractionalItems(entries: readonly CartEntry[]): CartProblem[] {
  return entries.filter(isFractionOfCountedProduct).map(({ productId, name }) => ({
    message: 'No longer sold by weight',
    change: { productId, name, qty: 0 },
  }));
}

function isFractionOfCountedProduct({ product, qty }: CartEntry): boolean {
  return product?.sellByWeight === false && !Number.isInteger(qty);
}

function findStockProblems(lines: readonly CartLine[]): CartProblem[] {
  const stockedItems = lines.flatMap((line) => [line, ...line.components]);
  const stockByProduct = new Map(stockedItems.map(({ productId, stock }) => [productId, stock]));
  return findShortages(lines, stockByProduct).map((shortage) => ({
    message: shortage.left === 0 ? 'Sold out' : describeShortage(shortage),
    change: { productId: shortage.line.productId, name: shortage.line.name, qty: shortage.left },
  }));
}
