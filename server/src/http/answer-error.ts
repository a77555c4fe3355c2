import { randomUUID } from 'node:crypto';
import { Refusal, REFUSAL_STATUS } from '@grocer/core/refusal';
import type { Context } from 'hono';
import type { Logger } from 'pino';
import { isMissingReference } from '../db/violations';

export function answerError(thrown: unknown, c: Context, log: Logger): Response {
  const error = isMissingReference(thrown)
    ? new Refusal('not_found', "We couldn't find something that this refers to. It may have been deleted.")
    : thrown;
  if (error instanceof Refusal) {
    const { code, message, field } = error;
    return c.json({ error: { code, message, field } }, REFUSAL_STATUS[code]);
  }

  const requestId = randomUUID();
  log.error({ err: error, requestId, method: c.req.method, path: c.req.path }, 'A request failed');
  return c.json(
    { error: { code: 'internal', message: 'Something went wrong on our side.', requestId } },
    500,
  );
}
