import { type BillLine, sumLineTotals } from '@grocer/core/billing/bill-line';
import { getRefundableLines } from '@grocer/core/billing/credit-lines';
import { priceRefunds } from '@grocer/core/billing/refund';
import { sum } from '@grocer/core/decimal';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { listOrderItems } from '../../db/order-items';
import { type OrderRow } from '../../db/tables/orders';
import { type ReceiptRow, receipts } from '../../db/tables/receipts';

const FEE_LINE_FIELDS = { isFee: true, qty: 1, unit: 'each', sellByWeight: false };

/** Returns the order's receipt, if it has one, followed by its credit notes. */
export function listOrderReceipts(db: Db, order: OrderRow): Promise<ReceiptRow[]> {
  return db
    .select()
    .from(receipts)
    .where(and(eq(receipts.storeId, order.storeId), eq(receipts.orderId, order.id)))
    .orderBy(receipts.id);
}

/** Returns the billed items, the delivery fee and the surcharges. Their totals add up to `order.total`. */
export async function listBillLines(db: Db, order: OrderRow): Promise<BillLine[]> {
  const items = await listOrderItems(db, order);
  const itemLines = items
    .filter((item) => item.billedQty > 0)
    .map(({ id, name, billedQty, unit, sellByWeight, taxRate, tax, total, savings }) => ({
      itemId: id,
      name,
      qty: billedQty,
      unit,
      sellByWeight,
      taxRate,
      tax,
      total,
      savings,
    }));
  const otherCharges = [...items, ...order.surcharges];
  const deliveryFee = {
    id: null,
    name: 'Delivery',
    tax: order.tax - sum(otherCharges.map(({ tax }) => tax)),
    total: order.total - sumLineTotals(otherCharges),
  };
  const feeLines = [deliveryFee, ...order.surcharges]
    .filter(({ total }) => total > 0)
    .map(({ id, name, tax, total }) => ({
      ...FEE_LINE_FIELDS,
      itemId: id,
      name,
      taxRate: order.feeTaxRate,
      tax,
      total,
    }));
  return [...itemLines, ...feeLines];
}

/** Returns the bill's lines less those of its credit notes. */
export async function listUncreditedLines(db: Db, order: OrderRow): Promise<BillLine[]> {
  const creditedLines = (await listOrderReceipts(db, order))
    .filter((receipt) => receipt.kind === 'credit_note')
    .flatMap((creditNote) => creditNote.lines);
  return getRefundableLines(await listBillLines(db, order), creditedLines);
}

/** Returns the bill's lines less those of its credit notes and of its pending refunds. */
export async function listUnrefundedLines(db: Db, order: OrderRow): Promise<BillLine[]> {
  const lines = await listUncreditedLines(db, order);
  const pendingLines = priceRefunds(lines, order.pendingRefunds).flatMap((credit) => credit.lines);
  return getRefundableLines(lines, pendingLines);
}
