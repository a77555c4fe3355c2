import type { PoolClient } from 'pg';
import { buildOutboxInsert, type LiveEvent } from '../live/outbox';
import { type Database, type Db, queriesOn } from './connect';
import { buildAnswerInsert, findAnswer, getKeyLockStatement, type IdempotentRequest } from './idempotency';
import { runPipelined } from './pipeline';

export type Tx = Db<PoolClient> & { outbox: LiveEvent[] };

interface Scope {
  db: Database;
  idempotent?: IdempotentRequest | undefined;
}

/**
 * Runs an action's one transaction. Locks are taken in this order, and within a table by id:
 * idempotency key, import, store, membership, customer's checkouts, order, product, slot, card charge,
 * receipt counter, wallet, stock level, slot booking, discount code, run.
 *
 * A repeated idempotent request waits for the first one, fails, at the latest on its key, and then gets the
 * first result. So the result must be plain JSON, and the usual request pays for no look-up.
 */
export async function transact<Result>(scope: Scope, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  const { db, idempotent } = scope;
  try {
    return await runTransaction(scope, work);
  } catch (error) {
    const earlier = idempotent && (await findAnswer(db, idempotent));
    if (earlier) return earlier.answer as Result;
    throw error;
  }
}

// Drizzle's own `transaction` makes a new handle each time, which would lose the prepared statements.
const handles = new WeakMap<PoolClient, Db<PoolClient>>();

async function runTransaction<Result>(
  { db, idempotent }: Scope,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const handle = handles.get(client) ?? queriesOn(client);
  handles.set(client, handle);
  const tx: Tx = Object.assign(handle, { outbox: [] });
  try {
    await client.query(idempotent ? `begin; ${getKeyLockStatement(idempotent)}` : 'begin');
    const result = await work(tx);
    await commitTransaction(tx, idempotent, result);
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}

/** Takes one round trip, because all locks are held. If an insert fails, PostgreSQL rolls back at `commit`. */
async function commitTransaction(tx: Tx, idempotent: Scope['idempotent'], result: unknown): Promise<void> {
  const statements = [
    ...(idempotent ? [buildAnswerInsert(tx, idempotent, result)] : []),
    ...(tx.outbox.length > 0 ? [buildOutboxInsert(tx, tx.outbox)] : []),
    'commit',
  ];
  await runPipelined(
    tx,
    statements.map((statement) => () => tx.$client.query(statement)),
  );
}
