import type { Endpoint } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';

const DEFAULT_MAX_BODY_BYTES = 250_000;

export function getMaxBodyBytes(endpoint: Endpoint): number {
  return endpoint.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
}

/** A chunked body, whose length is not declared, counts as the largest that `endpoint` accepts. */
export function isLargeJsonBody(c: Context, { multipart, maxBodyBytes }: Endpoint): boolean {
  if (multipart || !maxBodyBytes) return false;
  return Number(c.req.header('Content-Length') ?? maxBodyBytes) > DEFAULT_MAX_BODY_BYTES;
}

export function createBodyReader(endpoint: Endpoint): (c: Context) => Promise<unknown> {
  const maxBytes = getMaxBodyBytes(endpoint);
  const refuseBody = (): never => {
    throw new Refusal('too_large', `That is too large to send. The limit is ${maxBytes / 1e6} MB.`);
  };
  const limitChunkedBody = bodyLimit({ maxSize: maxBytes, onError: refuseBody });

  return async (c) => {
    if (Number(c.req.header('Content-Length')) > maxBytes) refuseBody();
    try {
      // `bodyLimit` makes @hono/node-server build a full Request, so only a body of unknown length uses it.
      if (c.req.header('Transfer-Encoding')) await limitChunkedBody(c, () => Promise.resolve());
      return endpoint.multipart ? await c.req.parseBody() : JSON.parse((await c.req.text()) || '{}');
    } catch (error) {
      if (error instanceof Refusal) throw error;
      const format = endpoint.multipart ? 'form data' : 'JSON';
      throw new Refusal('invalid_input', `The request's body is not valid ${format}.`);
    }
  };
}
