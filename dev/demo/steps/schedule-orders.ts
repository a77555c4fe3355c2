import { api } from '@grocer/core/api';
import type { Order } from '@grocer/core/orders/order';
import type { OrderStatus } from '@grocer/core/orders/status';
import type { PaymentKind } from '@grocer/core/payments/payment-state';
import type { Demo } from '../demo';
import type { OrderPlan } from '../orders/order-plan';
import { pickOrder } from '../orders/pick-order';
import { placeOrder } from '../orders/place-order';
import { pickWeighted, random } from '../random';

const PAYMENT_WEIGHTS: Record<PaymentKind, number> = { cod: 55, card: 30, wallet: 10, custom: 5 };
const CANCEL_REASONS = ['Ordered twice by mistake', 'Nobody will be at home', 'Chose the wrong day'];
const REFUND_PROBABILITY = 0.04;

export function scheduleOrders(demo: Demo, orderPlans: OrderPlan[]): void {
  for (const plan of orderPlans) scheduleOrder(demo, plan);
}

function scheduleOrder(demo: Demo, plan: OrderPlan): void {
  const { timeline, paymentMethods, now } = demo;
  const method = pickWeighted(paymentMethods, ({ kind }) => PAYMENT_WEIGHTS[kind]);
  let order: Order;
  timeline.schedule(plan.placedAt, async () => {
    order = await placeOrder(demo, plan, method);
  });

  for (const { status, at } of plan.transitions) {
    timeline.schedule(at, async () => {
      order = await applyTransition(demo, plan, order, status);
    });
    const refundedAt = at.plus({ minutes: 30 });
    if (status === 'delivered' && refundedAt < now && random.datatype.boolean(REFUND_PROBABILITY)) {
      timeline.schedule(refundedAt, () => refundFirstLine(demo, order));
    }
  }
}

async function applyTransition(
  { staff }: Demo,
  { customer, rider, transitions }: OrderPlan,
  order: Order,
  status: OrderStatus,
): Promise<Order> {
  const orderId = order.id;
  if (status === 'cancelled') {
    return customer.call(api.orders.cancel, { orderId, reason: random.helpers.arrayElement(CANCEL_REASONS) });
  }
  if (status === 'ready') await staff.call(api.orders.assignRider, { orderId, riderId: rider.id });
  // Only orders that are still open are picked line by line, because the whole history would load too slowly.
  if (status === 'ready' && transitions.at(-1)?.status !== 'delivered') return pickOrder(staff, order);
  const actor = status === 'out' || status === 'delivered' ? rider : staff;
  const cashCollected = status === 'delivered' && order.paymentKind === 'cod' ? order.total : undefined;
  return actor.call(api.orders.advance, { orderId, status, cashCollected, ageCheck: 'passed' });
}

async function refundFirstLine({ staff }: Demo, { id: orderId, items }: Order): Promise<void> {
  const lines = items.slice(0, 1).map(({ id, qty }) => ({ itemId: id, qty }));
  const { toRepay } = await staff.call(api.payments.refund, { orderId, lines, reason: 'Damaged on the way' });
  if (toRepay > 0) await staff.call(api.payments.recordRepayment, { orderId, amount: toRepay });
}
