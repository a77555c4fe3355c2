import { getRequiredProof } from '@grocer/core/orders/handover';
import { isAwaitingCollection, isOpen } from '@grocer/core/orders/status';
import { listOrderItems } from '../../db/order-items';
import type { OrderRow } from '../../db/tables/orders';
import type { Job } from '../../jobs/job';
import { composeMail } from '../../mail/compose-mail';
import { findOrderRecipient } from '../../mail/order-recipient';
import { MAIL_CONCURRENCY, sendMail } from '../../mail/send-mail';
import { getDeliveryPin } from '../handover/delivery-pin';
import { branchToShow } from '../stores/branches';
import { type MailTopic, ORDER_MAILS } from './order-mails';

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
    const recipient = await findOrderRecipient(db, settings, { storeId, orderId });
    // Checked again, because a retry can run long after the event.
    if (!recipient || !getContent || !isMailDue(topic, recipient.order)) return;

    const { email, order, store, brand } = recipient;
    const content = getContent({
      ...recipient,
      branch: await branchToShow(db, storeId, order.branchId),
      items: await listOrderItems(db, order),
      pin: getRequiredProof(order, store) === 'pin' ? getDeliveryPin(settings.secret, orderId) : null,
    });
    await sendMail.run(services, composeMail(email, content, brand));
  },
};
