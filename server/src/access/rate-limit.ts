import { hash } from 'node:crypto';
import { MINUTE } from '@grocer/core/clock';
import { getTableName, lt, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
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
  try {
    await createLimiter(services, limit).consume(hash('sha256', who));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const minutes = Math.ceil(outcome.msBeforeNext / MINUTE);
    throw new RateLimitRefusal(`Too many tries. Try again in ${minutes} min.`, outcome.msBeforeNext);
  }
}

/** Undoes one `spendTry`, for a limit that counts only failures. */
export async function refundTry(services: Services, limit: RateLimit, who: string): Promise<void> {
  await createLimiter(services, limit).reward(hash('sha256', who));
}

export async function forgetOldTries({ db }: Services): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.expire, sql`extract(epoch from now()) * 1000`));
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
