import { getOrderLinkPath } from '@grocer/core/notices/notice';
import { getShortageRows } from '@grocer/core/picking/item-changes';
import { isDeclinable } from '@grocer/core/picking/substitutes';
import type { Services } from '../../context';
import type { OrderItemRow } from '../../db/tables/orders';
import type { Job } from '../../jobs/job';
import { composeMail, getMailBrand } from '../../mail/compose-mail';
import type { MailContent } from '../../mail/mail-content';
import { MAIL_CONCURRENCY, sendMail } from '../../mail/send-mail';
import { selectOrderRecipient } from '../notices/mail-order-update';
import { listItems } from '../orders/present-order';

type OrderKey = Record<'storeId' | 'orderId', string>;

/** Tells the customer about a packed order's shortages while they can still decline its substitutes. */
export const mailShortages: Job<OrderKey> = {
  name: 'mail-shortages',
  concurrency: MAIL_CONCURRENCY,
  run: sendShortageMail,
};

async function sendShortageMail(services: Services, { storeId, orderId }: OrderKey): Promise<void> {
  const { db, settings } = services;
  const [row] = await selectOrderRecipient(db, { storeId, orderId });
  if (!row || !isDeclinable(row.order.status)) return;

  const url = new URL(getOrderLinkPath(storeId, orderId), settings.publicUrl).href;
  const content = getMailContent(row.order.number, await listItems(db, storeId, [orderId]), url);
  await sendMail.run(services, composeMail(row.email, content, getMailBrand(row.store, settings)));
}

function getMailContent(orderNumber: number, items: OrderItemRow[], url: string): MailContent {
  const hasSubstitutes = items.some((item) => item.substituteForId !== null && item.suppliedQty > 0);
  const text = hasSubstitutes
    ? 'A substitute costs no more than what it replaces, and you can decline it until your order leaves the shop.'
    : "You won't pay for what we couldn't supply.";
  return {
    subject: `Changes to order #${orderNumber}`,
    heading: "Sorry, we didn't have everything",
    blocks: [
      { type: 'table', rows: getShortageRows(items) },
      { type: 'paragraph', text },
      { type: 'button', label: 'Review your order', url },
    ],
  };
}
