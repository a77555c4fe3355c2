import type { Refund } from '@grocer/core/billing/refund';
import { ALLERGENS } from '@grocer/core/catalog/allergens';
import { CATEGORY_ICONS } from '@grocer/core/catalog/category';
import type { Discount, Saving } from '@grocer/core/checkout/discounts';
import type { Surcharge } from '@grocer/core/checkout/surcharge';
import { FULFILMENTS } from '@grocer/core/orders/fulfilment';
import { DEFAULT_ITEM_PREFERENCES } from '@grocer/core/orders/item-preferences';
import type { OrderItem } from '@grocer/core/orders/order';
import { CLOSED_STATUSES, OPEN_STATUSES, ORDER_STATUSES } from '@grocer/core/orders/status';
import { PAYMENT_KINDS, PAYMENT_STATES } from '@grocer/core/payments/payment-state';
import type { WriteOff } from '@grocer/core/picking/pick-stock';
import { type SQL, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, isOneOf, moneyColumn, percentColumn, quantityColumn } from '../columns';
import { products } from './catalog';
import { slots, zones } from './delivery';
import { paymentMethods } from './payment-methods';
import { branches } from './stores';
import { memberships } from './team';

/** The predicate of the `orders_unsettled` index. A query must repeat it to use that index. */
export function isUnsettled(t: Record<'status' | 'paymentKind' | 'due' | 'toRepay', AnyPgColumn>): SQL {
  return sql`(${t.toRepay} > 0 and ${t.paymentKind} <> 'wallet' or ${t.due} > 0 and ${t.status} = 'delivered')`;
}

