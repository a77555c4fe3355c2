import type { Page } from '@grocer/core/page';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Json } from '../json';

/** An action may return a page whose items are already JSON. */
export type SerializedPage<Output> =
  Output extends Page<infer Item extends object> ? Page<Json<Item>> : never;

const COMMA_BYTE = ','.charCodeAt(0);

/** The serializer validates a value against `schema`, and returns the JSON of its declared fields. */
export function createSerializer(schema: z.ZodType): (output: unknown) => string | Buffer<ArrayBuffer> {
  const compiledSchema = z.compile(schema);
  return (output) =>
    isSerializedPage(output) ? encodePage(output) : JSON.stringify(compiledSchema.parse(output));
}

function isSerializedPage(output: unknown): output is Page<Json<object>> {
  const { items, nextCursor } = output as Partial<Page<unknown>>;
  return nextCursor !== undefined && typeof items?.[0] === 'string';
}

/** Writes the items one by one, because joining them first would copy a large string twice more. */
function encodePage({ items, nextCursor }: Page<Json<object>>): Buffer<ArrayBuffer> {
  const prefix = '{"items":[';
  const suffix = `],"nextCursor":${JSON.stringify(nextCursor)}}`;
  const commaCount = items.length - 1;
  const buffer = Buffer.allocUnsafe(
    prefix.length + sumBy(items, (item) => item.length) + commaCount + suffix.length,
  );

  let offset = buffer.write(prefix);
  for (const [index, item] of items.entries()) {
    if (index > 0) buffer[offset++] = COMMA_BYTE;
    offset += buffer.write(item, offset, 'latin1');
  }
  buffer.write(suffix, offset);
  return buffer;
}
