import { type BillLine, sumByTaxRate, sumLineTotals } from '@grocer/core/billing/bill-line';
import type { ReceiptKind } from '@grocer/core/receipts/receipt';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../../context';
import { one } from '../../db/rows';
import type { OrderRow } from '../../db/tables/orders';
import { receiptCounters, type ReceiptRow, receipts } from '../../db/tables/receipts';
import { stores } from '../../db/tables/stores';
import type { Tx } from '../../db/transact';
import { listBillLines } from './bill-lines';
import { updatePaymentSummary } from './ledger';

const COUNTER_COLUMNS = { receipt: 'receiptCount', credit_note: 'creditNoteCount' } as const;

/** Issues the order's receipt, unless it already has one. From then on `total` does not change. */
export async function issueReceipt(tx: Tx, actor: Actor, order: OrderRow): Promise<OrderRow> {
  if (order.receiptNumber !== null) return order;
  const lines = await listBillLines(tx, order);
  const receipt = await insertReceipt(tx, actor, order, { kind: 'receipt', lines, reason: '' });
  return { ...order, receiptNumber: receipt.number };
}

export async function issueCreditNote(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  credit: { lines: BillLine[]; reason: string },
): Promise<OrderRow> {
  const creditNote = await insertReceipt(tx, actor, order, { kind: 'credit_note', ...credit });
  return updatePaymentSummary({ ...order, refunded: order.refunded + creditNote.total });
}

async function insertReceipt(
  tx: Tx,
  actor: Actor,
  { storeId, id: orderId, paymentLabel }: OrderRow,
  content: Pick<ReceiptRow, 'kind' | 'lines' | 'reason'>,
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