export const orders = pgTable(
  'orders',
  {
    storeId: uuid().notNull(),
    id: idColumn(),
    number: integer().notNull(),
    version: integer().notNull().default(1),
    status: text({ enum: ORDER_STATUSES }).notNull().default('new'),
    fulfilment: text({ enum: FULFILMENTS }).notNull().default('delivery'),
    branchId: uuid().notNull(),
    zoneId: uuid(),
    /** Null for an order that staff took by phone. */
    customerId: uuid(),
    riderId: uuid(),
    riderName: text(),
    pickerId: uuid(),
    pickerName: text(),
    crateNumber: integer(),
    bagCount: integer(),
    subtotal: moneyColumn().notNull(),
    savings: jsonb().$type<Saving[]>().notNull(),
    discountCode: text(),
    /** The delivery fee plus `surcharges`. */
    fee: moneyColumn().notNull(),
    surcharges: jsonb().$type<Surcharge[]>().notNull(),
    feeTaxRate: percentColumn().notNull(),
    pricesIncludeTax: boolean().notNull(),
    tax: moneyColumn().notNull(),
    total: moneyColumn().notNull(),
    estimatedTotal: moneyColumn().notNull(),
    maxTotal: moneyColumn().notNull(),
    held: moneyColumn().notNull().default(0),
    paid: moneyColumn().notNull().default(0),
    repaid: moneyColumn().notNull().default(0),
    chargedBack: moneyColumn().notNull().default(0),
    refunded: moneyColumn().notNull().default(0),
    writtenOff: moneyColumn().notNull().default(0),
    pendingRefunds: jsonb().$type<Refund[]>().notNull().default([]),
    due: moneyColumn().notNull(),
    toRepay: moneyColumn().notNull().default(0),
    receiptNumber: integer(),
    paymentMethodId: uuid().notNull(),
    paymentKind: text({ enum: PAYMENT_KINDS }).notNull(),
    paymentLabel: text().notNull(),
    paymentState: text({ enum: PAYMENT_STATES }).notNull(),
    slotId: uuid().notNull(),
    slotDate: date().notNull(),
    slotStart: text().notNull(),
    slotEnd: text().notNull(),
    slotStartsAt: instantColumn().notNull(),
    slotEndsAt: instantColumn().notNull(),
    contactName: text().notNull(),
    phone: text().notNull(),
    address: text(),
    doorNote: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    minimumAge: integer(),
    failedAttemptReason: text(),
    cancelReason: text(),
    createdAt: instantColumn().notNull(),
    deliveredAt: instantColumn(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.id] }),
    unique('orders_number').on(t.storeId, t.number),
    foreignKey({
      name: 'orders_branch',
      columns: [t.storeId, t.branchId],
      foreignColumns: [branches.storeId, branches.id],
    }),
    foreignKey({
      name: 'orders_zone',
      columns: [t.storeId, t.zoneId],
      foreignColumns: [zones.storeId, zones.id],
    }),
    foreignKey({
      name: 'orders_slot',
      columns: [t.storeId, t.slotId],
      foreignColumns: [slots.storeId, slots.id],
    }),
    foreignKey({
      name: 'orders_customer',
      columns: [t.storeId, t.customerId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    foreignKey({
      name: 'orders_rider',
      columns: [t.storeId, t.riderId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    foreignKey({
      name: 'orders_picker',
      columns: [t.storeId, t.pickerId],
      foreignColumns: [memberships.storeId, memberships.userId],
    }),
    foreignKey({
      name: 'orders_payment_method',
      columns: [t.storeId, t.paymentMethodId],
      foreignColumns: [paymentMethods.storeId, paymentMethods.id],
    }),
    index('orders_by_status').on(t.storeId, t.status, t.number),
    index('orders_by_customer').on(t.storeId, t.customerId, t.number),
    index('orders_by_rider')
      .on(t.storeId, t.riderId, t.number)
      .where(sql`${t.riderId} is not null`),
    uniqueIndex('orders_crate')
      .on(t.storeId, t.pickerId, t.crateNumber)
      .where(sql`${t.status} = 'preparing' and ${t.crateNumber} is not null`),
    index('orders_closed_by_contact_name')
      .using('gin', t.contactName.op('gin_trgm_ops'))
      .where(isOneOf(t.status, CLOSED_STATUSES)),
    index('orders_closed_by_placement').on(t.storeId, t.createdAt).where(isOneOf(t.status, CLOSED_STATUSES)),
    index('orders_closed_by_picker').on(t.storeId, t.pickerId).where(isOneOf(t.status, CLOSED_STATUSES)),
    index('orders_by_day').on(t.storeId, t.slotDate),
    index('orders_by_delivery')
      .on(t.storeId, t.deliveredAt)
      .where(sql`${t.deliveredAt} is not null`),
    index('orders_unsettled').on(t.storeId, t.number).where(isUnsettled(t)),
    check('orders_status', isOneOf(t.status, ORDER_STATUSES)),
    // A closed delivery loses its address when its customer's account is erased.
    check(
      'orders_destination',
      sql`case ${t.fulfilment}
        when 'delivery' then num_nulls(${t.zoneId}, ${t.address}, ${t.lat}, ${t.lng}) = 0
          or ${isOneOf(t.status, CLOSED_STATUSES)}
        when 'collection' then num_nonnulls(${t.zoneId}, ${t.address}, ${t.lat}, ${t.lng}, ${t.riderId}) = 0
        else false end`,
    ),
    check('orders_account', sql`${t.customerId} is not null or ${t.paymentKind} in ('cod', 'custom')`),
    check('orders_payment_state', isOneOf(t.paymentState, PAYMENT_STATES)),
    check(
      'orders_total',
      sql`${t.total} = ${t.subtotal} + ${t.fee} + case when ${t.pricesIncludeTax} then 0 else ${t.tax} end`,
    ),
    check(
      'orders_failed_attempt',
      sql`${t.failedAttemptReason} is null or ${t.status} = 'out' and ${t.riderId} is null`,
    ),
    check('orders_max_total', sql`${t.total} <= ${t.maxTotal}`),
    check('orders_refunded', sql`${t.refunded} between 0 and ${t.total}`),
  ],
);
export type OrderRow = typeof orders.$inferSelect;

/**
 * True for every order. The `orders_closed_*` indexes omit open orders, so that checkout does not write them.
 * With this condition, a query reads closed orders from such an index, and open ones from `orders_by_status`.
 */
export const isClosedOrOpen = sql`(${isOneOf(orders.status, CLOSED_STATUSES)} or ${isOneOf(orders.status, OPEN_STATUSES)})`;

/** A line keeps the product as it was when ordered. */
export const orderItems = pgTable(
  'order_items',
  {
    storeId: uuid().notNull(),
    orderId: uuid().notNull(),
    id: idColumn(),
    productId: uuid().notNull(),
    name: text().notNull(),
    unit: text().notNull(),
    sellByWeight: boolean().notNull(),
    image: text(),
    categoryIcon: text({ enum: CATEGORY_ICONS }),
    price: moneyColumn().notNull(),
    qty: quantityColumn().notNull(),
    suppliedQty: quantityColumn().notNull(),
    pickedQty: quantityColumn(),
    isShort: boolean().notNull().default(false),
    /** The stock that this item's pick wrote off, kept so that a corrected pick can reverse it. */
    writeOffs: jsonb().$type<WriteOff[]>().notNull().default([]),
    reductionReason: text(),
    allowSubstitute: boolean().notNull().default(DEFAULT_ITEM_PREFERENCES.allowSubstitute),
    pickerNote: text().notNull().default(DEFAULT_ITEM_PREFERENCES.pickerNote),
    substituteForId: uuid(),
    newAllergens: text({ enum: ALLERGENS }).array().notNull().default([]),
    /** The `suppliedQty` that `amount` was priced at. The two differ only once the bill is final. */
    billedQty: quantityColumn().notNull(),
    amount: moneyColumn().notNull(),
    maxAmount: moneyColumn().notNull(),
    /** Fixed at checkout. `savings` is what they come to at `billedQty`. */
    discounts: jsonb().$type<Discount[]>().notNull().default([]),
    savings: jsonb().$type<Saving[]>().notNull().default([]),
    taxRate: percentColumn().notNull(),
    tax: moneyColumn().notNull(),
    total: moneyColumn().notNull(),
    estimatedTotal: moneyColumn().notNull(),
    components: jsonb().$type<OrderItem['components']>().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.storeId, t.orderId, t.id] }),
    foreignKey({
      name: 'order_items_order',
      columns: [t.storeId, t.orderId],
      foreignColumns: [orders.storeId, orders.id],
    }),
    foreignKey({
      name: 'order_items_product',
      columns: [t.storeId, t.productId],
      foreignColumns: [products.storeId, products.id],
    }),
    uniqueIndex('order_items_substitute')
      .on(t.storeId, t.orderId, t.substituteForId)
      .where(sql`${t.substituteForId} is not null`),
    check('order_items_qty', sql`${t.qty} > 0 and ${t.suppliedQty} >= 0`),
  ],
);
export type OrderItemRow = typeof orderItems.$inferSelect;
