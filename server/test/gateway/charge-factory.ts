import { randomUUID } from 'node:crypto';
import { after, MINUTE } from '@grocer/core/clock';

/** Creates charges directly on a `PaymentGateway`, by default for GBP 20.00. */
export function createChargeFactory(gateway, processor, apiKey) {
  const createRequest = (fields = {}) => ({
    apiKey,
    storeId: randomUUID(),
    chargeId: randomUUID(),
    orderId: null,
    amount: 2000,
    currency: 'GBP',
    description: 'Corner Grocer order #1',
    returnUrl: 'https://shop.example/payments',
    returnTo: 'web' as const,
    payBy: after(new Date(), 15 * MINUTE),
    ...fields,
  });

  async function createCharge(fields = {}) {
    const request = createRequest(fields);
    return { ...request, ...(await gateway.createCharge(request)) };
  }

  async function createHeldCharge(fields = {}) {
    const charge = await createCharge(fields);
    await processor.approvePayment(charge.chargeId);
    return charge;
  }

  async function createCapturedCharge(fields = {}) {
    const charge = await createHeldCharge(fields);
    await gateway.capture(charge, charge.amount);
    return charge;
  }

  return { createRequest, createCharge, createHeldCharge, createCapturedCharge };
}
