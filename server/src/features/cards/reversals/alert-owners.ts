import { getOrderLinkPath } from '@grocer/core/notices/notice';
import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Actor, Services } from '../../../context';
import { users } from '../../../db/tables/auth';
import { cardCharges, type ChargeRow } from '../../../db/tables/cards';
import { stores } from '../../../db/tables/stores';
import { memberships } from '../../../db/tables/team';
import type { Tx } from '../../../db/transact';
import type { Job } from '../../../jobs/job';
import { composeMail, getMailBrand } from '../../../mail/compose-mail';
import type { MailBlock } from '../../../mail/mail-content';
import { sendMail } from '../../../mail/send-mail';
import type { ChargeKey } from '../../billing/queues';
import { matchCharge } from '../charge-rows';

export interface ChargeAlert {
  subject: string;
  text: string;
}

/** It names people only by id, so that deleting an account leaves nothing in the job queue. */
type AlertPayload = ChargeKey & ChargeAlert & { ownerId: string };

export const mailChargeAlert: Job<AlertPayload> = { name: 'mail-charge-alert', run: sendAlertMail };

const owners = alias(users, 'owners');

export async function alertOwners(
  tx: Tx,
  { jobs }: Actor,
  { storeId, id: chargeId }: ChargeRow,
  alert: ChargeAlert,
): Promise<void> {
  const rows = await tx
    .select({ ownerId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.storeId, storeId), eq(memberships.role, 'owner'), memberships.active));
  const payloads = rows.map(({ ownerId }) => ({ ...alert, storeId, chargeId, ownerId }));
  await jobs.enqueueBatch(tx, mailChargeAlert, payloads);
}

async function sendAlertMail(
  services: Services,
  { storeId, chargeId, ownerId, subject, text }: AlertPayload,
): Promise<void> {
  const { db, settings } = services;
  const [row] = await db
    .select({ charge: cardCharges, store: stores, customerName: users.name, email: owners.email })
    .from(cardCharges)
    .innerJoin(stores, eq(stores.id, cardCharges.storeId))
    .innerJoin(users, eq(users.id, cardCharges.userId))
    .innerJoin(owners, and(eq(owners.id, ownerId), isNull(owners.deletedAt)))
    .where(matchCharge({ storeId, id: chargeId }));
  if (!row) return;

  const { charge, store, customerName, email } = row;
  const details = [
    { label: 'Payment', value: charge.description },
    { label: 'Customer', value: customerName },
  ];
  const blocks: MailBlock[] = [
    { type: 'paragraph', text },
    { type: 'table', rows: details },
  ];
  if (charge.orderId) {
    const url = new URL(getOrderLinkPath(storeId, charge.orderId), settings.publicUrl).href;
    blocks.push({ type: 'button', label: 'View the order', url });
  }
  const content = { subject, heading: subject, blocks };
  await sendMail.run(services, composeMail(email, content, getMailBrand(store, settings)));
}
