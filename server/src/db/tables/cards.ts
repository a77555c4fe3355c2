import { CHARGE_STATUSES, RETURN_TARGETS } from '@grocer/core/cards/charge';
import type { Dispute } from '@grocer/core/cards/dispute';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, isOneOf, moneyColumn } from '../columns';
import { orders } from './orders';
import { stores } from './stores';
import { memberships } from './team';

/** A refund only moves forward through this list. `requested` has not yet been accepted by the gateway. */
export const CARD_REFUND_STATUSES = ['requested', 'pending', 'succeeded', 'failed'] as const;

/** A disconnected account keeps its row, because a charge is always settled on the account that created it. */
export const gatewayAccounts = pgTable(
  'gateway_accounts',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    id: idColumn(),
    isLive: boolean().notNull(),
    webhookId: text().notNull(),
    /** Null once `eraseExpiredCredentials` has run for this account. */
    encryptedCredentials: text(),
    connectedAt: instantColumn().notNull(),
    /** Null for the account that takes new charges. */
    disconnectedAt: instantColumn(),
    /** When `reconcileAccounts` last ran for this account. */
    reconciledAt: instantColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    uniqueIndex('gateway_accounts_one_connected')
      .on(t.storeId)
      .where(sql`${t.disconnectedAt} is null`),
    index('gateway_accounts_to_erase')
      .on(t.disconnectedAt)
      .where(sql`${t.encryptedCredentials} is not null`),
  ],
);
export type GatewayAccountRow = typeof gatewayAccounts.$inferSelect;

/**
 * `status` is what the gateway last reported. `captureAmount` and `cancelRequested` are the desired outcome,
 * which `syncCharge` brings about.
 */
export const cardCharges = pgTable(
  'card_charges',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    userId: uuid().notNull(),
    accountId: uuid().notNull(),
    /** Null for a wallet top-up. */
    orderId: uuid(),
    /** Whether it was created to replace the order's hold with a larger one. */
    isIncrease: boolean().notNull().default(false),
    /** False for an increase until it is approved, and then for the charge that it replaced. */
    isCurrent: boolean().notNull().default(true),
    amount: moneyColumn().notNull(),
    currency: text().notNull(),
    description: text().notNull(),
    returnTo: text({ enum: RETURN_TARGETS }).notNull().default('web'),
    status: text({ enum: CHARGE_STATUSES }).notNull().default('pending'),
    captureAmount: moneyColumn().notNull().default(0),
    cancelRequested: boolean().notNull().default(false),
    gatewayChargeId: text(),
    /** The id by which the gateway's refunds and disputes refer to this charge. Null until it is captured. */
    gatewayPaymentId: text(),
    disputes: jsonb().$type<Dispute[]>().notNull().default([]),
    /** For a top-up that was refunded or charged back, the part that its wallet could not cover. */
    walletShortfall: moneyColumn().notNull().default(0),
    paymentUrl: text(),
    payBy: instantColumn().notNull(),
    holdExpiresAt: instantColumn(),
    /** When the sweep next polls the gateway. Null when nothing is outstanding. */
    nextSyncAt: instantColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    uniqueIndex('card_charges_one_per_order')
      .on(t.storeId, t.orderId)
      .where(sql`${t.isCurrent}`),
    foreignKey({
      name: 'card_charges_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
    foreignKey({
      name: 'card_charges_member',
      columns: [t.storeId, t.userId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    foreignKey({
      name: 'card_charges_account',
      columns: [t.storeId, t.accountId],
      foreignColumns: [gatewayAccounts.storeId, gatewayAccounts.id],
    }),
    index('card_charges_by_account').on(t.storeId, t.accountId, t.id),
    index('card_charges_by_payment')
      .on(t.storeId, t.gatewayPaymentId)
      .where(sql`${t.gatewayPaymentId} is not null`),
    index('card_charges_to_sync')
      .on(t.nextSyncAt)
      .where(sql`${t.nextSyncAt} is not null`),
    check('card_charges_status', isOneOf(t.status, CHARGE_STATUSES)),
    check('card_charges_capture_amount', sql`${t.captureAmount} between 0 and ${t.amount}`),
  ],
);
export type ChargeRow = typeof cardCharges.$inferSelect;

export const cardRefunds = pgTable(
  'card_refunds',
  {
    storeId: uuid().notNull(),
    chargeId: uuid().notNull(),
    id: idColumn(),
    /** The gateway's id of a refund that was made there. Null for one that this server requested. */
    externalId: text(),
    amount: moneyColumn().notNull(),
    status: text({ enum: CARD_REFUND_STATUSES }).notNull().default('requested'),
    requestedAt: instantColumn().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.chargeId, t.id] }),
    foreignKey({
      name: 'card_refunds_charge',
      columns: [t.storeId, t.chargeId],
      foreignColumns: [cardCharges.storeId, cardCharges.id],
    }),
    check('card_refunds_status', isOneOf(t.status, CARD_REFUND_STATUSES)),
    check('card_refunds_amount', sql`${t.amount} > 0`),
  ],
);
export type CardRefundRow = typeof cardRefunds.$inferSelect;
