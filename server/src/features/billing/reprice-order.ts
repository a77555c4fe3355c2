import { type PricedOrder, priceOrder } from '@grocer/core/checkout/price-order';
import { getDeliveryFee } from '@grocer/core/checkout/surcharge';
import { isBillFinal } from '@grocer/core/payments/payment-state';
import { Refusal } from '@grocer/core/refusal';
import { matchOrderItem } from '../../db/order-items';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { updatePaymentSummary } from './ledger';

/**
 * Prices `items` at their `suppliedQty`, with the discounts, fees and tax rates fixed at checkout.
 * On a final bill, weight above `billedQty` is free.
 */
export function priceSuppliedItems(
  order: OrderRow,
  items: OrderItemRow[],
): PricedOrder<OrderItemRow & { saved: OrderItemRow }> {
  const { surcharges, feeTaxRate, pricesIncludeTax } = order;
  const lines = items.map((item) => ({
    ...item,
    qty: isBillFinal(order) ? Math.min(item.suppliedQty, item.billedQty) : item.suppliedQty,
    saved: item,
  }));
  return priceOrder(
    lines,
    { fee: getDeliveryFee(order), freeAbove: null, surcharges },
    // Every saved item has its own `taxRate` and `maxAmount`, so the last two settings are not used.
    { feeTaxRate, pricesIncludeTax, defaultTaxRate: 0, weightMargin: 0 },
  );
}

/** Prices `items` as supplied, and saves those that changed. */
export async function repriceOrder(tx: Tx, order: OrderRow, items: OrderItemRow[]): Promise<OrderRow> {
  const priced = priceSuppliedItems(order, items);
  if (priced.total > order.maxTotal) {
    throw new Refusal(
      'total_changed',
      'This would take the bill above the most that the customer agreed to.',
    );
  }

  for (const { qty, amount, savings, tax, total, saved } of priced.lines) {
    if (qty === saved.billedQty && amount === saved.amount && total === saved.total) continue;
    await tx
      .update(orderItems)
      .set({ billedQty: qty, amount, savings, tax, total })
      .where(matchOrderItem(saved));
  }
  return updatePaymentSummary({
    ...order,
    subtotal: priced.subtotal,
    savings: priced.savings,
    tax: priced.tax,
    total: priced.total,
  });
}
