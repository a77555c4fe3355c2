import { API_BASE, type Download, download } from '@grocer/core/endpoint';
import type { Context, Handler } from 'hono';
import { runExpensiveTask, runRequest } from '../access/concurrency-limit';
import type { Services } from '../context';
import type { RequestObservation } from '../ports';
import { createErrorResponse } from './error-response';
import { type Credentials, identifyCaller, readCredentials } from './identify-caller';
import { readIdempotency } from './read-idempotency';
import { createInputReader } from './read-input';
import { createFileResponse, createJsonResponse } from './responses';
import type { Route } from './route';
import { createSerializer } from './serialize-output';

const SLOW_REQUEST_MS = 1000;

/** The handler authenticates, validates the input, runs the action, and responds with declared fields only. */
export function createHandler({ endpoint, action }: Route, services: Services): Handler {
  const route = `${endpoint.method} ${API_BASE}${endpoint.path}`;
  const readInput = createInputReader(endpoint);
  const serializeOutput = createSerializer(endpoint.output);
  const runForCaller = endpoint.expensive ? runExpensiveTask : runRequest;

  async function handleRequest(c: Context, credentials: Credentials): Promise<Response> {
    const context = await identifyCaller(c, endpoint.access, services, credentials);
    const input = await readInput(c);
    if (endpoint.idempotent && 'userId' in context) {
      context.idempotent = readIdempotency(c, context.userId, input);
    } else if (endpoint.idempotent && 'tillKey' in context) {
      context.idempotent = readIdempotency(c, context.tillKey.id, input);
    }
    const result = await action(context, input);
    if (endpoint.output === download) return createFileResponse(result as Download);
    return createJsonResponse(c, serializeOutput(result));
  }

  return async (c) => {
    const startTime = performance.now();
    const credentials = readCredentials(c, services);
    // A till key is not a caller key, because only a query can tell a real one from a forged one.
    const callerKey = credentials.claims?.userId ?? credentials.clientAddress;
    const response = await runForCaller(callerKey, () => handleRequest(c, credentials)).catch(
      (error: unknown) => createErrorResponse(c, error, services.log),
    );
    recordRequest(services, { route, status: response.status, durationMs: performance.now() - startTime });
    return response;
  };
}

function recordRequest({ log, metrics }: Services, request: RequestObservation): void {
  metrics?.observeRequest(request);
  if (request.durationMs >= SLOW_REQUEST_MS) log.info(request, 'Slow request');
  else log.debug(request, 'Request');
}
