import type { Receipt } from '@grocer/core/receipts/receipt';
import { DateTime } from 'luxon';
import type { OrderRow } from '../../db/tables/orders';
import type { ReceiptRow } from '../../db/tables/receipts';
import type { StoreRow } from '../../db/tables/stores';

export function presentReceipt(store: StoreRow, order: OrderRow, receipt: ReceiptRow): Receipt {
  const issuedAt = DateTime.fromJSDate(receipt.issuedAt, { zone: store.timeZone }).setLocale('en');
  return {
    ...receipt,
    issuedAt: receipt.issuedAt.toISOString(),
    issuedAtLabel: issuedAt.toFormat('d LLL yyyy, HH:mm'),
    orderNumber: order.number,
    orderReceiptNumber: order.receiptNumber ?? receipt.number,
    customerName: order.contactName,
  };
}
