import type { dashboardApi, StockAlert } from '@grocer/core/dashboard/api';
import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { DEFAULT_EXPIRY_DAYS } from '@grocer/core/stock/api';
import { count, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { one } from '../../db/rows';
import { products } from '../../db/tables/catalog';
import type { BranchRow } from '../../db/tables/stores';
import { getBranchScope } from '../analytics/report-scope';
import { STOCK_FILTERS } from '../catalog/filter-products';
import { joinStockLevels } from '../catalog/select-products';
import { listExpiringLots } from '../stock/list-expiring-lots';

export async function listStockAlerts(
  ctx: MemberContext,
  { branchId }: Input<typeof dashboardApi.listStockAlerts>,
): Promise<Page<StockAlert>> {
  const { branches } = await getBranchScope(ctx, branchId);
  const alerts = await Promise.all(branches.map((branch) => getStockAlert(ctx, branch)));
  return wholeList(alerts.filter(({ lowCount, expiringCount }) => lowCount > 0 || expiringCount > 0));
}

async function getStockAlert(ctx: MemberContext, branch: BranchRow): Promise<StockAlert> {
  const lots = await listExpiringLots(ctx, { branchId: branch.id, days: DEFAULT_EXPIRY_DAYS });
  const counts = await countLowStock(ctx.db, branch);
  return { ...counts, branchId: branch.id, branchName: branch.name, expiringCount: lots.items.length };
}

/** Uses the product list's own filters, so that each count equals the length of the list that it opens. */
async function countLowStock(
  db: Db,
  { storeId, id: branchId }: BranchRow,
): Promise<Pick<StockAlert, 'lowCount' | 'outCount'>> {
  const query = db
    .select({
      lowCount: count(),
      outCount: sql`count(*) filter (where ${STOCK_FILTERS.out})`.mapWith(Number),
    })
    .from(products)
    .$dynamic();
  const rows = await joinStockLevels(query, [eq(products.active, true), STOCK_FILTERS.low]).execute({
    storeId,
    branchId,
  });
  return one(rows);
}
