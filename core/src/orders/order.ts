import { z } from 'zod';
import { ALLERGENS } from '../catalog/allergens';
import { categoryIcon } from '../catalog/category';
import { saving } from '../checkout/discounts';
import { surcharge } from '../checkout/surcharge';
import { calendarDate, id, instant, timeOfDay } from '../fields';
import { PAYMENT_KINDS, PAYMENT_STATES } from '../payments/payment-state';
import { FULFILMENTS } from './fulfilment';
import { ORDER_STATUSES } from './status';

export const orderStatus = z.enum(ORDER_STATUSES);

/** An order without its lines or anyone's details, as live events carry it. */
export const orderSummary = z.object({
  id,
  number: z.int(),
  /** Rises with each change, so that an older copy never replaces a newer one. */
  version: z.int(),
  status: orderStatus,
  fulfilment: z.enum(FULFILMENTS),
  branchId: id,
  /** Null for an order that staff took by phone. */
  customerId: id.nullable(),
  riderId: id.nullable(),
  paymentKind: z.enum(PAYMENT_KINDS),
  paymentState: z.enum(PAYMENT_STATES),
  subtotal: z.int(),
  fee: z.int(),
  total: z.int(),
  /** What was taken off `total`: the refunds, including any part that is still in `toRepay`, and `writtenOff`. */
  refunded: z.int(),
  /** The part of `refunded` that was never paid, and that the store no longer asks for. */
  writtenOff: z.int(),
  /** What the customer still owes. In the state `cod_due`, this is the cash to collect. */
  due: z.int(),
  /** What the store still owes the customer. */
  toRepay: z.int(),
  /** What the cardholder's bank has taken back in a dispute, and not returned. */
  chargedBack: z.int(),
  slotId: id,
  slotDate: calendarDate,
  slotStart: timeOfDay,
  slotEnd: timeOfDay,
  slotStartsAt: instant,
  slotEndsAt: instant,
  createdAt: instant,
});
export type OrderSummary = z.output<typeof orderSummary>;

const orderItem = z.object({
  id,
  productId: id,
  name: z.string(),
  unit: z.string(),
  sellByWeight: z.boolean(),
  image: z.string().nullable(),
  categoryIcon: categoryIcon.nullable(),
  price: z.int(),
  qty: z.number(),
  /** Equals `qty`, the quantity ordered, until picking or a refusal changes it. */
  suppliedQty: z.number(),
  /** What the picker found or weighed. Null until then, and for an item that was advanced as ordered. */
  pickedQty: z.number().nullable(),
  /** Whether the shelf had too little. A weight that is merely below `qty` is not short. */
  isShort: z.boolean(),
  /** Why `suppliedQty` was reduced after picking. */
  reductionReason: z.string().nullable(),
  allowSubstitute: z.boolean(),
  pickerNote: z.string(),
  /** For a substitute, the id of the item that it replaces. Its `qty` is then the quantity picked. */
  substituteForId: id.nullable(),
  /** For a substitute, its allergens that the replaced item does not have. */
  newAllergens: z.array(z.enum(ALLERGENS)),
  /** At the regular `price`, before `savings`. */
  amount: z.int(),
  savings: z.array(saving),
  maxAmount: z.int(),
  /** What the item adds to the order's total, including tax. */
  total: z.int(),
  /** `total` at checkout, which is 0 for a substitute. */
  estimatedTotal: z.int(),
  taxRate: z.number(),
  components: z.array(
    z.object({
      productId: id,
      name: z.string(),
      qty: z.number(),
      unit: z.string(),
      sellByWeight: z.boolean(),
    }),
  ),
});
export type OrderItem = z.output<typeof orderItem>;

export const order = orderSummary.extend({
  items: z.array(orderItem),
  zoneId: id.nullable(),
  paymentMethodId: id,
  paymentLabel: z.string(),
  /** What each offer and the code took off. `subtotal` is after these. */
  savings: z.array(saving),
  discountCode: z.string().nullable(),
  /** The fees that rules added. `fee` includes these. */
  surcharges: z.array(surcharge),
  pricesIncludeTax: z.boolean(),
  tax: z.int(),
  /** `total` at checkout. */
  estimatedTotal: z.int(),
  maxTotal: z.int(),
  /** The amount of the current card hold. */
  held: z.int(),
  /** All money received, according to the ledger. */
  paid: z.int(),
  /** All money given back, according to the ledger. */
  repaid: z.int(),
  receiptNumber: z.int().nullable(),
  /** The age that the recipient must prove at the handover. Null if no rule asked for an age check. */
  minimumAge: z.int().nullable(),
  riderName: z.string().nullable(),
  /** The current or last picker. Only staff are sent `pickerId` and `pickerName`. */
  pickerId: id.nullable(),
  pickerName: z.string().nullable(),
  /** The order's crate in its picker's walk. Packing and releasing the order reset it to null. */
  crateNumber: z.int().nullable(),
  bagCount: z.int().nullable(),
  /** Not null while an order whose delivery failed waits for staff to decide. It then has no rider. */
  failedAttemptReason: z.string().nullable(),
  /** Why the order was cancelled or returned. */
  cancelReason: z.string().nullable(),
  // A rider stops being sent the rest once the order is over. An order for collection has no address.
  contactName: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  doorNote: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Order = z.output<typeof order>;

export const TIMELINE_KINDS = [
  'status',
  'assigned',
  'unassigned',
  'payment',
  'picking',
  'amended',
  'doorstep',
] as const;

export const timelineEntry = z.object({
  id,
  kind: z.enum(TIMELINE_KINDS),
  status: orderStatus,
  note: z.string(),
  at: instant,
  /** Who did it. Only staff are told. */
  by: z.string().nullable(),
});
export type TimelineEntry = z.output<typeof timelineEntry>;
