import { Hono } from 'hono';
import { z } from 'zod';
import type { EventSender } from './event-sender';
import { type ApiEnvironment, createObjectId, getNetAmount, type Refund } from './objects';
import {
  createApiError,
  getResource,
  integerParam,
  metadataParam,
  readParams,
  requirePermission,
} from './requests';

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
      const refundableAmount = getNetAmount(payment);
      const { amount = refundableAmount, metadata } = params;
      if (amount < 1 || amount > refundableAmount) {
        throw createApiError(400, { message: `Refund amount must be between 1 and ${refundableAmount}.` });
      }
      const refund: Refund = {
        id: createObjectId('re'),
        object: 'refund',
        amount,
        metadata,
        status: 'succeeded',
      };
      payment.refunds.push(refund);
      events.emit(payment.account, 'refund.created', refund);
      return c.json(refund);
    })
    .get('/', async (c) => {
      const params = await readParams(c, { payment_intent: z.string(), limit: integerParam });
      const { refunds } = getResource(c.var.account.payments, params.payment_intent);
      return c.json({ object: 'list', has_more: false, data: refunds.toReversed() });
    });
}
