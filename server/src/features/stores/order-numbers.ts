import { sql } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { preparedTuples } from '../../db/prepared';
import { one } from '../../db/rows';
import { orderNumbers } from '../../db/tables/stores';

// A sequence may leave a gap, but a counter row would make every checkout in a store wait its turn.
export function getSequenceName(storeId: string): string {
  return `${orderNumbers.schemaName}."${storeId}"`;
}

export async function startOrderNumbers(tx: Db, storeId: string): Promise<void> {
  await tx.execute(sql`create sequence ${sql.raw(getSequenceName(storeId))} as integer start 1001`);
}

const selectNext = preparedTuples<[number]>((db) =>
  db.select({ number: sql`next::integer` }).from(sql`nextval(${sql.placeholder('name')}::text) as next`),
);

export async function nextOrderNumber(tx: Db, storeId: string): Promise<number> {
  return one(await selectNext(tx, { name: getSequenceName(storeId) }))[0];
}
