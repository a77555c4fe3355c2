import { randomUUID } from 'node:crypto';
import { DAY } from '@grocer/core/clock';
import { createScratchDatabase } from '@grocer/dev/server/databases';
import { openFakeGateway } from '@grocer/dev/server/fake-gateway/fake-gateway';
import { NO_FAULTS } from '@grocer/dev/server/fake-gateway/faults';
import { startStripeStandIn } from '@grocer/dev/stripe/stand-in';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { createStripeGateway } from '../../adapters/stripe/stripe-gateway';
import { createChargeFactory } from './charge-factory';

const database = await createScratchDatabase();
const stripe = await startStripeStandIn();
const fakeGateway = await openFakeGateway({
  databaseUrl: database.url,
  pageUrl: 'https://gateway.example',
  clock: { now: () => new Date() },
  onNotification: async () => {},
});
const apiKey = stripe.createApiKey(stripe.createAccount());

afterAll(async () => {
  stripe.close();
  await fakeGateway.close().finally(database.drop);
});

describe.each([
  { name: 'the Stripe adapter', gateway: createStripeGateway(stripe.url), processor: stripe },
  { name: 'the dev gateway', gateway: fakeGateway.port, processor: fakeGateway },
])('$name', ({ gateway, processor }) => {
  const { createRequest, createCharge, createHeldCharge, createCapturedCharge } = createChargeFactory(
    gateway,
    processor,
    apiKey,
  );
  afterEach(() => void Object.assign(processor.faults, NO_FAULTS));

  test('a new charge is pending', async () => {
    expect(await gateway.confirm(await createCharge())).toEqual({
      status: 'pending',
      capturedAmount: 0,
      holdExpiresAt: null,
      refunds: [],
    });
  });

  test('concurrent identical requests create one payment page', async () => {
    const request = createRequest();
    processor.faults.responseDelayMs = 100;
    const pages = await Promise.all([gateway.createCharge(request), gateway.createCharge(request)]);
    expect(pages[0]).toEqual(pages[1]);
  });

  test('an approved payment is held for 7 days', async () => {
    const { status, holdExpiresAt } = await gateway.confirm(await createHeldCharge());
    expect(status).toBe('held');
    expect((holdExpiresAt!.getTime() - Date.now()) / DAY).toBeCloseTo(7);
  });

  test('an expired page cannot be paid', async () => {
    const charge = await createCharge();
    await gateway.expire(charge);
    await processor.approvePayment(charge.chargeId);
    expect(await gateway.confirm(charge)).toMatchObject({ status: 'cancelled' });
  });

  test('a payment in progress cannot be expired', async () => {
    const charge = await createCharge();
    await processor.startPayment(charge.chargeId);
    expect(await gateway.expire(charge)).toMatchObject({ status: 'pending' });
  });

  test('expiring a page that was just paid reports the hold', async () => {
    expect(await gateway.expire(await createHeldCharge())).toMatchObject({ status: 'held' });
  });

  test('a hold is captured in part', async () => {
    expect(await gateway.capture(await createHeldCharge(), 1850)).toEqual({
      status: 'captured',
      capturedAmount: 1850,
      holdExpiresAt: null,
      refunds: [],
      payment: { id: expect.any(String), externalRefunds: [], disputes: [] },
    });
  });

  test('a second capture changes nothing', async () => {
    expect(await gateway.capture(await createCapturedCharge(), 100)).toMatchObject({ capturedAmount: 2000 });
  });

  test('a capture above the hold is refused', async () => {
    expect(await gateway.capture(await createHeldCharge(), 2001)).toMatchObject({
      status: 'held',
      capturedAmount: 0,
    });
  });

  test('an unpaid charge cannot be captured', async () => {
    expect(await gateway.capture(await createCharge(), 2000)).toMatchObject({ status: 'pending' });
  });

  test('a lapsed hold cannot be captured', async () => {
    const charge = await createHeldCharge();
    await processor.expireHold(charge.chargeId);
    expect(await gateway.capture(charge, 2000)).toMatchObject({ status: 'cancelled', capturedAmount: 0 });
  });

  test('a void can be repeated', async () => {
    const charge = await createHeldCharge();
    await gateway.void(charge);
    expect(await gateway.void(charge)).toMatchObject({ status: 'cancelled', holdExpiresAt: null });
  });

  test('a captured charge cannot be voided', async () => {
    expect(await gateway.void(await createCapturedCharge())).toMatchObject({ status: 'captured' });
  });

  test('a refund above the remaining amount is listed as failed', async () => {
    const charge = await createCapturedCharge();
    const refundId = randomUUID();
    await gateway.refund(charge, 1900, randomUUID());
    expect((await gateway.refund(charge, 200, refundId)).refunds).toContainEqual({
      refundId,
      status: 'failed',
    });
  });

  test('a refund whose response was lost is not made again', async () => {
    const charge = await createCapturedCharge();
    const refundId = randomUUID();
    processor.faults.timesOut = true;
    await expect(gateway.refund(charge, 500, refundId)).rejects.toThrow();
    processor.faults.timesOut = false;
    expect((await gateway.refund(charge, 500, refundId)).refunds).toEqual([
      { refundId, status: 'succeeded' },
    ]);
  });

  test('a refund can fail after it succeeded', async () => {
    const charge = await createCapturedCharge();
    const refundId = randomUUID();
    await gateway.refund(charge, 500, refundId);
    await processor.failRefunds(charge.chargeId);
    expect((await gateway.confirm(charge)).refunds).toEqual([{ refundId, status: 'failed' }]);
  });

  test("a refund made in the processor's dashboard is listed as external", async () => {
    const charge = await createCapturedCharge();
    await processor.refundInDashboard(charge.chargeId, 500);
    expect(await gateway.confirm(charge)).toMatchObject({
      refunds: [],
      payment: { externalRefunds: [{ amount: 500, status: 'succeeded' }] },
    });
  });

  test('a refund of a payment that was charged back is listed as failed', async () => {
    const charge = await createCapturedCharge();
    await processor.chargeBack(charge.chargeId);
    expect(await gateway.refund(charge, 500, randomUUID())).toMatchObject({
      refunds: [{ status: 'failed' }],
      payment: { disputes: [{ amount: 2000, chargedBack: 2000 }] },
    });
  });

  test('a capture rejects during an outage, instead of reporting a state', async () => {
    const charge = await createHeldCharge();
    processor.faults.unreachable = true;
    await expect(gateway.capture(charge, 2000)).rejects.toThrow();
  });

  test('checkAccount rejects only during an outage', async () => {
    await gateway.checkAccount(apiKey);
    processor.faults.unreachable = true;
    await expect(gateway.checkAccount(apiKey)).rejects.toThrow();
  });

  test('connecting again keeps the webhook', async () => {
    const request = {
      apiKey: stripe.createApiKey(stripe.createAccount()),
      currency: 'GBP',
      webhookUrl: `${stripe.url}/unused`,
    };
    const connection = await gateway.connectAccount(request);
    expect(await gateway.connectAccount({ ...request, webhook: connection.webhook })).toEqual(connection);
  });

  test('an unsigned notification is rejected', () => {
    expect(() => gateway.parseNotification({ body: '{}', headers: new Headers() }, 'whsec_dummy')).toThrow();
  });
});
