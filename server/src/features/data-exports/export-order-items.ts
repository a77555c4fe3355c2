import type { DateRange } from '@grocer/core/date-range';
import { sum } from '@grocer/core/decimal';
import type { Download } from '@grocer/core/endpoint';
import { moneyFigure } from '@grocer/core/money';
import { getStatusLabel } from '@grocer/core/orders/status';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { createTimestampFormatter } from '../../calendar';
import type { MemberContext } from '../../context';
import { type JsonRow, selectAsJson } from '../../db/json-rows';
import { products } from '../../db/tables/catalog';
import { type OrderItemRow, orderItems, type OrderRow, orders } from '../../db/tables/orders';
import { matchPlacedOrders } from './match-placed-orders';
import { streamCsv } from './stream-csv';

const ORDERS_PER_PAGE = 100;
const ITEM_COLUMNS = [
  'name',
  'substituteForId',
  'qty',
  'suppliedQty',
  'unit',
  'price',
  'savings',
  'taxRate',
  'tax',
  'total',
] as const;

type ExportedItem = Pick<OrderItemRow, (typeof ITEM_COLUMNS)[number]> &
  Pick<JsonRow<OrderRow>, 'number' | 'status' | 'fulfilment' | 'createdAt'> & { sku: string };

export async function exportOrderItems(ctx: MemberContext, range: DateRange): Promise<Download> {
  const { db, store } = ctx;
  const { id: storeId, timeZone, currency } = store;
  const formatTimestamp = createTimestampFormatter(timeZone);
  const isExported = await matchPlacedOrders(ctx, range);
  return streamCsv<ExportedItem>(ctx, {
    fileName: `order-items-${range.from}-to-${range.to}.csv`,
    columns: [
      ['Order', ({ number }) => number],
      ['Placed', ({ createdAt }) => formatTimestamp(createdAt)],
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
    readPage(last) {
      // With a limit on the items instead, PostgreSQL sorts all the remaining items for every page.
      const { id, number, status, fulfilment, createdAt } = orders;
      const page = db
        .select({ id, number, status, fulfilment, createdAt })
        .from(orders)
        .where(and(isExported, last && gt(number, last.number)))
        .orderBy(number)
        .limit(ORDERS_PER_PAGE)
        .as('page');
      const query = db
        .select({
          ...pick(getTableColumns(orderItems), ITEM_COLUMNS),
          number: page.number,
          status: page.status,
          fulfilment: page.fulfilment,
          createdAt: page.createdAt,
          sku: products.sku,
        })
        .from(page)
        .innerJoin(orderItems, and(eq(orderItems.storeId, storeId), eq(orderItems.orderId, page.id)))
        .innerJoin(products, and(eq(products.storeId, storeId), eq(products.id, orderItems.productId)))
        .orderBy(page.number, orderItems.id);
      return selectAsJson(db, query);
    },
  });
}
