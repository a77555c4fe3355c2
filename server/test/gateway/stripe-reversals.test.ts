import { api } from '@grocer/core/api';
import { DAY, MINUTE } from '@grocer/core/clock';
import { postSignedEvent, serializeEvent } from '@grocer/dev/stripe/event-sender';
import { describe, expect, test, vi } from 'vitest';
import { syncCharge } from '../../src/features/cards/sync-charge';
import { exportAccountRows } from '../support/accounts';
import { openStripeShop, processEvents, setUpStripeSite, site, stripe } from '../support/stripe';

await setUpStripeSite();

function withChargeActions(shop, chargeId) {
  const runAtStripe = (action) => (amount?) => stripe[action](chargeId, amount).then(processEvents);
  return {
    ...shop,
    chargeId,
    refundInDashboard: runAtStripe('refundInDashboard'),
    failRefunds: runAtStripe('failRefunds'),
    openInquiry: runAtStripe('openInquiry'),
    chargeBack: runAtStripe('chargeBack'),
    winDispute: runAtStripe('winDispute'),
    listOwnerMail: () => site.mailbox.received.filter(({ to }) => to === shop.owner.email),
    exportRows: () => exportAccountRows(shop, site.clock.now()),
  };
}

/** The order's card is captured for 20.00. */
async function openShopWithOrder(status = 'delivered') {
  const shop = await openStripeShop();
  const { orderId, chargeId, payment } = await shop.placeHeldOrder();
  await shop.dispatchOrder(orderId);
  if (status === 'delivered') await shop.staff.call(api.orders.advance, { orderId, status });
  return { ...withChargeActions(shop, chargeId), orderId, payment, getOrder: () => shop.getOrder(orderId) };
}

/** The top-up is for 25.00, and `spendFromWallet` spends 20.00. */
async function openShopWithTopUp() {
  const shop = await openStripeShop();
  const charge = await shop.customer.call(api.cards.createTopUp, { amount: 2500 });
  await stripe.approvePayment(charge.id).then(processEvents);
  return {
    ...withChargeActions(shop, charge.id),
    spendFromWallet: () => shop.placeOrder([[shop.product, 1]], { paymentMethodId: shop.methods.wallet }),
    getBalance: async () => (await shop.customer.call(api.wallet.get, {})).balance,
  };
}

describe("a refund made in Stripe's dashboard", () => {
  test.each(['out', 'delivered'])('is recorded once on an order that is %s', async (status) => {
    const shop = await openShopWithOrder(status);
    stripe.faults.notificationCount = 3;
    await shop.refundInDashboard(500);
    expect(await shop.getOrder()).toMatchObject({ paymentState: 'paid', refunded: 500, repaid: 500, due: 0 });
    expect(shop.payment.refunds).toHaveLength(1);
  });

  test('cannot be refunded again by staff', async () => {
    const shop = await openShopWithOrder();
    await shop.refundInDashboard(1900);
    await expect(shop.refundOrder(shop.orderId, 200)).rejects.toThrow('There is only £1.00 to refund.');
  });

  test('is exported as a credit note and a repayment', async () => {
    const shop = await openShopWithOrder();
    await shop.refundInDashboard(500);
    expect(await shop.exportRows()).toMatchObject([
      { Entry: 'Sales', Gross: '20.00' },
      { Entry: 'Credit notes', Gross: '-5.00' },
      { Entry: 'Payments', Money: '20.00' },
      { Entry: 'Repayments', Money: '-5.00' },
    ]);
  });

  test('settles an earlier refund that failed', async () => {
    const shop = await openShopWithOrder();
    await shop.refundOrder(shop.orderId, 500);
    await shop.failRefunds();
    await shop.refundInDashboard(500);
    expect(await shop.getOrder()).toMatchObject({ refunded: 500, repaid: 500, toRepay: 0 });
  });

  test('replaces a full refund that staff made before its event arrived', async () => {
    const shop = await openShopWithOrder();
    await processEvents();
    stripe.faults.notificationCount = 0;
    await shop.refundInDashboard(2000);
    await shop.refundOrder(shop.orderId, 2000);
    expect(await shop.getOrder()).toMatchObject({ refunded: 2000, repaid: 2000, toRepay: 0 });
  });

  test('becomes an amount to repay if it fails', async () => {
    const shop = await openShopWithOrder();
    await shop.refundInDashboard(500);
    await shop.failRefunds();
    expect(await shop.getOrder()).toMatchObject({ refunded: 500, repaid: 0, toRepay: 500 });
  });

  test('changes nothing if its failure is reported first', async () => {
    const shop = await openShopWithOrder();
    await Promise.all([shop.refundInDashboard(500), shop.failRefunds()]);
    expect(await shop.getOrder()).toMatchObject({ refunded: 0, repaid: 0, toRepay: 0 });
  });
});

