import type { Receipt } from '@grocer/core/receipts/receipt';
import { formatTimeOfDay } from '@grocer/core/stores/format-time';
import { DateTime } from 'luxon';
import type { OrderRow } from '../../db/tables/orders';
import type { ReceiptRow } from '../../db/tables/receipts';
import type { StoreRow } from '../../db/tables/stores';

export function presentReceipt(store: StoreRow, order: OrderRow, receipt: ReceiptRow): Receipt {
  const issuedAt = DateTime.fromJSDate(receipt.issuedAt, { zone: store.timeZone }).setLocale('en');
  const issuedTime = formatTimeOfDay(issuedAt.toFormat('HH:mm'), store.units);
  return {
    ...receipt,
    issuedAt: receipt.issuedAt.toISOString(),
    issuedAtLabel: `${issuedAt.toFormat('d LLL yyyy')}, ${issuedTime}`,
    pricesIncludeTax: order.pricesIncludeTax,
    orderNumber: order.number,
    orderReceiptNumber: order.receiptNumber ?? receipt.number,
    customerName: order.contactName,
  };
}
