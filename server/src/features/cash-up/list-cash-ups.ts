import type { CashUp, cashUpApi } from '@grocer/core/cash-up/api';
import type { Input, Output } from '@grocer/core/endpoint';
import { id } from '@grocer/core/fields';
import type { Page } from '@grocer/core/page';
import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { found } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { cashUps } from '../../db/tables/cash';
import { listCollections } from './collections';

const riders = alias(users, 'riders');

export async function listCashUps(
  { db, store }: MemberContext,
  { cursor }: Input<typeof cashUpApi.list>,
): Promise<Page<CashUp>> {
  const lastId = readCursor(cursor, id);
  const rows = await selectCashUps(db, store.id, lastId ? lt(cashUps.id, lastId) : undefined);
  return toPage(rows, (cashUp) => cashUp.id);
}

export async function getCashUp(
  { db, store }: MemberContext,
  { cashUpId }: Input<typeof cashUpApi.get>,
): Promise<Output<typeof cashUpApi.get>> {
  const cashUp = await findCashUp(db, store.id, cashUpId);
  const collections = await listCollections(db, { storeId: store.id, riderId: cashUp.riderId, cashUpId });
  return { ...cashUp, collections };
}

export async function findCashUp(db: Db, storeId: string, cashUpId: string): Promise<CashUp> {
  return found(await selectCashUps(db, storeId, eq(cashUps.id, cashUpId)), 'cash-up');
}

async function selectCashUps(db: Db, storeId: string, condition: SQL | undefined): Promise<CashUp[]> {
  const rows = await db
    .select({ ...getTableColumns(cashUps), riderName: riders.name, countedByName: users.name })
    .from(cashUps)
    .innerJoin(riders, eq(riders.id, cashUps.riderId))
    .innerJoin(users, eq(users.id, cashUps.countedById))
    .where(and(eq(cashUps.storeId, storeId), condition))
    .orderBy(desc(cashUps.id))
    .limit(PAGE_LIMIT);
  return rows.map((row) => {
    const expected = row.float + row.collected;
    return { ...row, expected, difference: row.counted - expected, countedAt: row.countedAt.toISOString() };
  });
}
