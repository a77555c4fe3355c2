import { Hono } from 'hono';
import { validateAmount } from './amount-limits';
import type { EventSender } from './event-sender';
import type { Account, ApiEnvironment, PaymentIntent } from './objects';
import {
  createApiError,
  getResource,
  integerParam,
  metadataParam,
  readParams,
  requirePermission,
} from './requests';

export function createIntentRoutes(events: EventSender): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(requirePermission('Payment Intents'))
    .post('/:id/capture', async (c) => {
      const params = await readParams(c, { amount_to_capture: integerParam, metadata: metadataParam });
      const intent = getCapturableIntent(c.var.account, c.req.param('id'));
      validateAmount(params.amount_to_capture, intent.currency);
      if (params.amount_to_capture > intent.amount) {
        throw createApiError(400, {
          code: 'amount_too_large',
          message: 'amount_to_capture exceeds amount_capturable.',
        });
      }
      intent.status = 'succeeded';
      intent.amount_received = params.amount_to_capture;
      intent.metadata = { ...intent.metadata, ...params.metadata };
      events.emit(c.var.account, 'payment_intent.succeeded', intent);
      return c.json(intent);
    })
    .post('/:id/cancel', async (c) => {
      await readParams(c, {});
      const intent = getCapturableIntent(c.var.account, c.req.param('id'));
      intent.status = 'canceled';
      events.emit(c.var.account, 'payment_intent.canceled', intent);
      return c.json(intent);
    });
}

/** The PaymentIntent of a Checkout Session can be captured or cancelled only in `requires_capture`. */
function getCapturableIntent({ payments }: Account, id: string): PaymentIntent {
  const { intent } = getResource(payments, id);
  if (intent.status === 'requires_capture') return intent;
  throw createApiError(400, {
    code: 'payment_intent_unexpected_state',
    message: `This PaymentIntent has a status of ${intent.status}.`,
  });
}
