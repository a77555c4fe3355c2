import { randomUUID } from 'node:crypto';
import { Refusal, REFUSAL_STATUS } from '@grocer/core/refusal';
import type { Context } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { RateLimitRefusal } from '../access/rate-limit-refusal';
import { isMissingReference } from '../db/violations';
import { createJsonResponse } from './responses';

export function createErrorResponse(c: Context, thrown: unknown, log: Logger): Response {
  const error = isMissingReference(thrown)
    ? new Refusal('not_found', "We couldn't find something that this refers to. It may have been deleted.")
    : thrown;
  if (error instanceof Refusal) {
    const { code, message, field } = error;
    const json = JSON.stringify({ error: { code, message, field } });
    const response = createJsonResponse(c, json, REFUSAL_STATUS[code]);
    if (error instanceof RateLimitRefusal) response.headers.set('Retry-After', `${error.retryAfterSeconds}`);
    return response;
  }

  const requestId = randomUUID();
  log.error({ err: error, requestId, route: `${c.req.method} ${routePath(c)}` }, 'A request failed');
  const body = { error: { code: 'internal', message: 'Something went wrong on our side.', requestId } };
  return createJsonResponse(c, JSON.stringify(body), 500);
}
