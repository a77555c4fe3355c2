import { API_BASE, type Endpoint, hasBody, pathParams } from './endpoint';

export interface RequestOptions {
  token?: string;
  storeId?: string;
  idempotencyKey?: string;
}

export interface HttpRequest {
  path: string;
  method: string;
  headers: Record<string, string>;
  body?: string | FormData;
}

/** Spells out a call to an endpoint as HTTP, for whichever client sends it. */
export function toHttpRequest(endpoint: Endpoint, args: object, options: RequestOptions): HttpRequest {
  const values: Record<string, unknown> = { storeId: options.storeId, ...args };
  const inPath = ['storeId', ...pathParams(endpoint)];
  const fields = Object.entries(args).filter(
    ([name, value]) => value !== undefined && !inPath.includes(name),
  );
  const path = API_BASE + endpoint.path.replace(/:(\w+)/g, (_, name: string) => encode(values[name]));
  const headers = {
    ...(options.token && { Authorization: `Bearer ${options.token}` }),
    ...(options.idempotencyKey && { 'Idempotency-Key': options.idempotencyKey }),
  };
  const request = { path, method: endpoint.method, headers };

  if (!hasBody(endpoint)) {
    const query = fields.map(([name, value]) => `${name}=${encode(value)}`).join('&');
    return query ? { ...request, path: `${path}?${query}` } : request;
  }
  if (endpoint.multipart) {
    const body = new FormData();
    for (const [name, value] of fields) body.append(name, value);
    return { ...request, body };
  }
  return {
    ...request,
    headers: { ...headers, 'Content-Type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(fields)),
  };
}

function encode(value: unknown): string {
  return encodeURIComponent(String(value));
}
