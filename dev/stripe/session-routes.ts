import { DAY, MINUTE } from '@grocer/core/clock';
import { Hono } from 'hono';
import { z } from 'zod';
import { validateAmount } from './amount-limits';
import type { EventSender } from './event-sender';
import { type ApiEnvironment, createObjectId, getEpochSeconds, type Payment } from './objects';
import {
  createApiError,
  getResource,
  integerParam,
  metadataParam,
  readParams,
  requirePermission,
  urlParam,
} from './requests';

const lineItem = z.strictObject({
  quantity: integerParam,
  price_data: z.strictObject({
    currency: z.string(),
    unit_amount: integerParam,
    product_data: z.strictObject({ name: z.string().min(1) }),
  }),
});

const CREATE_PARAMS = {
  mode: z.literal('payment'),
  allowed_payment_method_types: z.tuple([z.literal('card')]),
  adaptive_pricing: z.strictObject({ enabled: z.stringbool() }),
  client_reference_id: z.string().max(200).nullable().default(null),
  expires_at: integerParam
    .refine((seconds) => seconds >= getEpochSeconds(30 * MINUTE) && seconds <= getEpochSeconds(DAY))
    .optional(),
  line_items: z.tuple([lineItem]),
  metadata: metadataParam,
  origin_context: z.enum(['mobile_app', 'web']).nullable().default(null),
  payment_intent_data: z.strictObject({
    capture_method: z.literal('manual'),
    description: z.string().max(1000),
    metadata: metadataParam,
  }),
  success_url: urlParam,
  cancel_url: urlParam,
};

/** `paymentsByReference` receives each new payment under its `client_reference_id`. */
export function createSessionRoutes(
  events: EventSender,
  paymentsByReference: Map<string, Payment>,
): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(requirePermission('Checkout Sessions'))
    .post('/', async (c) => {
      const params = await readParams(c, CREATE_PARAMS);
      const [{ quantity, price_data: price }] = params.line_items;
      const amount = quantity * price.unit_amount;
      validateAmount(amount, price.currency);

      const { account } = c.var;
      const id = createObjectId('cs_test');
      const payment: Payment = {
        account,
        isSubmitted: false,
        refunds: [],
        disputes: [],
        session: {
          id,
          object: 'checkout.session',
          client_reference_id: params.client_reference_id,
          livemode: false,
          metadata: params.metadata,
          origin_context: params.origin_context,
          status: 'open',
          success_url: params.success_url,
          url: `https://checkout.stripe.invalid/${id}`,
        },
        intent: {
          id: createObjectId('pi'),
          object: 'payment_intent',
          amount,
          amount_received: 0,
          created: getEpochSeconds(),
          currency: price.currency,
          latest_charge: null,
          metadata: params.payment_intent_data.metadata,
          status: 'requires_payment_method',
        },
      };
      account.payments.set(id, payment).set(payment.intent.id, payment);
      if (params.client_reference_id) paymentsByReference.set(params.client_reference_id, payment);
      return c.json(presentSession(payment));
    })
    .get('/', async (c) => {
      await readParams(c, { limit: z.literal('1') });
      const [payment] = c.var.account.payments.values();
      return c.json({ object: 'list', has_more: false, data: payment ? [presentSession(payment)] : [] });
    })
    .get('/:id', async (c) => {
      const { expand } = await readParams(c, {
        expand: z.tuple([z.literal('payment_intent.latest_charge')]).optional(),
      });
      const payment = getResource(c.var.account.payments, c.req.param('id'));
      const expandedFields = expand && payment.isSubmitted ? { payment_intent: payment.intent } : {};
      return c.json({ ...presentSession(payment), ...expandedFields });
    })
    .post('/:id/expire', async (c) => {
      await readParams(c, {});
      const payment = getResource(c.var.account.payments, c.req.param('id'));
      const { session, intent } = payment;
      if (session.status !== 'open')
        throw createApiError(400, { message: 'Only an open Checkout Session can be expired.' });
      session.status = 'expired';
      session.url = null;
      intent.status = 'canceled';
      events.emit(payment.account, 'checkout.session.expired', session);
      return c.json(presentSession(payment));
    });
}

function presentSession({ session, intent, isSubmitted }: Payment): object {
  return { ...session, payment_intent: isSubmitted ? intent.id : null };
}
