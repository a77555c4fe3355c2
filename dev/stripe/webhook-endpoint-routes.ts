import { Hono } from 'hono';
import { z } from 'zod';
import { type ApiEnvironment, createObjectId, type WebhookEndpoint } from './objects';
import { getResource, readParams, requirePermission, urlParam } from './requests';

const ENDPOINT_PARAMS = { url: urlParam, enabled_events: z.array(z.string()), description: z.string() };

export function createWebhookEndpointRoutes(): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(requirePermission('Webhook Endpoints'))
    .post('/', async (c) => {
      const params = await readParams(c, ENDPOINT_PARAMS);
      const endpoint = {
        ...params,
        id: createObjectId('we'),
        secret: createObjectId('whsec'),
        status: 'enabled',
      };
      c.var.account.webhookEndpoints.set(endpoint.id, endpoint);
      return c.json(endpoint);
    })
    .get('/:id', (c) => c.json(omitSecret(getResource(c.var.account.webhookEndpoints, c.req.param('id')))))
    .post('/:id', async (c) => {
      const { disabled, ...params } = await readParams(c, { ...ENDPOINT_PARAMS, disabled: z.stringbool() });
      const endpoint = getResource(c.var.account.webhookEndpoints, c.req.param('id'));
      Object.assign(endpoint, params, { status: disabled ? 'disabled' : 'enabled' });
      return c.json(omitSecret(endpoint));
    })
    .delete('/:id', (c) => {
      const { id } = getResource(c.var.account.webhookEndpoints, c.req.param('id'));
      c.var.account.webhookEndpoints.delete(id);
      return c.json({ id, deleted: true });
    });
}

/** Stripe returns `secret` only when the endpoint is created. */
function omitSecret({ secret: _secret, ...endpoint }: WebhookEndpoint): object {
  return endpoint;
}
