import { type Access, download, type Endpoint, hasBody, pathParams } from '@grocer/core/endpoint';
import { z } from 'zod';
import { getMaxBodyBytes } from '../http/read-body';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '../http/read-idempotency';

type JsonSchema = z.core.JSONSchema.BaseSchema;

const IDEMPOTENCY_KEY_PARAMETER = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A retry with the same key gets the first response, and changes nothing.',
  schema: { type: 'string', maxLength: MAX_IDEMPOTENCY_KEY_LENGTH },
};

const DOWNLOAD_RESPONSE = {
  description: 'A file, whose type is in the Content-Type header.',
  content: { '*/*': { schema: { type: 'string', format: 'binary' } } },
};

export function createOperation(endpoint: Endpoint): object {
  const { summary, access, output, idempotent } = endpoint;
  return {
    summary,
    ...describeAccess(access),
    parameters: [
      ...pathParams(endpoint).map(createPathParameter),
      ...(hasBody(endpoint) ? [] : createQueryParameters(endpoint)),
      ...(idempotent ? [IDEMPOTENCY_KEY_PARAMETER] : []),
    ],
    requestBody: hasBody(endpoint) ? createRequestBody(endpoint) : undefined,
    responses: {
      200:
        output === download ? DOWNLOAD_RESPONSE : { description: 'Success.', content: toJsonContent(output) },
      '4XX': { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, { io, override: simplifySchema });
  return jsonSchema;
}

export function toJsonContent(output: z.ZodType): object {
  return { 'application/json': { schema: toJsonSchema(output, 'output') } };
}

function simplifySchema({ jsonSchema }: { jsonSchema: JsonSchema }): void {
  // Responses may gain fields, which a generated client must tolerate.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
  // These long patterns only restate the format.
  if (jsonSchema.format === 'uuid' || jsonSchema.format === 'date-time') delete jsonSchema.pattern;
}

function describeAccess(access: Access): { description: string; security: object[] } {
  if (access === 'public') return { description: 'Public.', security: [] };
  if (access === 'till') return { description: 'Requires a till key.', security: [{ tillKey: [] }] };
  const description = access === 'user' ? 'For any signed-in user.' : `Roles: ${access.join(', ')}.`;
  return { description, security: [{ sessionToken: [] }] };
}

function createPathParameter(name: string): object {
  return { name, in: 'path', required: true, schema: { type: 'string', format: 'uuid' } };
}

function createQueryParameters({ input }: Endpoint): object[] {
  const { properties = {}, required = [] } = toJsonSchema(input, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
}

function createRequestBody(endpoint: Endpoint): object {
  const schema = toJsonSchema(endpoint.input, 'input');
  return {
    description: `At most ${getMaxBodyBytes(endpoint)} bytes.`,
    required: Boolean(schema.required?.length),
    content: { [endpoint.multipart ? 'multipart/form-data' : 'application/json']: { schema } },
  };
}
