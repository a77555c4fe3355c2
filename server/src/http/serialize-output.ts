import type { Page } from '@grocer/core/page';
import { z } from 'zod';

type Serializer = (output: unknown) => string | Buffer<ArrayBuffer>;

const ITEM_SEPARATOR = Buffer.from(',');

/** The serializer validates a value against `schema`, and returns the JSON of its declared fields. */
export function createSerializer(schema: z.ZodType): Serializer {
  const stringify = createStringifier(schema);
  const itemSchema = getPageItemSchema(schema);
  if (!itemSchema) return stringify;

  const encodeCachedPage = createCachedPageEncoder(createStringifier(itemSchema));
  return (output) => {
    const page = output as Page<object>;
    return page.items.every(Object.isFrozen) ? encodeCachedPage(page) : stringify(page);
  };
}

function createStringifier(schema: z.ZodType): (value: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (value) => JSON.stringify(compiledSchema.parse(value));
}

/** A frozen item comes from a cache and cannot change, so it is validated and encoded only once. */
function createCachedPageEncoder(
  stringifyItem: (item: object) => string,
): (page: Page<object>) => Buffer<ArrayBuffer> {
  const bytesByItem = new WeakMap<object, Buffer>();

  function encodeItem(item: object): Buffer {
    const bytes = bytesByItem.get(item) ?? Buffer.from(stringifyItem(item));
    bytesByItem.set(item, bytes);
    return bytes;
  }

  return ({ items, nextCursor }) =>
    Buffer.concat([
      Buffer.from('{"items":['),
      ...items.flatMap((item) => [ITEM_SEPARATOR, encodeItem(item)]).slice(1),
      Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`),
    ]);
}

function getPageItemSchema(schema: z.ZodType): z.ZodObject | undefined {
  if (!(schema instanceof z.ZodObject) || Object.keys(schema.shape).join() !== 'items,nextCursor')
    return undefined;
  const { element } = schema.shape.items as z.ZodArray;
  return element instanceof z.ZodObject ? element : undefined;
}
