import { MAX_IMAGE_BYTES } from '@grocer/core/images/api';
import { Refusal } from '@grocer/core/refusal';
import got, { HTTPError, TimeoutError } from 'got';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { ImageFetcher } from '../src/ports';

const TIMEOUT_MS = 20_000;
const MAX_REDIRECTS = 3;

/**
 * The agents check the resolved IP address of every connection, so neither a redirect nor a DNS record
 * can lead to a private one. `allowedAddresses` are exempt from that check.
 */
export function createHttpImageFetcher(allowedAddresses: string[] = []): ImageFetcher {
  const agentOptions = { allowIPAddressList: allowedAddresses };
  const client = got.extend({
    agent: {
      http: new RequestFilteringHttpAgent(agentOptions),
      https: new RequestFilteringHttpsAgent(agentOptions),
    },
    headers: { accept: 'image/jpeg, image/png, image/webp, image/gif', 'user-agent': 'Grocer' },
    timeout: { request: TIMEOUT_MS },
    maxRedirects: MAX_REDIRECTS,
    decompress: false,
    enableUnixSockets: false,
  });

  return {
    async fetch(url) {
      try {
        return await readWithinLimit(client.stream(url));
      } catch (error) {
        throw error instanceof Refusal ? error : new Refusal('unreadable_file', describeFailure(error));
      }
    },
  };
}

async function readWithinLimit(body: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_IMAGE_BYTES)
      throw new Refusal('too_large', `The picture is larger than ${MAX_IMAGE_BYTES / 1e6} MB.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** A private address and an unknown host get one message, so that it reveals nothing about internal DNS. */
function describeFailure(error: unknown): string {
  if (error instanceof HTTPError) return `The site answered with error ${error.response.statusCode}.`;
  if (error instanceof TimeoutError) return 'The site took too long to answer.';
  return "That address can't be reached on the public internet.";
}
