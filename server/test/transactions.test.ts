import { randomUUID } from 'node:crypto';
import { Refusal } from '@grocer/core/refusal';
import { describe, expect, test } from 'vitest';
import { runPipelined } from '../src/db/pipeline';
import { transact } from '../src/db/transact';
import { announceChange } from '../src/live/publish';
import { waitForBlockedConnections } from './support/locks';
import { query, site } from './support/site';

const { db } = site.server.services;
await query('create table test_rows (id uuid primary key)');

const createIdempotentScope = () => ({
  db,
  idempotent: { callerId: randomUUID(), key: 'key', fingerprint: 'fingerprint' },
});
const insertRow = (tx, id) => tx.$client.query('insert into test_rows values ($1)', [id]);
const selectRows = (id) => query('select xmin from test_rows where id = $1', id);

describe('transact', () => {
  test('a retry that would be refused gets the result of the request that is still running', async () => {
    const scope = createIdempotentScope();
    let retry;
    await transact(scope, async () => {
      retry = transact(scope, () => Promise.reject(new Refusal('slot_unavailable', 'Too late.')));
      await waitForBlockedConnections(1);
      return 'first result';
    });
    await expect(retry).resolves.toBe('first result');
  });

  test("a retry's writes are rolled back", async () => {
    const scope = createIdempotentScope();
    const id = randomUUID();
    await transact(scope, async () => 'first result');
    await transact(scope, (tx) => insertRow(tx, id).then(() => 'second result'));
    expect(await selectRows(id)).toEqual([]);
  });

  test('a result that cannot be serialized rolls the writes back', async () => {
    const id = randomUUID();
    const transaction = transact(createIdempotentScope(), (tx) => insertRow(tx, id).then(() => 1n));
    await expect(transaction).rejects.toThrow('BigInt');
    expect(await selectRows(id)).toEqual([]);
  });

  test('events are written by the transaction that published them', async () => {
    const id = randomUUID();
    await transact({ db }, async (tx) => {
      await insertRow(tx, id);
      announceChange(tx, id, 'store');
    });
    const events = await query('select xmin from live_events where strpos(events::text, $1) > 0', id);
    expect(events).toEqual(await selectRows(id));
  });
});

describe('runPipelined', () => {
  test('runs the statements in the order of the steps', async () => {
    const id = randomUUID();
    const [, { rows }] = await transact({ db }, (tx) =>
      runPipelined(tx, [
        () => insertRow(tx, id),
        () => tx.$client.query('select id from test_rows where id = $1', [id]),
      ]),
    );
    expect(rows).toEqual([{ id }]);
  });

  test("throws the first step's error, although a later step fails sooner", async () => {
    const transaction = transact({ db }, (tx) =>
      runPipelined(tx, [
        () => tx.$client.query('select 1 / 0'),
        () => Promise.reject(new Error('Later step')),
      ]),
    );
    await expect(transaction).rejects.toThrow('division by zero');
  });

  test('rolls back what a step writes after another step has failed', async () => {
    const id = randomUUID();
    let lateInsert = Promise.resolve();
    const transaction = transact({ db }, (tx) =>
      runPipelined(tx, [
        () => Promise.reject(new Error('First step')),
        () => (lateInsert = tx.$client.query('select').then(() => insertRow(tx, id))),
      ]),
    );
    await expect(transaction).rejects.toThrow('First step');
    await lateInsert;
    expect(await selectRows(id)).toEqual([]);
  });
});
