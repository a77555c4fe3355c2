import { addDays } from '@grocer/core/date-range';
import type { Input } from '@grocer/core/endpoint';
import { calendarDate, id } from '@grocer/core/fields';
import type { Page } from '@grocer/core/page';
import type { ExpiringLot, stockApi } from '@grocer/core/stock/api';
import { getExpiryStatus } from '@grocer/core/stock/expiry';
import { and, eq, gt, lte, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { getStoreDate } from '../../calendar';
import type { MemberContext } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { categories, products, productTypes } from '../../db/tables/catalog';
import { stockLots } from '../../db/tables/stock';
import { branchToShow } from '../stores/branches';
import { remainingLotQuantity } from './lots';

const sortKey = z.tuple([calendarDate, id]);

export async function listExpiringLots(
  ctx: MemberContext,
  { branchId, days, cursor }: Input<typeof stockApi.listExpiring>,
): Promise<Page<ExpiringLot>> {
  const storeId = ctx.store.id;
  const branch = await branchToShow(ctx.db, storeId, branchId);
  const today = getStoreDate(ctx);
  const lastKey = readCursor(cursor, sortKey);
  const rows = await ctx.db
    .select({
      id: stockLots.id,
      productId: products.id,
      name: products.name,
      unit: products.unit,
      sellByWeight: productTypes.sellByWeight,
      shelf: products.shelf,
      image: sql<string | null>`${products.images}[1]`,
      categoryIcon: categories.icon,
      useBy: stockLots.useBy,
      qty: remainingLotQuantity,
    })
    .from(stockLots)
    .innerJoin(products, and(eq(products.storeId, storeId), eq(products.id, stockLots.productId)))
    .innerJoin(productTypes, and(eq(productTypes.storeId, storeId), eq(productTypes.id, products.typeId)))
    .leftJoin(categories, and(eq(categories.storeId, storeId), eq(categories.id, products.categoryId)))
    .where(
      and(
        eq(stockLots.storeId, storeId),
        eq(stockLots.branchId, branch.id),
        lte(stockLots.useBy, addDays(today, days)),
        gt(remainingLotQuantity, 0),
        not(products.archived),
        lastKey && sql`(${stockLots.useBy}, ${stockLots.id}) > (${lastKey[0]}, ${lastKey[1]})`,
      ),
    )
    .orderBy(stockLots.useBy, stockLots.id)
    .limit(PAGE_LIMIT);

  const lots = rows.map((row) => ({ ...row, status: getExpiryStatus(row.useBy, today) }));
  return toPage(lots, (lot) => [lot.useBy, lot.id]);
}
