import { type Download, download } from '@grocer/core/endpoint';
import type { Context, Handler } from 'hono';
import { z } from 'zod';
import type { Services } from '../context';
import { identifyCaller } from './identify-caller';
import { readIdempotency } from './read-idempotency';
import { inputReader } from './read-input';
import type { Route } from './route';

/** The way of every request: who is calling, what they sent, the action, and only declared fields back. */
export function handlerFor({ endpoint, action }: Route, services: Services): Handler {
  const readInput = inputReader(endpoint);
  const output = z.compile(endpoint.output);

  return async (c) => {
    const context = await identifyCaller(c, endpoint.access, services);
    const input = await readInput(c);
    if (endpoint.idempotent && 'userId' in context) {
      context.idempotent = readIdempotency(c, context.userId, input);
    } else if (endpoint.idempotent && 'tillKey' in context) {
      context.idempotent = readIdempotency(c, context.tillKey.id, input);
    }
    const result = await action(context, input);
    if (endpoint.output === download) return sendFile(c, result as Download);
    return c.json(output.parse(result), 200, { 'Cache-Control': 'no-store' });
  };
}

function sendFile(c: Context, { body, contentType, fileName, immutable }: Download): Response {
  return c.body(body, 200, {
    'Content-Type': contentType,
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': immutable ? 'public, max-age=31536000, immutable' : 'no-store',
    ...(fileName && {
      'Content-Disposition': `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    }),
  });
}
