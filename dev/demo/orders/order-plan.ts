import { DEFAULT_BILLING_SETTINGS } from '@grocer/core/billing/settings';
import { priceOrder } from '@grocer/core/checkout/price-order';
import type { OrderStatus } from '@grocer/core/orders/status';
import type { Quantity } from '@grocer/core/quantity';
import { DateTime } from 'luxon';
import type { Person } from '../../fixtures/person';
import type { Demo, DemoCustomer, DemoProduct } from '../demo';
import { pickWeighted, random } from '../random';

export interface DatedSlot {
  slotId: string;
  startsAt: DateTime;
}

export interface BasketLine {
  product: DemoProduct;
  qty: Quantity;
}

export interface OrderPlan {
  customer: DemoCustomer;
  slot: DatedSlot;
  basket: BasketLine[];
  /** Assigned when the order becomes ready. */
  rider: Person;
  placedAt: DateTime;
  transitions: { status: Exclude<OrderStatus, 'new'>; at: DateTime }[];
}

/** The slots of a branch on `day`, earliest first. */
export function listDatedSlots({ slots }: Demo, branchId: string, day: DateTime): DatedSlot[] {
  return slots
    .filter((slot) => slot.branchId === branchId && slot.weekday === day.weekday % 7)
    .map((slot) => ({
      slotId: slot.id,
      startsAt: DateTime.fromISO(`${day.toISODate()}T${slot.start}`, { zone: day.zone }),
    }));
}

/** Picks distinct products by popularity, until the basket also meets the zone's minimum order. */
export function generateBasket({ products }: Demo, { zone }: DemoCustomer): BasketLine[] {
  const minLineCount = random.number.int({ min: 5, max: 16 });
  const basket: BasketLine[] = [];
  while (basket.length < minLineCount || getSubtotal(basket) < zone.minOrder) {
    const candidates = products.filter((product) => !basket.some((line) => line.product === product));
    const product = pickWeighted(candidates, ({ popularity }) => popularity);
    const qty = random.helpers.arrayElement(
      product.sellByWeight ? [0.5, 0.5, 0.75, 1] : [1, 1, 1, 1, 2, 2, 3],
    );
    basket.push({ product, qty });
  }
  return basket;
}

export function getSubtotal(basket: BasketLine[]): number {
  return priceOrder(
    basket.map(({ product, qty }) => ({ ...product, qty })),
    null,
    DEFAULT_BILLING_SETTINGS,
  ).subtotal;
}
