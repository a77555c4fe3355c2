import { Hono } from 'hono';
import { listPaymentObjects } from './list-payment-objects';
import type { ApiEnvironment } from './objects';
import { requirePermission } from './requests';

export function createDisputeRoutes(): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(requirePermission('Disputes'))
    .get('/', (c) => listPaymentObjects(c, (payment) => payment.disputes));
}
