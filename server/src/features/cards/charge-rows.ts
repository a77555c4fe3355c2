import type { Charge } from '@grocer/core/cards/charge';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { type CardRefundRow, cardCharges, cardRefunds, type ChargeRow } from '../../db/tables/cards';
import type { Tx } from '../../db/transact';

export function matchCharge({ storeId, id }: Pick<ChargeRow, 'storeId' | 'id'>): SQL | undefined {
  return and(eq(cardCharges.storeId, storeId), eq(cardCharges.id, id));
}

export async function lockCharge(tx: Tx, charge: Pick<ChargeRow, 'storeId' | 'id'>): Promise<ChargeRow> {
  return one(await tx.select().from(cardCharges).where(matchCharge(charge)).for('no key update'));
}

export function matchRefunds(charge: ChargeRow): SQL | undefined {
  return and(eq(cardRefunds.storeId, charge.storeId), eq(cardRefunds.chargeId, charge.id));
}

export function listRefunds(db: Db, charge: ChargeRow): Promise<CardRefundRow[]> {
  return db.select().from(cardRefunds).where(matchRefunds(charge)).orderBy(cardRefunds.id);
}

export function presentCharge(charge: ChargeRow): Charge {
  const status = charge.cancelRequested ? 'cancelled' : charge.status;
  const paymentUrl = status === 'pending' ? charge.paymentUrl : null;
  return { ...charge, status, paymentUrl, payBy: charge.payBy.toISOString() };
}
