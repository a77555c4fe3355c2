import type { PoolClient } from 'pg';
import type { Db } from './connect';

type Steps<Results> = { [Index in keyof Results]: () => Promise<Results[Index]> };

/**
 * Starts independent steps together, so that their first statements share a round trip. PostgreSQL runs them,
 * and so takes their locks, in the order of `steps`. If several steps fail, the first one's error is thrown.
 */
export async function runPipelined<Results extends unknown[]>(
  tx: Db<PoolClient>,
  steps: [...Steps<Results>],
): Promise<Results> {
  const { stream } = tx.$client.connection;
  stream.cork();
  const results = steps.map(async (step) => step());
  stream.uncork();
  // A step that outlived a failed one could use the connection after its release.
  await Promise.allSettled(results);
  return Promise.all(results) as Promise<Results>;
}