describe('a dispute', () => {
  test('is charged back once, and leaves nothing due', async () => {
    const shop = await openShopWithOrder();
    stripe.faults.notificationCount = 3;
    await shop.chargeBack();
    expect(await shop.getOrder()).toMatchObject({ chargedBack: 2000, refunded: 0, due: 0 });
  });

  test.each(['openInquiry', 'chargeBack'])('is mailed to the owner once after %s', async (action) => {
    const shop = await openShopWithOrder();
    stripe.faults.notificationCount = 3;
    await shop[action]();
    expect(shop.listOwnerMail()).toMatchObject([
      { subject: 'A card payment of £20.00 is disputed', text: expect.stringContaining('order #1001') },
    ]);
  });

  test('moves no money while it is an inquiry', async () => {
    const shop = await openShopWithOrder();
    await shop.openInquiry();
    expect(await shop.getOrder()).toMatchObject({ chargedBack: 0 });
  });

  test('stops staff from refunding', async () => {
    const shop = await openShopWithOrder();
    await shop.chargeBack();
    await expect(shop.refundOrder(shop.orderId, 100)).rejects.toThrow('There is nothing to refund.');
  });

  test('leaves nothing to repay of a refund that failed', async () => {
    const shop = await openShopWithOrder();
    await shop.refundOrder(shop.orderId, 500);
    await shop.chargeBack();
    await shop.failRefunds();
    expect(await shop.getOrder()).toMatchObject({ toRepay: 0 });
  });

  test('is exported with its reversal once it is won', async () => {
    const shop = await openShopWithOrder();
    await shop.chargeBack();
    await shop.winDispute();
    expect((await shop.exportRows()).slice(2)).toMatchObject([
      { Entry: 'Chargebacks reversed', Gross: '20.00', Money: '20.00' },
      { Entry: 'Chargebacks', Gross: '-20.00', Money: '-20.00' },
    ]);
  });

  test('is found to be won within a day if those events are lost', async () => {
    const shop = await openShopWithOrder();
    await shop.chargeBack();
    stripe.faults.notificationCount = 0;
    await shop.winDispute();
    site.clock.advance(DAY + MINUTE);
    await processEvents();
    expect(await shop.getOrder()).toMatchObject({ chargedBack: 0 });
  });

  test('stays won when an older state of it is recorded later', async () => {
    const shop = await openShopWithOrder();
    await shop.chargeBack();
    const { services } = site.server;
    const { confirm } = services.paymentGateway!;
    vi.spyOn(services.paymentGateway!, 'confirm').mockImplementationOnce(async (reference) => {
      const staleState = await confirm(reference);
      await shop.winDispute();
      return staleState;
    });
    await syncCharge(services, { storeId: shop.store.id, chargeId: shop.chargeId });
    expect(await shop.getOrder()).toMatchObject({ chargedBack: 0 });
  });
});

describe('a top-up', () => {
  test('that is refunded leaves the wallet once', async () => {
    const shop = await openShopWithTopUp();
    stripe.faults.notificationCount = 3;
    await shop.refundInDashboard(1000);
    expect(await shop.getBalance()).toBe(1500);
  });

  test('returns to the wallet if its refund fails', async () => {
    const shop = await openShopWithTopUp();
    await shop.refundInDashboard(1000);
    await shop.failRefunds();
    expect(await shop.getBalance()).toBe(2500);
  });

  test('that was spent and charged back empties the wallet, and the owner is told the rest', async () => {
    const shop = await openShopWithTopUp();
    await shop.spendFromWallet();
    await shop.chargeBack();
    expect(await shop.getBalance()).toBe(0);
    expect(shop.listOwnerMail().map(({ subject }) => subject)).toContain('A wallet was £20.00 short');
  });

  test('that was spent and charged back is exported in full', async () => {
    const shop = await openShopWithTopUp();
    await shop.spendFromWallet();
    await shop.chargeBack();
    expect((await shop.exportRows()).filter((row) => row['Payment method'] === 'Card')).toMatchObject([
      { Entry: 'Wallet top-ups reversed', Gross: '-25.00', Money: '-25.00' },
      { Entry: 'Wallet shortfalls', Gross: '20.00', Money: '' },
      { Entry: 'Wallet top-ups', Gross: '25.00', Money: '25.00' },
      { Entry: 'Change in prepaid and owed', Gross: '-20.00' },
    ]);
  });

  test('whose dispute is won gets back only what the wallet lost', async () => {
    const shop = await openShopWithTopUp();
    await shop.spendFromWallet();
    await shop.chargeBack();
    await shop.winDispute();
    expect(await shop.getBalance()).toBe(500);
  });
});

test.each([
  ['refundInDashboard', { refunded: 500 }],
  ['chargeBack', { chargedBack: 2000 }],
])('%s is found within a day if its events are lost', async (action, expectedFields) => {
  const shop = await openShopWithOrder();
  await processEvents();
  stripe.faults.notificationCount = 0;
  await shop[action](500);
  site.clock.advance(DAY + MINUTE);
  await processEvents();
  expect(await shop.getOrder()).toMatchObject(expectedFields);
});

test("a dispute of another system's payment is acknowledged", async () => {
  const [endpoint] = (await openStripeShop()).account.webhookEndpoints.values();
  const event = serializeEvent('charge.dispute.created', { metadata: {}, payment_intent: 'pi_unknown' });
  expect(await postSignedEvent(endpoint, event)).toBe(200);
});
