import type { StripePermission } from '@grocer/core/cards/account';
import type { Context, MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import qs from 'qs';
import { z } from 'zod';
import type { ApiEnvironment, ApiKey, StoredResponse } from './objects';

export const integerParam = z.string().regex(/^\d+$/).transform(Number);
export const metadataParam = z.record(z.string().max(40), z.string().max(500)).default({});
export const urlParam = z.url({ protocol: /^https?$/ });

interface ErrorFields {
  type?: 'invalid_request_error' | 'idempotency_error' | 'api_error';
  code?: string;
  message: string;
}

/** Returns an exception that responds with Stripe's error envelope. */
export function createApiError(status: ContentfulStatusCode, fields: ErrorFields): HTTPException {
  return new HTTPException(status, {
    res: Response.json({ error: { type: 'invalid_request_error', ...fields } }),
  });
}

export function getResource<Resource>(resources: Map<string, Resource>, id: string): Resource {
  const resource = resources.get(id);
  if (!resource) throw createApiError(404, { code: 'resource_missing', message: `No such object: '${id}'` });
  return resource;
}

/** Parses Stripe's bracketed form encoding. Like Stripe, it rejects an unknown parameter. */
export async function readParams<Shape extends z.ZodRawShape>(
  c: Context,
  shape: Shape,
): Promise<z.output<z.ZodObject<Shape>>> {
  const encoded = c.req.method === 'POST' ? await c.req.text() : new URL(c.req.url).search.slice(1);
  const { data, error } = z.strictObject(shape).safeParse(qs.parse(encoded));
  if (error) throw createApiError(400, { message: z.prettifyError(error) });
  return data;
}

export function authenticateKey(apiKeys: Map<string, ApiKey>): MiddlewareHandler<ApiEnvironment> {
  return (c, next) => {
    const secret = c.req.header('Authorization')?.replace('Bearer ', '') ?? '';
    const apiKey = apiKeys.get(secret);
    if (!apiKey) {
      throw createApiError(401, {
        message: `Invalid API Key provided: ${secret.slice(0, 8)}****${secret.slice(-4)}`,
      });
    }
    c.set('account', apiKey.account);
    c.set('permissions', apiKey.permissions);
    return next();
  };
}

export function requirePermission(permission: StripePermission): MiddlewareHandler<ApiEnvironment> {
  return (c, next) => {
    if (c.var.permissions.includes(permission)) return next();
    throw createApiError(403, {
      message: 'The provided key does not have the required permissions for this endpoint.',
    });
  };
}

/** Replays the first response to an idempotency key, even an error: https://docs.stripe.com/api/idempotent_requests */
export const replayIdempotentRequest: MiddlewareHandler<ApiEnvironment> = async (c, next) => {
  const key = c.req.header('Idempotency-Key');
  if (!key || c.req.method !== 'POST') return next();

  const responses = c.var.account.responsesByIdempotencyKey;
  const fingerprint = `${c.req.path}?${await c.req.text()}`;
  const previous = responses.get(key);
  if (!previous) {
    const stored: StoredResponse = { fingerprint };
    responses.set(key, stored);
    await next();
    stored.result = { status: c.res.status, body: await c.res.clone().text() };
    return c.res;
  }
  if (previous.fingerprint !== fingerprint) {
    throw createApiError(400, {
      type: 'idempotency_error',
      message: 'The key was first used with other parameters.',
    });
  }
  if (!previous.result) {
    throw createApiError(409, {
      code: 'idempotency_key_in_use',
      message: 'Another request is using this key.',
    });
  }
  return new Response(previous.result.body, { status: previous.result.status });
};
