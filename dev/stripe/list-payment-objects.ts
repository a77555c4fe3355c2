import type { Context } from 'hono';
import { z } from 'zod';
import type { ApiEnvironment, Payment } from './objects';
import { getResource, integerParam, readParams } from './requests';

/** Responds with the refunds or disputes of one payment or of the whole account, newest first, on a single page. */
export async function listPaymentObjects(
  c: Context<ApiEnvironment>,
  getObjects: (payment: Payment) => { created: number }[],
): Promise<Response> {
  const params = await readParams(c, {
    payment_intent: z.string().optional(),
    created: z.object({ gte: integerParam }).default({ gte: 0 }),
    limit: integerParam,
  });
  const { payments } = c.var.account;
  const selectedPayments = params.payment_intent
    ? [getResource(payments, params.payment_intent)]
    : [...new Set(payments.values())];
  const objects = selectedPayments.flatMap(getObjects).filter(({ created }) => created >= params.created.gte);
  return c.json({ object: 'list', has_more: false, data: objects.toReversed() });
}
