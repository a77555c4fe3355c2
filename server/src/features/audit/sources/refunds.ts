import { and, desc, eq } from 'drizzle-orm';
import { PAGE_LIMIT } from '../../../db/paging';
import { users } from '../../../db/tables/auth';
import { orders } from '../../../db/tables/orders';
import { isManualRepayment, ledgerEntries } from '../../../db/tables/payments';
import { isCreditNote, receipts } from '../../../db/tables/receipts';
import { type AuditRecord, type AuditScope, type AuditSource, buildKey, matchScope } from '../audit-source';

/** Who decided on a refund or a write-off. An open order's refund has no credit note yet, so `eventSource` lists it. */
export const refundSource: AuditSource = { categories: ['refunds'], listRecords: listRefunds };

/** Who then paid the money back by hand. */
export const repaymentSource: AuditSource = { categories: ['refunds'], listRecords: listRepayments };

async function listRefunds(scope: AuditScope): Promise<AuditRecord[]> {
  const key = buildKey('refund', [receipts.id]);
  const columns = { storeId: receipts.storeId, userId: receipts.issuedBy, at: receipts.issuedAt };
  const rows = await scope.db
    .select({
      key,
      at: receipts.issuedAt,
      userId: users.id,
      userName: users.name,
      note: receipts.reason,
      amount: receipts.total,
      isWriteOff: receipts.isWriteOff,
      orderId: orders.id,
      orderNumber: orders.number,
    })
    .from(receipts)
    .innerJoin(users, eq(users.id, receipts.issuedBy))
    .innerJoin(orders, and(eq(orders.storeId, receipts.storeId), eq(orders.id, receipts.orderId)))
    .where(and(isCreditNote(receipts), matchScope(scope, columns, key)))
    .orderBy(desc(receipts.issuedAt), desc(key))
    .limit(PAGE_LIMIT);
  return rows.map(({ amount, isWriteOff, orderNumber, ...row }) => ({
    ...row,
    category: 'refunds',
    action: `${isWriteOff ? 'wrote off' : 'refunded'} ${scope.formatMoney(amount)} on order #${orderNumber}.`,
  }));
}

async function listRepayments(scope: AuditScope): Promise<AuditRecord[]> {
  const key = buildKey('repayment', [ledgerEntries.id]);
  const rows = await scope.db
    .select({
      key,
      at: ledgerEntries.at,
      userId: users.id,
      userName: users.name,
      amount: ledgerEntries.amount,
      orderId: orders.id,
      orderNumber: orders.number,
    })
    .from(ledgerEntries)
    .innerJoin(users, eq(users.id, ledgerEntries.userId))
    .innerJoin(orders, and(eq(orders.storeId, ledgerEntries.storeId), eq(orders.id, ledgerEntries.orderId)))
    .where(and(isManualRepayment(ledgerEntries), matchScope(scope, ledgerEntries, key)))
    .orderBy(desc(ledgerEntries.at), desc(key))
    .limit(PAGE_LIMIT);
  return rows.map(({ amount, orderNumber, ...row }) => ({
    ...row,
    category: 'refunds',
    action: `marked ${scope.formatMoney(amount)} as repaid on order #${orderNumber}.`,
  }));
}
