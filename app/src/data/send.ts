import { download, type Endpoint } from '@grocer/core/endpoint';
import { readRefusal } from '@grocer/core/refusal';
import { type RequestOptions, toHttpRequest } from '@grocer/core/request';
import type { NamedBlob } from '../ports/save-file';

const TIMEOUT_MS = 8000;
const FILE_TRANSFER_TIMEOUT_MS = 180_000;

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

/**
 * Resolves to the parsed JSON body, or to a `NamedBlob` for a `download` endpoint.
 * Rejects with a `Refusal` or `NoAnswer`.
 */
export async function sendRequest(
  serverUrl: string,
  endpoint: Endpoint,
  args: object,
  options: RequestOptions,
): Promise<unknown> {
  const { path, ...request } = toHttpRequest(endpoint, args, options);
  const isDownload = endpoint.output === download;
  const timeoutMs =
    endpoint.multipart || endpoint.longRunning || isDownload ? FILE_TRANSFER_TIMEOUT_MS : TIMEOUT_MS;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);

  const { ok, body } = await fetch(serverUrl + path, { ...request, signal: controller.signal })
    .then(async (response) => ({
      ok: response.ok,
      body: await (response.ok && isDownload ? readFile(response) : response.json()),
    }))
    .catch(() => Promise.reject(new NoAnswer(controller.signal.aborted ? 'timeout' : 'unreachable')))
    .finally(() => clearTimeout(timer));
  if (!ok) throw readRefusal(body) ?? new NoAnswer('fault');
  return body;
}

async function readFile(response: Response): Promise<NamedBlob> {
  const encodedName = response.headers.get('Content-Disposition')?.split("filename*=UTF-8''")[1];
  return { fileName: decodeURIComponent(encodedName ?? 'download'), blob: await response.blob() };
}
