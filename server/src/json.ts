import { z } from 'zod';

/** The JSON text of a validated `Value`, for a cache. It is all ASCII, so sending it needs no encoding. */
export type Json<Value> = string & { readonly parsedValue: Value };

const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;

/** The stringifier validates a value against `schema`, and returns the JSON of its declared fields. */
export function createStringifier<Value>(schema: z.ZodType<Value>): (value: Value) => Json<Value> {
  const compiledSchema = z.compile(schema);
  return (value) =>
    JSON.stringify(compiledSchema.parse(value)).replaceAll(
      NON_ASCII_CHARACTERS,
      escapeCharacter,
    ) as Json<Value>;
}

export function parseJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json);
}

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}
