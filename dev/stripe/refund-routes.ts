import { Hono } from 'hono';
import { z } from 'zod';
import type { EventSender } from './event-sender';
import { listPaymentObjects } from './list-payment-objects';
import { type ApiEnvironment, getNetAmount } from './objects';
import { getResource, integerParam, metadataParam, readParams, requirePermission } from './requests';
import { createRefund } from './reversals';

export function createRefundRoutes(events: EventSender): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(requirePermission('Charges and Refunds'))
    .post('/', async (c) => {
      const params = await readParams(c, {
        payment_intent: z.string(),
        amount: integerParam.optional(),
        metadata: metadataParam,
      });
      const payment = getResource(c.var.account.payments, params.payment_intent);
      return c.json(createRefund(events, payment, params.amount ?? getNetAmount(payment), params.metadata));
    })
    .get('/', (c) => listPaymentObjects(c, (payment) => payment.refunds));
}
