import type { Notice } from '@grocer/core/live/messages';
import { STAFF } from '@grocer/core/team/roles';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import type { Audience } from '../../live/audience';
import { publish } from '../../live/publish';
import { composeMail } from '../../mail/compose-mail';
import type { MailBlock, MailContent } from '../../mail/mail-content';
import { findOrderRecipient } from '../../mail/order-recipient';
import { sendMail } from '../../mail/send-mail';
import { pushNotice } from '../notices/push-notice';

export async function notifyFailedAttempt(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  reason: string,
): Promise<void> {
  const { storeId, id: orderId, number, customerId } = order;
  const audience = { storeId, roles: STAFF, userIds: [customerId] };
  await sendNotice(tx, ctx, audience, { type: 'delivery_failed', orderId, number });
  await mailCustomer(tx, ctx, order, {
    subject: `We couldn't deliver order #${number}`,
    heading: "We couldn't deliver your order",
    blocks: [
      { type: 'paragraph', text: `Reason: ${reason}` },
      { type: 'paragraph', text: 'Contact us to arrange another time.' },
    ],
  });
}

export async function notifyRebooking(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  slotLabel: string,
): Promise<void> {
  const { storeId, id: orderId, number, customerId } = order;
  await sendNotice(tx, ctx, { storeId, userIds: [customerId] }, { type: 'rebooked', orderId, number });
  await mailCustomer(tx, ctx, order, {
    subject: `Order #${number} has a new delivery time`,
    heading: 'Your order has a new delivery time',
    blocks: [{ type: 'paragraph', text: `We will bring it on ${slotLabel}.` }],
  });
}

async function sendNotice(tx: Tx, ctx: MemberContext, audience: Audience, notice: Notice): Promise<void> {
  publish(tx, audience, notice);
  if (ctx.pushSender) await ctx.jobs.enqueue(tx, pushNotice, { audience, actorId: ctx.userId, notice });
}

async function mailCustomer(
  tx: Tx,
  { settings, jobs }: MemberContext,
  { storeId, id: orderId }: OrderRow,
  content: MailContent,
): Promise<void> {
  const recipient = await findOrderRecipient(tx, settings, { storeId, orderId });
  if (!recipient) return;
  const { email, brand, url } = recipient;
  const blocks: MailBlock[] = [...content.blocks, { type: 'button', label: 'View your order', url }];
  await jobs.enqueue(tx, sendMail, composeMail(email, { ...content, blocks }, brand));
}
