import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitRefusal } from './rate-limit-refusal';

/** High enough for many shoppers behind one carrier's address, each loading pictures. */
export const PUBLIC_REQUESTS_PER_MINUTE = 6000;

// A loopback client is the operator's own tool. The proxy's clients have their forwarded addresses.
const LOOPBACK_ADDRESSES = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);

// Counted per process, because a shared counter would add a database write to every public read.
const limiter = new RateLimiterMemory({ points: PUBLIC_REQUESTS_PER_MINUTE, duration: 60 });

export async function limitPublicRequests(clientAddress: string): Promise<void> {
  if (LOOPBACK_ADDRESSES.has(clientAddress)) return;
  await limiter.consume(clientAddress).catch(({ msBeforeNext }: RateLimiterRes) => {
    throw new RateLimitRefusal('Too many requests. Try again in a minute.', msBeforeNext);
  });
}
