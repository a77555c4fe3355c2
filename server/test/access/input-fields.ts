import type { Endpoint } from '@grocer/core/endpoint';
import { toJsonSchema } from '../../src/openapi/create-operation';

export interface InputField {
  path: string;
  /** The field's JSON Schemas, one for each member of a union. */
  variants: any[];
  /** Returns the whole input, with this field set to `value`. */
  withValue: (value: unknown) => object;
}

const EXAMPLE_BY_FORMAT = {
  uuid: '00000000-0000-4000-8000-000000000000',
  date: '2027-01-01',
  'date-time': '2027-01-01T00:00:00.000Z',
};

/** Lists every declared field at any depth, including the optional ones that `validArgs` omits. */
export function listInputFields(endpoint: Endpoint, validArgs: object): InputField[] {
  return listChildFields(toJsonSchema(endpoint.input, 'input'), validArgs, 'input', (input) => input);
}

function listFields(schema, value, path: string, withValue): InputField[] {
  const variants = listVariants(schema);
  const children = variants.flatMap((variant) =>
    listChildFields(
      variant,
      isValueOfVariant(value, variant) ? value : createExample(variant),
      path,
      withValue,
    ),
  );
  return [{ path, variants, withValue }, ...children];
}

function listChildFields(schema, value, path: string, withValue): InputField[] {
  if (schema.type === 'array') {
    const itemSchema = schema.prefixItems?.[0] ?? schema.items;
    return listFields(itemSchema, value[0], `${path}.0`, (item) => withValue([item, ...value.slice(1)]));
  }
  return Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listFields(property, value[name], `${path}.${name}`, (child) => withValue({ ...value, [name]: child })),
  );
}

function listVariants(schema): any[] {
  const members = schema.anyOf ?? schema.oneOf;
  return members ? members.flatMap(listVariants) : [schema.type].flat().map((type) => ({ ...schema, type }));
}

function isValueOfVariant(value, variant): boolean {
  if (typeof value !== 'object' || value === null) return false;
  const discriminators = Object.entries<any>(variant.properties ?? {}).filter(
    ([, schema]) => 'const' in schema,
  );
  return discriminators.every(([name, schema]) => value[name] === schema.const);
}

/** A plausible value for an omitted field, so that only the child under test is invalid. */
function createExample(unionSchema): unknown {
  const [schema] = listVariants(unionSchema);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, createExample(schema.properties?.[name] ?? {})]),
      );
    case 'array':
      return (schema.prefixItems ?? [schema.items]).map(createExample);
    case 'string':
      return EXAMPLE_BY_FORMAT[schema.format] ?? 'Text';
    case 'boolean':
      return true;
    default:
      return 1;
  }
}
