import { moneyFormatter } from '@grocer/core/money';
import { getReceiptTitle, type Receipt } from '@grocer/core/receipts/receipt';
import { getReceiptSections } from '@grocer/core/receipts/receipt-sections';
import { and, eq } from 'drizzle-orm';
import type { Services } from '../../context';
import { one } from '../../db/rows';
import { receipts } from '../../db/tables/receipts';
import type { StoreRow } from '../../db/tables/stores';
import type { Job } from '../../jobs/job';
import { composeMail } from '../../mail/compose-mail';
import type { MailBlock, MailContent } from '../../mail/mail-content';
import { findOrderRecipient } from '../../mail/order-recipient';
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
  const recipient = await findOrderRecipient(db, settings, { storeId, orderId });
  if (!recipient) return;

  const { email, order, store, brand, url } = recipient;
  const receipt = one(
    await db
      .select()
      .from(receipts)
      .where(and(eq(receipts.storeId, storeId), eq(receipts.orderId, orderId), eq(receipts.id, receiptId))),
  );
  const content = getMailContent(store, presentReceipt(store, order, receipt), url);
  await sendMail.run(services, composeMail(email, content, brand));
}

function getMailContent(store: StoreRow, receipt: Receipt, url: string): MailContent {
  const title = getReceiptTitle(receipt);
  const sections = getReceiptSections(receipt, moneyFormatter(store.currency, 'en'));
  const blocks = sections.map(({ rows }): MailBlock => ({ type: 'table', rows }));
  if (receipt.sellerDetails)
    blocks.push({ type: 'paragraph', text: receipt.sellerDetails.replaceAll(/\s*\n\s*/g, ', ') });
  return {
    subject: `${title} for order #${receipt.orderNumber}`,
    heading: title,
    blocks: [...blocks, { type: 'button', label: 'View your order', url }],
  };
}
