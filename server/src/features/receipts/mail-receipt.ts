import { moneyFormatter } from '@grocer/core/money';
import { getOrderLinkPath } from '@grocer/core/notices/notice';
import { getReceiptTitle, type Receipt } from '@grocer/core/receipts/receipt';
import { getReceiptSections } from '@grocer/core/receipts/receipt-sections';
import { and, eq, isNull } from 'drizzle-orm';
import type { Services } from '../../context';
import { users } from '../../db/tables/auth';
import { orders } from '../../db/tables/orders';
import { receipts } from '../../db/tables/receipts';
import { type StoreRow, stores } from '../../db/tables/stores';
import type { Job } from '../../jobs/job';
import { composeMail, getMailBrand } from '../../mail/compose-mail';
import type { MailBlock, MailContent } from '../../mail/mail-content';
import { MAIL_CONCURRENCY, sendMail } from '../../mail/send-mail';
import { presentReceipt } from './present-receipt';

type ReceiptKey = Record<'storeId' | 'orderId' | 'receiptId', string>;

export const mailReceipt: Job<ReceiptKey> = {
  name: 'mail-receipt',
  concurrency: MAIL_CONCURRENCY,
  isThrottled: true,
  run: sendReceiptMail,
};

async function sendReceiptMail(
  services: Services,
  { storeId, orderId, receiptId }: ReceiptKey,
): Promise<void> {
  const { db, settings } = services;
  const [row] = await db
    .select({ receipt: receipts, order: orders, store: stores, email: users.email })
    .from(receipts)
    .innerJoin(orders, and(eq(orders.storeId, receipts.storeId), eq(orders.id, receipts.orderId)))
    .innerJoin(stores, eq(stores.id, receipts.storeId))
    .innerJoin(users, and(eq(users.id, orders.customerId), isNull(users.deletedAt)))
    .where(and(eq(receipts.storeId, storeId), eq(receipts.orderId, orderId), eq(receipts.id, receiptId)));
  if (!row) return;

  const { store, order, receipt, email } = row;
  const content = getMailContent(store, presentReceipt(store, order, receipt), settings.publicUrl);
  await sendMail.run(services, composeMail(email, content, getMailBrand(store, settings)));
}

function getMailContent(store: StoreRow, receipt: Receipt, publicUrl: string): MailContent {
  const title = getReceiptTitle(receipt);
  const sections = getReceiptSections(receipt, moneyFormatter(store.currency, 'en'));
  const blocks = sections.map(({ rows }): MailBlock => ({ type: 'table', rows }));
  if (receipt.sellerDetails)
    blocks.push({ type: 'paragraph', text: receipt.sellerDetails.replaceAll(/\s*\n\s*/g, ', ') });
  const url = new URL(getOrderLinkPath(store.id, receipt.orderId), publicUrl).href;
  return {
    subject: `${title} for order #${receipt.orderNumber}`,
    heading: title,
    blocks: [...blocks, { type: 'button', label: 'View your order', url }],
  };
}
