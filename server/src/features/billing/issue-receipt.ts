import { sumByTaxRate, sumLineTotals } from '@grocer/core/billing/bill-line';
import { type Credit, priceRefunds } from '@grocer/core/billing/refund';
import type { ReceiptKind } from '@grocer/core/receipts/receipt';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../../context';
import { one } from '../../db/rows';
import type { OrderRow } from '../../db/tables/orders';
import { receiptCounters, type ReceiptRow, receipts } from '../../db/tables/receipts';
import { stores } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';
import { listBillLines, listUncreditedLines } from './bill-lines';
import { updatePaymentSummary } from './ledger';

const COUNTER_COLUMNS = { receipt: 'receiptCount', credit_note: 'creditNoteCount' } as const;

/** Issues the order's receipt, unless it already has one. From then on `total` does not change. */
export async function issueReceipt(tx: Tx, actor: Actor, order: OrderRow): Promise<OrderRow> {
  if (order.receiptNumber !== null) return order;
  const lines = await listBillLines(tx, order);
  const receipt = await insertReceipt(tx, actor, order, { kind: 'receipt', lines, reason: '' });
  return { ...order, receiptNumber: receipt.number };
}

/** Issues the receipt of an order that is closing, and a credit note for each of its pending refunds. */
export async function closeBill(tx: Tx, actor: Actor, openOrder: OrderRow): Promise<OrderRow> {
  const order = await issueReceipt(tx, actor, openOrder);
  if (order.pendingRefunds.length === 0) return order;

  // The audit log already names who made each refund, who need not be `actor`.
  const server = { ...actor, userId: null };
  for (const credit of priceRefunds(await listUncreditedLines(tx, order), order.pendingRefunds))
    await insertCreditNote(tx, server, order, credit);
  return { ...order, pendingRefunds: [] };
}

export async function issueCreditNote(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  credit: Credit,
): Promise<OrderRow> {
  await insertCreditNote(tx, actor, order, credit);
  return updatePaymentSummary({ ...order, refunded: order.refunded + sumLineTotals(credit.lines) });
}

/** A `credit` that totals 0 inserts nothing. */
async function insertCreditNote(tx: Tx, actor: Actor, order: OrderRow, credit: Credit): Promise<void> {
  if (sumLineTotals(credit.lines) > 0)
    await insertReceipt(tx, actor, order, { kind: 'credit_note', ...credit });
}

async function insertReceipt(
  tx: Tx,
  actor: Actor,
  { storeId, id: orderId, paymentLabel }: OrderRow,
  content: Pick<typeof receipts.$inferInsert, 'kind' | 'lines' | 'reason' | 'isWriteOff'>,
): Promise<ReceiptRow> {
  const { billing } = one(
    await tx.select({ billing: stores.billing }).from(stores).where(eq(stores.id, storeId)),
  );
  const number = await allocateNumber(tx, storeId, content.kind);
  return one(
    await tx
      .insert(receipts)
      .values({
        ...content,
        storeId,
        orderId,
        number,
        paymentLabel,
        sellerDetails: billing.sellerDetails,
        total: sumLineTotals(content.lines),
        taxTotals: sumByTaxRate(content.lines),
        issuedAt: actor.clock.now(),
        issuedBy: actor.userId,
      })
      .returning(),
  );
}

async function allocateNumber(tx: Tx, storeId: string, kind: ReceiptKind): Promise<number> {
  const column = COUNTER_COLUMNS[kind];
  const counters = await tx
    .insert(receiptCounters)
    .values({ storeId, [column]: 1 })
    .onConflictDoUpdate({
      target: receiptCounters.storeId,
      set: { [column]: sql`${receiptCounters[column]} + 1` },
    })
    .returning();
  return one(counters)[column];
}
