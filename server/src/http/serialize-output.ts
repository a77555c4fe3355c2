import type { Page } from '@grocer/core/page';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Json } from '../json';

/** An action may return a page whose items are already JSON. */
export type SerializedPage<Output> =
  Output extends Page<infer Item extends object> ? Page<Json<Item>> : never;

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

/** Writes the parts one by one, because joining them first would copy a large string twice more. */
function encodePage({ items, nextCursor }: Page<Json<object>>): Buffer<ArrayBuffer> {
  const parts = ['{"items":['];
  for (const [index, item] of items.entries()) parts.push(index === 0 ? '' : ',', item);
  parts.push(`],"nextCursor":${JSON.stringify(nextCursor)}}`);

  const buffer = Buffer.allocUnsafe(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) offset += buffer.write(part, offset, 'latin1');
  return buffer;
}
