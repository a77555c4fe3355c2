import { type Endpoint, hasBody, pathParams } from '@grocer/core/endpoint';
import { id } from '@grocer/core/fields';
import { notFound, Refusal } from '@grocer/core/refusal';
import type { Context } from 'hono';
import { z } from 'zod';
import { createBodyReader } from './read-body';

export function createInputReader(endpoint: Endpoint): (c: Context) => Promise<object> {
  const schema = z.compile(endpoint.input);
  const params = pathParams(endpoint).filter((name) => name !== 'storeId' || endpoint.access === 'public');
  const readFields = hasBody(endpoint) ? createBodyReader(endpoint) : (c: Context): unknown => c.req.query();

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
