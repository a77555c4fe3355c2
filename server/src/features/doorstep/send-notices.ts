import type { Notice } from '@grocer/core/live/messages';
import { getOrderLinkPath } from '@grocer/core/notices/notice';
import { STAFF } from '@grocer/core/team/roles';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { users } from '../../db/tables/auth';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import type { Audience } from '../../live/audience';
import { publish } from '../../live/publish';
import { composeMail, getMailBrand } from '../../mail/compose-mail';
import type { MailBlock, MailContent } from '../../mail/mail-content';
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
  { store, settings, jobs }: MemberContext,
  { id: orderId, customerId }: OrderRow,
  content: MailContent,
): Promise<void> {
  if (customerId === null) return;
  const { email } = one(await tx.select({ email: users.email }).from(users).where(eq(users.id, customerId)));
  const url = new URL(getOrderLinkPath(store.id, orderId), settings.publicUrl).href;
  const blocks: MailBlock[] = [...content.blocks, { type: 'button', label: 'View your order', url }];
  await jobs.enqueue(tx, sendMail, composeMail(email, { ...content, blocks }, getMailBrand(store, settings)));
}
