import type { AdditionQuote, amendmentsApi } from '@grocer/core/amendments/api';
import { MAX_ORDER_LINES } from '@grocer/core/checkout/api';
import { type LinePrice, priceOrder } from '@grocer/core/checkout/price-order';
import { type Discount, mergeSavings } from '@grocer/core/checkout/discounts';
import type { Input } from '@grocer/core/endpoint';
import { applyOffers, getDiscountedSubtotal } from '@grocer/core/offers/apply-offers';
import { isBillFinal } from '@grocer/core/payments/payment-state';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import type { OrderItemRow, OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { attachCategories } from '../catalog/attach-categories';
import { checkRestrictions } from '../checkout/check-restrictions';
import { checkTotals } from '../checkout/check-totals';
import { freezeLines, type FrozenLine } from '../checkout/freeze-lines';
import { loadRunningOffers } from '../offers/load-running-offers';
import { compareRuleOutcomes } from './compare-rule-outcomes';
import { lockAmendableOrder } from './lock-amendable-order';

interface PricedAddition {
  /** Locked, and not yet changed. */
  order: OrderRow;
  addedLines: (FrozenLine & LinePrice)[];
  /** Of the whole order, including `addedLines`. */
  totals: Pick<
    OrderRow,
    'subtotal' | 'savings' | 'fee' | 'surcharges' | 'tax' | 'total' | 'maxTotal' | 'minimumAge'
  >;
}

export function quoteAddition(
  ctx: MemberContext,
  input: Input<typeof amendmentsApi.quoteAddition>,
): Promise<AdditionQuote> {
  return transact(ctx, async (tx) => (await priceAddition(tx, ctx, input)).totals);
}

/** Prices the new items at today's prices, offers and rules. The order's own lines and fees stay as they are. */
export async function priceAddition(
  tx: Tx,
  ctx: MemberContext,
  { orderId, items, expectedTotal }: Input<typeof amendmentsApi.addItems>,
): Promise<PricedAddition> {
  const { order, items: savedItems } = await lockAmendableOrder(tx, ctx, orderId);
  checkBillCanGrow(order);
  if (savedItems.length + items.length > MAX_ORDER_LINES)
    throw new Refusal('limit_reached', `An order holds at most ${MAX_ORDER_LINES} products.`, 'items');

  const frozenLines = await freezeLines(tx, order.storeId, items);
  const lines = await discountAddedLines(tx, ctx, frozenLines, savedItems);
  const { restrictions, minimumAge, addedSurcharges } = await compareRuleOutcomes(
    tx,
    ctx.store,
    { order, items: savedItems },
    {
      order: { ...order, subtotal: order.subtotal + getDiscountedSubtotal(lines) },
      items: [...savedItems, ...lines],
    },
  );
  checkRestrictions(restrictions, order.paymentMethodId);

  const settings = {
    ...ctx.store.billing,
    pricesIncludeTax: order.pricesIncludeTax,
    feeTaxRate: order.feeTaxRate,
  };
  const added = priceOrder(lines, { fee: 0, freeAbove: null, surcharges: addedSurcharges }, settings);
  const totals = {
    subtotal: order.subtotal + added.subtotal,
    savings: mergeSavings([...order.savings, ...added.savings]),
    fee: order.fee + added.fee,
    surcharges: [...order.surcharges, ...added.surcharges],
    tax: order.tax + added.tax,
    total: order.total + added.total,
    maxTotal: order.maxTotal + added.maxTotal,
    minimumAge,
  };
  checkTotals(
    { ...totals, amountToCodeMinimum: 0 },
    { currency: ctx.store.currency, minOrder: 0, expectedTotal },
  );
  return { order, addedLines: added.lines, totals };
}

/** A percentage code also applies to added lines. A fixed amount has already been taken off the order. */
async function discountAddedLines(
  tx: Tx,
  ctx: MemberContext,
  lines: FrozenLine[],
  savedItems: OrderItemRow[],
): Promise<(FrozenLine & { discounts: Discount[] })[]> {
  const { index } = await loadRunningOffers(tx, ctx);
  const offerLines = applyOffers(lines, index, await attachCategories(tx, ctx.store.id, savedItems));
  const percentageCode = savedItems
    .flatMap((item) => item.discounts)
    .find(({ isCode, orderAmount }) => isCode && orderAmount === undefined);
  if (!percentageCode) return offerLines;
  return offerLines.map((line) => ({ ...line, discounts: [...line.discounts, percentageCode] }));
}

function checkBillCanGrow(order: OrderRow): void {
  if (isBillFinal(order))
    throw new Refusal('wrong_state', 'This order has been billed, so anything else needs a new order.');
  if (order.paymentKind === 'card' && order.held === 0)
    throw new Refusal('wrong_state', 'Items can be added once the card payment for this order is confirmed.');
}
