import type { ChargeStatus } from '@grocer/core/cards/charge';
import type { Dispute } from '@grocer/core/cards/dispute';
import type { Money } from '@grocer/core/money';
import { notFound } from '@grocer/core/refusal';
import type { ChargeRequest, GatewayRefund } from '@grocer/server/payment-gateway';
import { Pool } from 'pg';

export interface FakeRefund extends GatewayRefund {
  amount: Money;
  isExternal: boolean;
}

export interface FakeCharge extends Omit<ChargeRequest, 'apiKey' | 'payBy'> {
  /** `processing` is a submitted payment that the card's issuer has not yet approved. */
  status: ChargeStatus | 'processing';
  capturedAmount: Money;
  holdExpiresAt: string | null;
  refunds: FakeRefund[];
  dispute?: Dispute;
}

export interface ChargeStore {
  /** Does nothing if a charge with this `chargeId` exists. */
  insert: (charge: FakeCharge) => Promise<void>;
  get: (chargeId: string) => Promise<FakeCharge>;
  list: () => Promise<FakeCharge[]>;
  /** Atomically merges the result of `getChanges` into the charge. */
  update: (chargeId: string, getChanges: (charge: FakeCharge) => Partial<FakeCharge>) => Promise<FakeCharge>;
  close: () => Promise<void>;
}

// The statements share one transaction, so the lock serializes servers that start together.
const CREATE_TABLE = `
  select pg_advisory_xact_lock(hashtext('fake gateway schema'));
  create schema if not exists fake_gateway;
  create table if not exists fake_gateway.charges (id text primary key, charge jsonb not null)`;

/** Keeps charges in a schema of their own, outside the product's migrations, so that they survive a restart. */
export async function openChargeStore(connectionString: string): Promise<ChargeStore> {
  const pool = new Pool({ connectionString, max: 1 });
  pool.on('error', (error) =>
    console.warn(`The fake gateway lost its database connection: ${error.message}`),
  );
  await pool.query(CREATE_TABLE);

  const store: ChargeStore = {
    async insert(charge) {
      await pool.query('insert into fake_gateway.charges values ($1, $2) on conflict do nothing', [
        charge.chargeId,
        charge,
      ]);
    },
    async get(chargeId) {
      const { rows } = await pool.query<{ charge: FakeCharge }>(
        'select charge from fake_gateway.charges where id = $1',
        [chargeId],
      );
      if (!rows[0]) throw notFound('payment');
      return rows[0].charge;
    },
    async list() {
      const { rows } = await pool.query<{ charge: FakeCharge }>('select charge from fake_gateway.charges');
      return rows.map((row) => row.charge);
    },
    async update(chargeId, getChanges) {
      const current = await store.get(chargeId);
      const updated = { ...current, ...getChanges(current) };
      const { rowCount } = await pool.query(
        'update fake_gateway.charges set charge = $3 where id = $1 and charge = $2',
        [chargeId, current, updated],
      );
      return rowCount ? updated : store.update(chargeId, getChanges);
    },
    close: () => pool.end(),
  };
  return store;
}
