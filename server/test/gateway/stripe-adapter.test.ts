import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { sum } from '@grocer/core/decimal';
import { startStripeStandIn } from '@grocer/dev/stripe/stand-in';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { fromStripeAmount, toStripeAmount } from '../../adapters/stripe/amounts';
import { createStripeGateway } from '../../adapters/stripe/stripe-gateway';
import { createChargeFactory } from './charge-factory';

const stripe = await startStripeStandIn();
const gateway = createStripeGateway(stripe.url);
const account = stripe.createAccount();
const { createCharge, createHeldCharge, createCapturedCharge } = createChargeFactory(
  gateway,
  stripe,
  stripe.createApiKey(account),
);
const getPayment = ({ chargeId }) => stripe.payments.get(chargeId)!;

afterAll(stripe.close);

describe('amounts', () => {
  const AMOUNTS = [
    { currency: 'GBP', amount: 1299, stripeAmount: 1299 },
    { currency: 'JPY', amount: 1200, stripeAmount: 1200 },
    { currency: 'KWD', amount: 1250, stripeAmount: 1250 },
    { currency: 'KWD', amount: 1259, stripeAmount: 1250 },
    { currency: 'HUF', amount: 129_950, stripeAmount: 129_950 },
    { currency: 'ISK', amount: 1200, stripeAmount: 120_000 },
    { currency: 'UGX', amount: 45_000, stripeAmount: 4_500_000 },
    { currency: 'MGA', amount: 1_200_050, stripeAmount: 12_000 },
  ];

  test.each(AMOUNTS)('$currency $amount is sent as $stripeAmount', async ({ stripeAmount, ...fields }) => {
    expect(getPayment(await createCapturedCharge(fields)).intent.amount_received).toBe(stripeAmount);
  });

  test.each(AMOUNTS)('$currency $amount is reported as captured in full', async ({ currency, amount }) => {
    expect(await gateway.confirm(await createCapturedCharge({ currency, amount }))).toMatchObject({
      capturedAmount: amount,
    });
  });

  test("a capture made in Stripe's dashboard is reported in ISO 4217 units", async () => {
    const charge = await createHeldCharge({ currency: 'ISK', amount: 1200 });
    Object.assign(getPayment(charge).intent, { status: 'succeeded', amount_received: 100_000 });
    expect(await gateway.confirm(charge)).toMatchObject({ capturedAmount: 1000 });
  });

  test('rounded refunds never exceed the rounded capture, which never exceeds the bill', () => {
    const currencies = fc.constantFrom(...AMOUNTS.map(({ currency }) => currency), 'IQD');
    fc.assert(
      fc.property(currencies, fc.array(fc.nat(10_000_000)), (currency, refundAmounts) => {
        const capturedAmount = toStripeAmount(sum(refundAmounts), currency);
        expect(sum(refundAmounts.map((amount) => toStripeAmount(amount, currency)))).toBeLessThanOrEqual(
          capturedAmount,
        );
        expect(fromStripeAmount(capturedAmount, currency)).toBeLessThanOrEqual(sum(refundAmounts));
      }),
      { seed: 1 },
    );
  });

  test.each([
    { currency: 'GBP', amount: 29, message: 'The smallest card payment is £0.30.' },
    { currency: 'KWD', amount: 5, message: 'That amount is too small to pay by card.' },
    { currency: 'GBP', amount: 100_000_000, message: 'That amount is too large to pay by card.' },
  ])('$currency $amount is refused with "$message"', async ({ message, ...fields }) => {
    await expect(createCharge(fields)).rejects.toMatchObject({ name: 'Refusal', message });
  });

  test('a capture below the minimum releases the hold', async () => {
    expect(await gateway.capture(await createHeldCharge(), 20)).toMatchObject({ status: 'cancelled' });
  });
});

test('a request just before payBy still meets the 30-minute minimum of expires_at', async () => {
  expect(await createCharge({ payBy: new Date() })).toHaveProperty('paymentUrl');
});

test('a declined card leaves the charge pending', async () => {
  const charge = await createCharge();
  getPayment(charge).isSubmitted = true;
  expect(await gateway.confirm(charge)).toMatchObject({ status: 'pending' });
});

test('a refund is not repeated after Stripe has forgotten its idempotency key', async () => {
  const charge = await createCapturedCharge();
  const refundId = randomUUID();
  await gateway.refund(charge, 500, refundId);
  account.responsesByIdempotencyKey.clear();
  await gateway.refund(charge, 500, refundId);
  expect(getPayment(charge).refunds).toHaveLength(1);
});

test.each([
  ['pending', 'pending'],
  ['requires_action', 'pending'],
  ['canceled', 'failed'],
])('a refund in status %s is reported as %s', async (stripeStatus, status) => {
  const charge = await createCapturedCharge();
  await gateway.refund(charge, 500, randomUUID());
  getPayment(charge).refunds[0].status = stripeStatus;
  expect(await gateway.confirm(charge)).toMatchObject({ refunds: [{ status }] });
});

test.each([
  { name: 'partly reinstated', status: 'lost', amounts: [-2000, 500], expectedAmount: 1500 },
  { name: 'withdrawn in another currency', status: 'lost', amounts: [-2340], expectedAmount: 2000 },
  { name: 'reinstated at another rate', status: 'won', amounts: [-2340, 2310], expectedAmount: 0 },
  { name: 'withdrawn again on appeal', status: 'lost', amounts: [-2000, 2000, -2000], expectedAmount: 2000 },
])(
  'a dispute whose funds were $name has $expectedAmount charged back',
  async ({ status, amounts, expectedAmount }) => {
    const charge = await createCapturedCharge();
    await stripe.chargeBack(charge.chargeId);
    Object.assign(getPayment(charge).disputes[0], {
      status,
      balance_transactions: amounts.map((amount) => ({ amount })),
    });
    expect((await gateway.confirm(charge)).payment?.disputes).toMatchObject([
      { chargedBack: expectedAmount },
    ]);
  },
);

test('an authentication error contains no part of the key', async () => {
  const error = await gateway.checkAccount('rk_test_dummy_unknownWXYZ').catch((thrown) => thrown);
  expect(error.message).toContain('StripeAuthenticationError');
  expect(inspect(error)).not.toContain('WXYZ');
});
