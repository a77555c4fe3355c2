import { not } from 'drizzle-orm';
import type { Services } from '../../context';
import { receipts } from '../../db/tables/receipts';
import { transact } from '../../db/transact';
import { isRecentEvent } from '../../mail/notice-age';
import { mailReceipt } from './mail-receipt';

export function enqueueReceiptMails(services: Services): Promise<void> {
  const { clock, jobs } = services;
  return transact(services, async (tx) => {
    const rows = await tx.update(receipts).set({ notified: true }).where(not(receipts.notified)).returning({
      storeId: receipts.storeId,
      orderId: receipts.orderId,
      receiptId: receipts.id,
      issuedAt: receipts.issuedAt,
    });
    const receiptKeys = rows
      .filter(({ issuedAt }) => isRecentEvent(issuedAt, clock.now()))
      .map(({ storeId, orderId, receiptId }) => ({ storeId, orderId, receiptId }));
    await jobs.enqueueBatch(tx, mailReceipt, receiptKeys);
  });
}
