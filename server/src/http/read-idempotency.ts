import { hash } from 'node:crypto';
import { Refusal } from '@grocer/core/refusal';
import type { Context } from 'hono';
import type { IdempotentRequest } from '../db/idempotency';

export const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

export function readIdempotency(c: Context, callerId: string, input: object): IdempotentRequest | undefined {
  const key = c.req.header('Idempotency-Key');
  if (!key) return undefined;
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw new Refusal(
      'invalid_input',
      `An Idempotency-Key has at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters.`,
    );
  }
  return { callerId, key, fingerprint: hash('sha256', JSON.stringify([c.req.path, input])) };
}
