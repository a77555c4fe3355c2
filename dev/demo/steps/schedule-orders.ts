import assert from 'node:assert';
import { api } from '@grocer/core/api';
import type { Order } from '@grocer/core/orders/order';
import type { OrderStatus } from '@grocer/core/orders/status';
import type { Demo } from '../demo';
import type { OrderPlan } from '../orders/order-plan';
import { random } from '../random';

const CANCEL_REASONS = ['Ordered twice by mistake', 'Nobody will be at home', 'Chose the wrong day'];

export async function scheduleOrders(demo: Demo, orderPlans: OrderPlan[]): Promise<void> {
  const methods = await demo.owner.call(api.payments.listMethods, {});
  const cash = methods.items.find(({ kind }) => kind === 'cod');
  assert(cash);

  for (const plan of orderPlans) {
    let order: Order;
    demo.timeline.schedule(plan.placedAt, async () => {
      order = await placeOrder(plan, cash.id);
    });
    for (const { status, at } of plan.transitions) {
      demo.timeline.schedule(at, async () => {
        order = await applyTransition(demo, plan, order, status);
      });
    }
  }
}

function placeOrder({ customer, slot, basket }: OrderPlan, paymentMethodId: string): Promise<Order> {
  return customer.call(api.checkout.placeOrder, {
    ...customer.contact,
    items: basket.map(({ product, qty }) => ({ productId: product.id, qty })),
    slotId: slot.slotId,
    slotDate: slot.startsAt.toFormat('yyyy-MM-dd'),
    paymentMethodId,
  });
}

async function applyTransition(
  { staff }: Demo,
  { customer, rider }: OrderPlan,
  order: Order,
  status: OrderStatus,
): Promise<Order> {
  const orderId = order.id;
  if (status === 'cancelled') {
    return customer.call(api.orders.cancel, { orderId, reason: random.helpers.arrayElement(CANCEL_REASONS) });
  }
  if (status === 'ready') await staff.call(api.orders.assignRider, { orderId, riderId: rider.id });
  const actor = status === 'out' || status === 'delivered' ? rider : staff;
  const cashCollected = status === 'delivered' && order.paymentKind === 'cod' ? order.total : undefined;
  return actor.call(api.orders.advance, { orderId, status, cashCollected });
}
