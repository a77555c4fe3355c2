import { once } from 'node:events';
import { request } from 'node:http';
import type { Endpoint } from '@grocer/core/endpoint';
import { type RequestOptions, toHttpRequest } from '@grocer/core/request';
import { site } from '../support/site';

/** Sends `body` as it is, or with a larger `contentLength`, only the start of a body. Resolves to the status. */
export async function sendRawBody(
  endpoint: Endpoint,
  args: object,
  options: RequestOptions & { body: string; contentLength?: number },
): Promise<number> {
  const { body, contentLength = Buffer.byteLength(body) } = options;
  const { path, method, headers } = toHttpRequest(endpoint, args, options);
  const contentType = endpoint.multipart ? 'multipart/form-data; boundary=x' : 'application/json';
  const outgoing = request(site.url + path, {
    method,
    headers: { ...headers, 'Content-Type': contentType, 'Content-Length': contentLength },
  });
  outgoing.write(body);
  const [response] = await once(outgoing, 'response');
  response.destroy();
  return response.statusCode;
}
