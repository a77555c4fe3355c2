import { api } from '@grocer/core/api';
import { API_BASE, type Endpoint } from '@grocer/core/endpoint';
import { refusalBody } from '@grocer/core/refusal';
import { createOperation, toJsonContent } from './create-operation';

/** Builds the OpenAPI 3.1 document from the endpoint declarations. */
export function createOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [feature, endpoints] of Object.entries(api)) {
    for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
      const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
      const operation = { operationId: `${feature}.${name}`, tags: [feature], ...createOperation(endpoint) };
      paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation };
    }
  }

  return {
    openapi: '3.1.0',
    info: {
      title: 'Grocer API',
      version: '1',
      description: "Money is an integer in the currency's minor units. A quantity is in the product's unit.",
    },
    servers: [{ url: API_BASE }],
    paths,
    components: {
      securitySchemes: {
        sessionToken: { type: 'http', scheme: 'bearer', description: 'The `token` of a sign-in response.' },
        tillKey: {
          type: 'http',
          scheme: 'bearer',
          description: "The `secret` of one of the store's till keys.",
        },
      },
      responses: {
        Refusal: { description: 'The request was refused.', content: toJsonContent(refusalBody) },
      },
    },
  };
}
