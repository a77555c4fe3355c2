import { type Endpoint, hasBody, pathParams } from '@grocer/core/endpoint';
import { id } from '@grocer/core/fields';
import { notFound, Refusal } from '@grocer/core/refusal';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';

const DEFAULT_MAX_BODY_BYTES = 250_000;

export function inputReader(endpoint: Endpoint): (c: Context) => Promise<object> {
  const schema = z.compile(endpoint.input);
  const params = pathParams(endpoint).filter((name) => name !== 'storeId' || endpoint.access === 'public');
  const readFields = hasBody(endpoint) ? bodyReader(endpoint) : (c: Context): unknown => c.req.query();

  return async (c) => {
    const ids = Object.fromEntries(params.map((name) => [name, readPathId(c, name)]));
    const { data, error } = schema.safeParse(await readFields(c));
    const issue = error?.issues[0];
    if (issue) throw new Refusal('invalid_input', issue.message, issue.path.join('.') || undefined);
    return { ...data, ...ids };
  };
}

export function readPathId(c: Context, name: string): string {
  const { data } = id.safeParse(c.req.param(name));
  if (!data) throw notFound(name.replace(/Id$/, ''));
  return data;
}

function bodyReader({
  multipart,
  maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
}: Endpoint): (c: Context) => Promise<unknown> {
  const withinLimit = bodyLimit({
    maxSize: maxBodyBytes,
    onError() {
      throw new Refusal('too_large', `That is too large to send. The limit is ${maxBodyBytes / 1e6} MB.`);
    },
  });

  return async (c) => {
    await withinLimit(c, () => Promise.resolve());
    try {
      return multipart ? await c.req.parseBody() : JSON.parse((await c.req.text()) || '{}');
    } catch {
      throw new Refusal(
        'invalid_input',
        `The request's body is not valid ${multipart ? 'form data' : 'JSON'}.`,
      );
    }
  };
}
