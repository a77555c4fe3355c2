import { isOpen } from '@grocer/core/orders/status';
import { getShortageRows } from '@grocer/core/picking/item-changes';
import { isDeclinable } from '@grocer/core/picking/substitutes';
import type { Services } from '../../context';
import { listOrderItems } from '../../db/order-items';
import type { OrderItemRow, OrderRow } from '../../db/tables/orders';
import type { Job } from '../../jobs/job';
import { composeMail } from '../../mail/compose-mail';
import type { MailContent } from '../../mail/mail-content';
import { findOrderRecipient } from '../../mail/order-recipient';
import { MAIL_CONCURRENCY, sendMail } from '../../mail/send-mail';
import { type OrderKey, shortageMailQueue } from '../orders/enqueue-shortage-mail';

export const mailShortages: Job<OrderKey> = {
  ...shortageMailQueue,
  concurrency: MAIL_CONCURRENCY,
  isThrottled: true,
  run: sendShortageMail,
};

async function sendShortageMail(services: Services, orderKey: OrderKey): Promise<void> {
  const { db, settings } = services;
  const recipient = await findOrderRecipient(db, settings, orderKey);
  if (!recipient || !isOpen(recipient.order.status)) return;

  const { email, order, brand, url } = recipient;
  const content = getMailContent(order, await listOrderItems(db, order), url);
  await sendMail.run(services, composeMail(email, content, brand));
}

function getMailContent(order: OrderRow, items: OrderItemRow[], url: string): MailContent {
  return {
    subject: `Changes to order #${order.number}`,
    heading: "Sorry, we didn't have everything",
    blocks: [
      { type: 'table', rows: getShortageRows(items) },
      { type: 'paragraph', text: describeBilling(order, items) },
      { type: 'button', label: 'Review your order', url },
    ],
  };
}

function describeBilling({ status }: OrderRow, items: OrderItemRow[]): string {
  const hasSubstitutes = items.some((item) => item.substituteForId !== null && item.suppliedQty > 0);
  if (!hasSubstitutes) return "You won't pay for what we couldn't supply.";
  const remedy = isDeclinable(status)
    ? 'decline it until your order leaves the shop'
    : 'refuse it at the door';
  return `A substitute costs no more than what it replaces, and you can ${remedy}.`;
}
