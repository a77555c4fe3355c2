import type { Endpoint } from '@grocer/core/endpoint';
import { readRefusal } from '@grocer/core/refusal';
import { type RequestOptions, toHttpRequest } from '@grocer/core/request';

const TIMEOUT_MS = 8000;
const UPLOAD_TIMEOUT_MS = 180_000;

const FAILURES = {
  timeout: 'This is taking too long.',
  unreachable: "We can't reach the shop right now.",
  fault: 'Something went wrong on our side.',
};

/** The request got no proper answer, so it may or may not have been carried out. */
export class NoAnswer extends Error {
  override readonly name = 'NoAnswer';
  readonly kind: keyof typeof FAILURES;

  constructor(kind: keyof typeof FAILURES) {
    super(FAILURES[kind]);
    this.kind = kind;
  }
}

/** Gives the answer's body, or throws a `Refusal` or `NoAnswer`. */
export async function send(
  serverUrl: string,
  endpoint: Endpoint,
  args: object,
  options: RequestOptions,
): Promise<unknown> {
  const { path, ...request } = toHttpRequest(endpoint, args, options);
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), endpoint.multipart ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);

  const { ok, body } = await fetch(serverUrl + path, { ...request, signal: waiting.signal })
    .then(async (response) => ({ ok: response.ok, body: await response.json() }))
    .catch(() => Promise.reject(new NoAnswer(waiting.signal.aborted ? 'timeout' : 'unreachable')))
    .finally(() => clearTimeout(timer));
  if (!ok) throw readRefusal(body) ?? new NoAnswer('fault');
  return body;
}
