import { api } from '@grocer/core/api';
import { enableCard } from '@grocer/dev/fixtures/payments';
import { openShop } from '@grocer/dev/fixtures/shop';
import { createScratchDatabase } from '@grocer/dev/server/databases';
import { type Site, startSite } from '@grocer/dev/server/start-site';
import { NO_STRIPE_FAULTS } from '@grocer/dev/stripe/faults';
import { startStripeStandIn, type StripeStandIn } from '@grocer/dev/stripe/stand-in';
import { afterAll, afterEach } from 'vitest';
import { createStripeGateway } from '../../adapters/stripe/stripe-gateway';

export let stripe: StripeStandIn;
/** A site whose gateway is the Stripe adapter, connected to the stand-in. */
export let site: Site;

/** Starts `stripe` and `site` for the test file that calls it. */
export async function setUpStripeSite() {
  const database = await createScratchDatabase();
  stripe = await startStripeStandIn();
  site = await startSite({ databaseUrl: database.url, paymentGateway: createStripeGateway(stripe.url) });

  afterEach(() => {
    Object.assign(stripe.faults, NO_STRIPE_FAULTS);
    site.clock.set(new Date());
  });
  afterAll(async () => {
    await site.close().finally(database.drop);
    stripe.close();
  });
}

/** Delivers the pending events, and runs the jobs and sweeps. */
export async function processEvents() {
  await stripe.flushEvents();
  await site.server.catchUp();
}

/** A shop with a connected account, no delivery fee, and a product that costs `price`. */
export async function openStripeShop({ currency = 'GBP', price = 2000 } = {}) {
  const shop = await openShop(site, { zone: { fee: 0 }, store: { currency } });
  const account = stripe.createAccount();
  const apiKey = stripe.createApiKey(account);
  const [product] = await Promise.all([shop.addProduct({ price }), enableCard(shop, apiKey)]);
  const cardOrderArgs = shop.orderArgs([[product, 1]], { paymentMethodId: shop.methods.card });

  async function placeCardOrder(fields = {}, options = {}) {
    const { id: orderId } = await shop.customer.call(
      api.checkout.placeOrder,
      { ...cardOrderArgs, ...fields },
      options,
    );
    const { id: chargeId } = await shop.customer.call(api.cards.getOrderCharge, { orderId });
    return { orderId, chargeId, payment: stripe.payments.get(chargeId)! };
  }

  return {
    ...shop,
    account,
    apiKey,
    product,
    placeCardOrder,
    getOrder: (orderId) => shop.owner.call(api.orders.get, { orderId }),
    async placeHeldOrder() {
      const order = await placeCardOrder();
      await stripe.approvePayment(order.chargeId);
      await processEvents();
      return order;
    },
    async dispatchOrder(orderId) {
      for (const status of ['preparing', 'ready', 'out'] as const) {
        await shop.staff.call(api.orders.advance, { orderId, status });
      }
      await processEvents();
    },
    refundOrder: async (orderId, amount) => {
      await shop.owner.call(api.payments.refund, { orderId, amount, reason: 'Damaged' });
      await processEvents();
    },
  };
}
