import { api } from '@grocer/core/api';
import type { Order } from '@grocer/core/orders/order';
import type { PaymentMethod } from '@grocer/core/payments/api';
import { syncCharge } from '@grocer/server/features/cards/sync-charge';
import { creditWallet } from '../../fixtures/payments';
import type { Demo } from '../demo';
import { getSubtotal, type OrderPlan } from './order-plan';

const TOP_UP_STEP = 5000;

/** Places the order of `plan`, and pays for it unless `method` is cash on delivery. */
export async function placeOrder(demo: Demo, plan: OrderPlan, method: PaymentMethod): Promise<Order> {
  const { customer, slot, basket } = plan;
  if (method.kind === 'wallet') await topUpWallet(demo, plan);
  const order = await customer.call(api.checkout.placeOrder, {
    ...customer.contact,
    items: basket.map(({ product, qty }) => ({ productId: product.id, qty })),
    slotId: slot.slotId,
    slotDate: slot.startsAt.toFormat('yyyy-MM-dd'),
    paymentMethodId: method.id,
  });
  if (method.kind === 'card') await approveCharge(demo, plan, order.id);
  if (method.kind === 'custom')
    await demo.staff.call(api.payments.recordPayment, { orderId: order.id, amount: order.total });
  return order;
}

async function topUpWallet({ owner }: Demo, { customer, basket }: OrderPlan): Promise<void> {
  const { balance } = await customer.call(api.wallet.get, {});
  const shortfall = getSubtotal(basket) + customer.zone.fee - balance;
  if (shortfall > 0) await creditWallet(owner, customer, Math.ceil(shortfall / TOP_UP_STEP) * TOP_UP_STEP);
}

async function approveCharge({ site, store }: Demo, { customer }: OrderPlan, orderId: string): Promise<void> {
  const { id: chargeId } = await customer.call(api.cards.getOrderCharge, { orderId });
  await site.gateway.approvePayment(chargeId);
  // Runs the job directly, because waiting for the queue's polling interval would take most of the load time.
  await syncCharge(site.server.services, { storeId: store.id, chargeId });
}
