import type { DateRange } from '@grocer/core/date-range';
import { sum } from '@grocer/core/decimal';
import type { Download } from '@grocer/core/endpoint';
import { moneyFigure } from '@grocer/core/money';
import { getStatusLabel } from '@grocer/core/orders/status';
import { getRefundTotal } from '@grocer/core/payments/payment-state';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { createTimestampFormatter } from '../../calendar';
import type { MemberContext } from '../../context';
import { type JsonRow, selectAsJson } from '../../db/json-rows';
import { type OrderRow, orders } from '../../db/tables/orders';
import { branches } from '../../db/tables/stores';
import { matchPlacedOrders } from './match-placed-orders';
import { EXPORT_PAGE_SIZE, streamCsv } from './stream-csv';

interface ExportedOrder extends JsonRow<OrderRow> {
  branchName: string;
}

export async function exportOrders(ctx: MemberContext, range: DateRange): Promise<Download> {
  const { db, store } = ctx;
  const { id: storeId, timeZone, currency } = store;
  const formatTimestamp = createTimestampFormatter(timeZone);
  const isExported = await matchPlacedOrders(ctx, range);
  return streamCsv<ExportedOrder>(ctx, {
    fileName: `orders-${range.from}-to-${range.to}.csv`,
    columns: [
      ['Order', ({ number }) => number],
      ['Placed', ({ createdAt }) => formatTimestamp(createdAt)],
      ['Status', getStatusLabel],
      ['Branch', ({ branchName }) => branchName],
      ['For collection', ({ fulfilment }) => fulfilment === 'collection'],
      ['Taken by phone', ({ customerId }) => customerId === null],
      ['Customer', ({ contactName }) => contactName],
      ['Phone', ({ phone }) => phone],
      ['Address', ({ address }) => address],
      ['Slot date', ({ slotDate }) => slotDate],
      ['Slot', ({ slotStart, slotEnd }) => `${slotStart}-${slotEnd}`],
      ['Picker', ({ pickerName }) => pickerName],
      ['Rider', ({ riderName }) => riderName],
      ['Delivered', ({ deliveredAt }) => deliveredAt && formatTimestamp(deliveredAt)],
      ['Subtotal', ({ subtotal }) => moneyFigure(subtotal, currency)],
      ['Fees', ({ fee }) => moneyFigure(fee, currency)],
      ['Tax', ({ tax }) => moneyFigure(tax, currency)],
      ['Total', ({ total }) => moneyFigure(total, currency)],
      ['Refunded', (order) => moneyFigure(getRefundTotal(order), currency)],
      ['Written off', ({ writtenOff }) => moneyFigure(writtenOff, currency)],
      ['Still to pay', ({ due }) => moneyFigure(due, currency)],
      ['Savings', ({ savings }) => moneyFigure(sum(savings.map(({ amount }) => amount)), currency)],
      ['Discount code', ({ discountCode }) => discountCode],
      ['Currency', () => currency],
      ['Payment method', ({ paymentLabel }) => paymentLabel],
      ['Receipt', ({ receiptNumber }) => receiptNumber],
      ['Reason for cancelling', ({ cancelReason }) => cancelReason],
    ],
    readPage(last) {
      const query = db
        .select({
          ...getTableColumns(orders),
          branchName: branches.name,
        })
        .from(orders)
        .innerJoin(branches, and(eq(branches.storeId, storeId), eq(branches.id, orders.branchId)))
        .where(and(isExported, last && gt(orders.number, last.number)))
        .orderBy(orders.number)
        .limit(EXPORT_PAGE_SIZE);
      return selectAsJson(db, query);
    },
  });
}
