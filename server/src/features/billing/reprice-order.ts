import { type PricedOrder, priceOrder } from '@grocer/core/checkout/price-order';
import { Refusal } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import { type OrderItemRow, orderItems, type OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { updatePaymentSummary } from './ledger';

/** Prices `items` at their `suppliedQty`, with the fee and tax rates fixed at checkout. */
export function priceSuppliedItems(
  order: OrderRow,
  items: OrderItemRow[],
): PricedOrder<OrderItemRow & { saved: OrderItemRow }> {
  const { fee, feeTaxRate, pricesIncludeTax } = order;
  return priceOrder(
    items.map((item) => ({ ...item, qty: item.suppliedQty, saved: item })),
    { fee, freeAbove: null },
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

  for (const { storeId, orderId, id, qty, amount, tax, total, saved } of priced.lines) {
    if (qty === saved.billedQty && amount === saved.amount && total === saved.total) continue;
    await tx
      .update(orderItems)
      .set({ billedQty: qty, amount, tax, total })
      .where(and(eq(orderItems.storeId, storeId), eq(orderItems.orderId, orderId), eq(orderItems.id, id)));
  }
  return updatePaymentSummary({ ...order, subtotal: priced.subtotal, tax: priced.tax, total: priced.total });
}
