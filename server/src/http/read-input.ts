import { type Endpoint, hasBody, pathParams } from '@grocer/core/endpoint';
import { id } from '@grocer/core/fields';
import { notFound, Refusal } from '@grocer/core/refusal';
import type { Context } from 'hono';
import { z } from 'zod';
import { createBodyReader, isLargeJsonBody } from './read-body';

export function createInputReader(endpoint: Endpoint): (c: Context) => Promise<object> {
  const schema = z.compile(endpoint.input);
  const params = pathParams(endpoint).filter((name) => name !== 'storeId' || endpoint.access === 'public');
  const readFields = hasBody(endpoint) ? createBodyReader(endpoint) : (c: Context): unknown => c.req.query();

  return async (c) => {
    const ids = Object.fromEntries(params.map((name) => [name, readPathId(c, name)]));
    const fields = await readFields(c);
    // `safeParse` reports every issue, which for a megabyte of invalid values blocks the event loop for seconds.
    if (isLargeJsonBody(c, endpoint) && !z.validate(schema, fields)) {
      throw new Refusal(
        'invalid_input',
        'Something in this is not valid. Send a smaller part to find out what.',
      );
    }
    const { data, error } = schema.safeParse(fields);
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
