import { type Endpoint, hasBody, pathParams } from '@grocer/core/endpoint';
import { type InputField, listInputFields } from './input-fields';

export interface GeneratedInput {
  label: string;
  args: object;
}

const NESTING_DEPTH = 1000;
const DEEP_ARRAY = JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH));
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

// A cursor is encoded JSON, so a client can forge its sort key.
const FORGED_CURSORS = ['\0', 1e18, -1, '0000-01-01', '0000-01-01T00:00:00.000Z']
  .flatMap((key) => [key, [key, UNKNOWN_ID], [key, 1], { slotStartsAt: key, number: 1 }])
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const EXTREMES_BY_FORMAT = {
  date: ['0000-01-01', '2000-01-01', '2999-12-31', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z'],
  binary: [new File([], 'empty'), new File(['\0'.repeat(100)], 'nul\0name.csv')],
  uuid: [UNKNOWN_ID],
};

/** Inputs that the endpoint must refuse. Each differs from `validArgs` in one field. */
export function generateInvalidInputs(endpoint: Endpoint, validArgs: object): GeneratedInput[] {
  const isJson = hasBody(endpoint) && !endpoint.multipart;
  return [
    ...pathParams(endpoint).map((name) => ({
      label: `path ${name}`,
      args: { ...validArgs, [name]: '-1\0' },
    })),
    ...listInputFields(endpoint, validArgs).flatMap((field) =>
      toInputs(field, getInvalidValues(field, isJson)),
    ),
  ];
}

/** Inputs at the limits of the declaration, which the endpoint may accept or refuse. */
export function generateBoundaryInputs(endpoint: Endpoint, validArgs: object): GeneratedInput[] {
  return listInputFields(endpoint, validArgs).flatMap((field) =>
    toInputs(
      field,
      field.path === 'input.cursor' ? FORGED_CURSORS : field.variants.flatMap(getBoundaryValues),
    ),
  );
}

function getInvalidValues({ variants }: InputField, isJson: boolean): unknown[] {
  const findVariant = (...types: string[]) => variants.find(({ type }) => types.includes(type));
  const stringVariant = findVariant('string');
  const values: unknown[] = ['a\0b'];
  if (findVariant('number', 'integer')) values.push(1e18, -1e18);
  if (stringVariant) values.push('9'.repeat((stringVariant.maxLength ?? 5000) + 1));
  // A query or a form holds only strings.
  if (!isJson) return values;

  values.push(DEEP_ARRAY, findVariant('boolean') ? 1 : true);
  if (stringVariant) values.push('a\ud800b');
  if (findVariant('array')) values.push(Array(20_000).fill(null));
  return values;
}

function getBoundaryValues(schema): unknown[] {
  if (schema.type === 'null') return [null];
  if (schema.type === 'array') return [[]];
  if (schema.type === 'number' || schema.type === 'integer') {
    const minimum = schema.minimum ?? -Number.MAX_SAFE_INTEGER;
    return [...new Set([schema.maximum ?? Number.MAX_SAFE_INTEGER, minimum, -1, 0, 0.001])];
  }
  if (schema.type !== 'string' || schema.enum) return [];
  return (
    EXTREMES_BY_FORMAT[schema.format] ?? ['', `'"\\%_<{$1`, '€'.repeat(Math.min(schema.maxLength ?? 1, 1000))]
  );
}

function toInputs({ path, withValue }: InputField, values: unknown[]): GeneratedInput[] {
  return values.map((value) => ({
    label: `${path} = ${JSON.stringify(value).slice(0, 60)}`,
    args: withValue(value),
  }));
}

const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;

/** One copy of `ownArgs` for each id in it, with that id replaced by the corresponding one in `foreignArgs`. */
export function generateForeignIdInputs(ownArgs, foreignArgs): any[] {
  if (typeof ownArgs === 'string') return ID_PATTERN.test(ownArgs) ? [foreignArgs] : [];
  if (typeof ownArgs !== 'object' || ownArgs === null) return [];
  return Object.keys(ownArgs).flatMap((key) =>
    generateForeignIdInputs(ownArgs[key], foreignArgs[key]).map((value) =>
      Array.isArray(ownArgs) ? ownArgs.with(Number(key), value) : { ...ownArgs, [key]: value },
    ),
  );
}
