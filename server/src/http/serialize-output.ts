import type { Page } from '@grocer/core/page';
import { z } from 'zod';

type Serializer = (output: unknown) => string;

/** The serializer validates a value against `schema`, and returns the JSON of its declared fields. */
export function createSerializer(schema: z.ZodType): Serializer {
  const itemSchema = getPageItemSchema(schema);
  if (itemSchema) return createPageSerializer(createSerializer(itemSchema));
  const compiledSchema = z.compile(schema);
  return (output) => JSON.stringify(compiledSchema.parse(output));
}

/** A frozen item comes from a cache and cannot change, so it is serialized only once. */
function createPageSerializer(serializeItem: Serializer): Serializer {
  const jsonByItem = new WeakMap<object, string>();

  function getItemJson(item: object): string {
    if (!Object.isFrozen(item)) return serializeItem(item);
    const json = jsonByItem.get(item) ?? serializeItem(item);
    jsonByItem.set(item, json);
    return json;
  }

  return (output) => {
    const { items, nextCursor } = output as Page<object>;
    return `{"items":[${items.map(getItemJson).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  };
}

function getPageItemSchema(schema: z.ZodType): z.ZodObject | undefined {
  if (!(schema instanceof z.ZodObject) || Object.keys(schema.shape).join() !== 'items,nextCursor')
    return undefined;
  const { element } = schema.shape.items as z.ZodArray;
  return element instanceof z.ZodObject ? element : undefined;
}
