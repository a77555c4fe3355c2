import type { DateRange } from '@grocer/core/date-range';
import { sum } from '@grocer/core/decimal';
import type { Download } from '@grocer/core/endpoint';
import { moneyFigure } from '@grocer/core/money';
import { getStatusLabel } from '@grocer/core/orders/status';
import { and, eq, getTableColumns, gt, gte, or } from 'drizzle-orm';
import { createTimestampFormat, isWithinDates } from '../../calendar';
import type { MemberContext } from '../../context';
import { products } from '../../db/tables/catalog';
import { type OrderItemRow, orderItems, type OrderRow, orders } from '../../db/tables/orders';
import { EXPORT_PAGE_SIZE, streamCsv } from './stream-csv';

interface ExportedItem extends OrderItemRow, Pick<OrderRow, 'number' | 'status' | 'fulfilment'> {
  createdAt: Date;
  sku: string;
}

export async function exportOrderItems({ db, store }: MemberContext, range: DateRange): Promise<Download> {
  const { id: storeId, timeZone, currency } = store;
  const timestampFormat = createTimestampFormat(timeZone);
  return streamCsv<ExportedItem>({
    fileName: `order-items-${range.from}-to-${range.to}.csv`,
    columns: [
      ['Order', ({ number }) => number],
      ['Placed', ({ createdAt }) => timestampFormat.format(createdAt)],
      ['Status', getStatusLabel],
      ['SKU', ({ sku }) => sku],
      ['Product', ({ name }) => name],
      ['Substitute', ({ substituteForId }) => substituteForId !== null],
      ['Ordered', ({ qty }) => qty],
      ['Supplied', ({ suppliedQty }) => suppliedQty],
      ['Unit', ({ unit }) => unit],
      ['Price', ({ price }) => moneyFigure(price, currency)],
      ['Savings', ({ savings }) => moneyFigure(sum(savings.map(({ amount }) => amount)), currency)],
      ['Tax rate', ({ taxRate }) => `${taxRate}%`],
      ['Tax', ({ tax }) => moneyFigure(tax, currency)],
      ['Total', ({ total }) => moneyFigure(total, currency)],
      ['Currency', () => currency],
    ],
    readPage: (last) =>
      db
        .select({
          ...getTableColumns(orderItems),
          number: orders.number,
          status: orders.status,
          fulfilment: orders.fulfilment,
          createdAt: orders.createdAt,
          sku: products.sku,
        })
        .from(orders)
        .innerJoin(orderItems, and(eq(orderItems.storeId, storeId), eq(orderItems.orderId, orders.id)))
        .innerJoin(products, and(eq(products.storeId, storeId), eq(products.id, orderItems.productId)))
        .where(
          and(
            eq(orders.storeId, storeId),
            isWithinDates(orders.createdAt, range, timeZone),
            last &&
              and(
                gte(orders.number, last.number),
                or(gt(orders.number, last.number), gt(orderItems.id, last.id)),
              ),
          ),
        )
        .orderBy(orders.number, orderItems.id)
        .limit(EXPORT_PAGE_SIZE),
  });
}
