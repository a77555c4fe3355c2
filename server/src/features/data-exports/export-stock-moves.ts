import type { DateRange } from '@grocer/core/date-range';
import type { Download } from '@grocer/core/endpoint';
import { moneyFigure } from '@grocer/core/money';
import { MOVE_REASON_LABELS } from '@grocer/core/stock/move-reasons';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { createTimestampFormat, isWithinDates } from '../../calendar';
import type { MemberContext } from '../../context';
import { users } from '../../db/tables/auth';
import { type ProductRow, products } from '../../db/tables/catalog';
import { orders } from '../../db/tables/orders';
import { stockMoves } from '../../db/tables/stock';
import { branches } from '../../db/tables/stores';
import { EXPORT_PAGE_SIZE, streamCsv } from './stream-csv';

type ExportedMove = typeof stockMoves.$inferSelect &
  Pick<ProductRow, 'sku' | 'name' | 'unit'> & {
    branchName: string;
    orderNumber: number | null;
    userName: string | null;
  };

/** Rows follow the primary key, because an index by time would add a write to every checkout. */
export async function exportStockMoves(ctx: MemberContext, range: DateRange): Promise<Download> {
  const { db, store } = ctx;
  const { id: storeId, timeZone, currency } = store;
  const { branchId, productId, version } = stockMoves;
  const timestampFormat = createTimestampFormat(timeZone);
  return streamCsv<ExportedMove>(ctx, {
    fileName: `stock-movements-${range.from}-to-${range.to}.csv`,
    columns: [
      ['Time', ({ at }) => timestampFormat.format(at)],
      ['Branch', ({ branchName }) => branchName],
      ['SKU', ({ sku }) => sku],
      ['Product', ({ name }) => name],
      ['Reason', ({ reason }) => MOVE_REASON_LABELS[reason]],
      ['Change', ({ delta }) => delta],
      ['Stock after', ({ stockAfter }) => stockAfter],
      ['Unit', ({ unit }) => unit],
      ['Waste at cost', ({ cost }) => (cost === null ? null : moneyFigure(cost, currency))],
      ['Order', ({ orderNumber }) => orderNumber],
      ['By', ({ userName }) => userName],
      ['Note', ({ note }) => note],
    ],
    readPage: (last) =>
      db
        .select({
          ...getTableColumns(stockMoves),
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
        .where(
          and(
            eq(stockMoves.storeId, storeId),
            isWithinDates(stockMoves.at, range, timeZone),
            last &&
              sql`(${branchId}, ${productId}, ${version}) > (${last.branchId}, ${last.productId}, ${last.version})`,
          ),
        )
        .orderBy(branchId, productId, version)
        .limit(EXPORT_PAGE_SIZE),
  });
}
