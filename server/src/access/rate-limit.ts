import { hash } from 'node:crypto';
import { MINUTE } from '@grocer/core/clock';
import { getTableName, lt, sql } from 'drizzle-orm';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Services } from '../context';
import { rateLimits } from '../db/tables/system';
import { RateLimitRefusal } from './rate-limit-refusal';

export interface RateLimit {
  name: string;
  tries: number;
  perMinutes: number;
}

/** Counts one try by `who`, across all servers, and refuses it if that is too many. */
export async function spendTry(services: Services, limit: RateLimit, who: string): Promise<void> {
  const { consumedPoints, msBeforeNext } = await countTry(services, limit, who);
  if (consumedPoints > limit.tries) throw createRefusal(msBeforeNext);
}

/** Refuses `who` if they have no try left, and counts nothing. */
export async function checkTriesLeft(services: Services, limit: RateLimit, who: string): Promise<void> {
  const usage = await createLimiter(services, limit).get(hash('sha256', who));
  if (usage?.remainingPoints === 0) throw createRefusal(usage.msBeforeNext);
}

/** Counts one try by `who`, and never refuses it. */
export function countTry(services: Services, limit: RateLimit, who: string): Promise<RateLimiterRes> {
  return createLimiter(services, limit).penalty(hash('sha256', who));
}

/** Undoes one try, for a limit that counts only failures. */
export async function refundTry(services: Services, limit: RateLimit, who: string): Promise<void> {
  await createLimiter(services, limit).reward(hash('sha256', who));
}

export async function forgetOldTries({ db }: Services): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, sql`extract(epoch from now()) * 1000`));
}

function createRefusal(retryAfterMs: number): RateLimitRefusal {
  const minutes = Math.ceil(retryAfterMs / MINUTE);
  return new RateLimitRefusal(`Too many tries. Try again in ${minutes} min.`, retryAfterMs);
}

function createLimiter({ db }: Services, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.tries,
    duration: limit.perMinutes * 60,
  });
}
