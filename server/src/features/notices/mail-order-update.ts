import { getOrderLinkPath } from '@grocer/core/notices/notice';
import { getRequiredProof } from '@grocer/core/orders/handover';
import { isAwaitingCollection, isOpen } from '@grocer/core/orders/status';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { listOrderItems } from '../../db/order-items';
import { prepared } from '../../db/prepared';
import { users } from '../../db/tables/auth';
import { type OrderRow, orders } from '../../db/tables/orders';
import { stores } from '../../db/tables/stores';
import type { Job } from '../../jobs/job';
import { composeMail, getMailBrand } from '../../mail/compose-mail';
import { MAIL_CONCURRENCY, sendMail } from '../../mail/send-mail';
import { getDeliveryPin } from '../handover/delivery-pin';
import { branchToShow } from '../stores/branches';
import { type MailTopic, ORDER_MAILS } from './order-mails';

/** Selects no row for an order that has no account to mail. */
export const selectOrderRecipient = prepared((db) =>
  db
    .select({ order: orders, store: stores, email: users.email })
    .from(orders)
    .innerJoin(stores, eq(stores.id, orders.storeId))
    .innerJoin(users, and(eq(users.id, orders.customerId), isNull(users.deletedAt)))
    .where(and(eq(orders.storeId, sql.placeholder('storeId')), eq(orders.id, sql.placeholder('orderId')))),
);

/** A confirmation or an amendment is due while the order is open; any other mail only while its status is current. */
export function isMailDue(
  topic: MailTopic,
  order: Pick<OrderRow, 'status' | 'fulfilment' | 'customerId'>,
): boolean {
  if (order.customerId === null) return false;
  if (topic === 'new' || topic === 'amended') return isOpen(order.status);
  if (topic === 'ready') return isAwaitingCollection(order);
  return topic in ORDER_MAILS && topic === order.status;
}

/** Has its own queue, so that a backlog of confirmations does not delay codes or invitations. */
export const mailOrderUpdate: Job<{ storeId: string; orderId: string; topic: MailTopic }> = {
  name: 'mail-order-update',
  concurrency: MAIL_CONCURRENCY,
  isThrottled: true,
  async run(services, { storeId, orderId, topic }) {
    const { db, settings } = services;
    const getContent = ORDER_MAILS[topic];
    const [row] = await selectOrderRecipient(db, { storeId, orderId });
    // Checked again, because a retry can run long after the event.
    if (!row || !getContent || !isMailDue(topic, row.order)) return;

    const content = getContent({
      ...row,
      branch: await branchToShow(db, storeId, row.order.branchId),
      items: await listOrderItems(db, row.order),
      pin: getRequiredProof(row.order, row.store) === 'pin' ? getDeliveryPin(settings.secret, orderId) : null,
      url: new URL(getOrderLinkPath(storeId, orderId), settings.publicUrl).href,
    });
    await sendMail.run(services, composeMail(row.email, content, getMailBrand(row.store, settings)));
  },
};
