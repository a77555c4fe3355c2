import type { Input } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import type { stockApi, StockMove } from '@grocer/core/stock/api';
import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { users } from '../../db/tables/auth';
import { orders } from '../../db/tables/orders';
import { stockMoves } from '../../db/tables/stock';
import { branchToShow } from '../stores/branches';
import { checkProductExists } from './check-product-exists';

export async function listStockMoves(
  { db, store }: MemberContext,
  { productId, branchId, cursor }: Input<typeof stockApi.listMoves>,
): Promise<Page<StockMove>> {
  const branch = await branchToShow(db, store.id, branchId);
  await checkProductExists(db, store.id, productId);
  const lastVersion = readCursor(cursor, z.int32());
  const rows = await db
    .select({ ...getTableColumns(stockMoves), orderNumber: orders.number, userName: users.name })
    .from(stockMoves)
    .leftJoin(orders, and(eq(orders.storeId, store.id), eq(orders.id, stockMoves.orderId)))
    .leftJoin(users, eq(users.id, stockMoves.userId))
    .where(
      and(
        eq(stockMoves.storeId, store.id),
        eq(stockMoves.branchId, branch.id),
        eq(stockMoves.productId, productId),
        lastVersion === undefined ? undefined : lt(stockMoves.version, lastVersion),
      ),
    )
    .orderBy(desc(stockMoves.version))
    .limit(PAGE_LIMIT);

  const moves = rows.map((row) => ({ ...row, id: String(row.version), at: row.at.toISOString() }));
  return toPage(moves, (move) => move.version);
}
