import { randomUUID } from 'node:crypto';
import { Refusal } from '@grocer/core/refusal';
import { expect, test } from 'vitest';
import { transact } from '../src/db/transact';
import { query, site } from './support/site';

const { db } = site.server.services;

test('a retry that would be refused gets the result of the request that is still running', async () => {
  const scope = { db, idempotent: { callerId: randomUUID(), key: 'key', fingerprint: 'fingerprint' } };
  let retry;
  await transact(scope, async () => {
    retry = transact(scope, () => Promise.reject(new Refusal('slot_unavailable', 'Too late.')));
    await expect
      .poll(() =>
        query("select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'"),
      )
      .toHaveLength(1);
    return 'first result';
  });
  await expect(retry).resolves.toBe('first result');
});
