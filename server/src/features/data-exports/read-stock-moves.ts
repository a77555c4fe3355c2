import type { DateRange } from '@grocer/core/date-range';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { isWithinDates } from '../../calendar';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { type JsonRow, selectAsJson } from '../../db/json-rows';
import { users } from '../../db/tables/auth';
import { type ProductRow, products } from '../../db/tables/catalog';
import { orders } from '../../db/tables/orders';
import { stockMoves } from '../../db/tables/stock';
import { branches } from '../../db/tables/stores';
import { EXPORT_PAGE_SIZE } from './stream-csv';

const MOVE_COLUMNS = ['at', 'reason', 'delta', 'stockAfter', 'cost', 'note'] as const;

type MoveRow = typeof stockMoves.$inferSelect;
type MoveKey = Pick<MoveRow, 'branchId' | 'productId' | 'version'>;
type VersionRange = Omit<MoveKey, 'version'> & { firstVersion: number; lastVersion: number };

export type ExportedMove = Pick<JsonRow<MoveRow>, (typeof MOVE_COLUMNS)[number]> &
  Pick<ProductRow, 'sku' | 'name' | 'unit'> & {
    branchName: string;
    orderNumber: number | null;
    userName: string | null;
  };

/**
 * Yields pages of the movements in `range`, in primary key order. Movements have no index by time,
 * because every checkout would write it. So one sequential scan finds their keys.
 */
export async function* readStockMoves(
  { db, store }: MemberContext,
  range: DateRange,
): AsyncGenerator<ExportedMove[], undefined> {
  const { branchId, productId, version } = stockMoves;
  const consecutiveVersions = sql`unnest(range_agg(int4range(${version}, ${version} + 1)))`;
  const firstVersion = sql<number>`lower(${consecutiveVersions})`;
  const versionRanges = db
    .select({
      branchId,
      productId,
      firstVersion,
      lastVersion: sql<number>`upper(${consecutiveVersions}) - 1`,
    })
    .from(stockMoves)
    .where(and(eq(stockMoves.storeId, store.id), isWithinDates(stockMoves.at, range, store.timeZone)))
    .groupBy(branchId, productId)
    .orderBy(branchId, productId, firstVersion);

  for (const keys of paginateKeys(await selectAsJson(db, versionRanges)))
    yield selectMoves(db, store.id, keys);
}

function* paginateKeys(versionRanges: VersionRange[]): Generator<MoveKey[]> {
  const keys: MoveKey[] = [];
  for (const { branchId, productId, firstVersion, lastVersion } of versionRanges) {
    for (let version = firstVersion; version <= lastVersion; version++) {
      keys.push({ branchId, productId, version });
      if (keys.length === EXPORT_PAGE_SIZE) yield keys.splice(0);
    }
  }
  if (keys.length > 0) yield keys;
}

function selectMoves(db: Db, storeId: string, keys: MoveKey[]): Promise<ExportedMove[]> {
  const { branchId, productId, version } = stockMoves;
  const hasKey = sql`(${branchId}, ${productId}, ${version}) in (
    select * from json_to_recordset(${JSON.stringify(keys)}) as key ("branchId" uuid, "productId" uuid, version int))`;
  const query = db
    .select({
      ...pick(getTableColumns(stockMoves), MOVE_COLUMNS),
      branchName: branches.name,
      sku: products.sku,
      name: products.name,
      unit: products.unit,
      orderNumber: orders.number,
      userName: users.name,
    })
    .from(stockMoves)
    .innerJoin(branches, and(eq(branches.storeId, storeId), eq(branches.id, branchId)))
    .innerJoin(products, and(eq(products.storeId, storeId), eq(products.id, productId)))
    .leftJoin(orders, and(eq(orders.storeId, storeId), eq(orders.id, stockMoves.orderId)))
    .leftJoin(users, eq(users.id, stockMoves.userId))
    .where(and(eq(stockMoves.storeId, storeId), hasKey))
    .orderBy(branchId, productId, version);
  return selectAsJson(db, query);
}
