import { LRUCache } from 'lru-cache';
import { Stripe } from 'stripe';

/** The app abandons a request after 8 seconds. Retries are left to the job queue. */
export const REQUEST_TIMEOUT_MS = 5000;
const MAX_CLIENT_COUNT = 100;

export type StripeRunner = <Result>(
  apiKey: string,
  operation: (stripe: Stripe) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs an operation with the client for `apiKey`. */
export function createStripeRunner(apiUrl: string | undefined): StripeRunner {
  const config = {
    timeout: REQUEST_TIMEOUT_MS,
    maxNetworkRetries: 0,
    telemetry: false,
    ...(apiUrl && toHostConfig(new URL(apiUrl))),
  };
  const clients = new LRUCache<string, Stripe>({
    max: MAX_CLIENT_COUNT,
    memoMethod: (apiKey) => new Stripe(apiKey, config),
  });
  return (apiKey, operation) => operation(clients.memo(apiKey)).catch(throwRedactedError);
}

function toHostConfig({ protocol, hostname, port }: URL): Stripe.StripeConfig {
  return protocol === 'http:'
    ? { protocol: 'http', host: hostname, port: port || 80 }
    : { protocol: 'https', host: hostname, port: port || 443 };
}

/** Stripe's authentication and permission errors quote part of the key. */
function throwRedactedError(error: unknown): never {
  if (!(error instanceof Stripe.errors.StripeError)) throw error;
  const { type, code, requestId } = error;
  const message = error.message.replaceAll(/[rs]k_(live|test)_[\w*]+/g, '[redacted]');
  throw new Error(`${type} ${JSON.stringify({ code, requestId })}: ${message}`);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Stripe.errors.StripeError && error.code === code;
}

/** Returns whether Stripe rejected the request without effect, and would reject a retry too. */
export function isPermanentError(error: unknown): error is Error {
  return (
    error instanceof Stripe.errors.StripeInvalidRequestError || error instanceof Stripe.errors.StripeCardError
  );
}

export function ignorePermanentError(error: unknown): undefined {
  if (!isPermanentError(error)) throw error;
}

export function ignoreMissingResource(error: unknown): undefined {
  if (!(error instanceof Stripe.errors.StripeInvalidRequestError && error.statusCode === 404)) throw error;
}
