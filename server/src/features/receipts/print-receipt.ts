import type { Download, Input } from '@grocer/core/endpoint';
import { moneyFormatter } from '@grocer/core/money';
import type { receiptsApi } from '@grocer/core/receipts/api';
import { getReceiptTitle } from '@grocer/core/receipts/receipt';
import { getReceiptSections } from '@grocer/core/receipts/receipt-sections';
import type { MemberContext } from '../../context';
import { found } from '../../db/rows';
import { listReceipts } from './list-receipts';
import { printDocument } from './print-document';

export async function printReceipt(
  ctx: MemberContext,
  { orderId, receiptId }: Input<typeof receiptsApi.print>,
): Promise<Download> {
  const { items } = await listReceipts(ctx, { orderId });
  const receipt = found(
    items.filter(({ id }) => id === receiptId),
    'receipt',
  );
  return printDocument({
    heading: ctx.store.name,
    details: receipt.sellerDetails,
    title: getReceiptTitle(receipt),
    sections: getReceiptSections(receipt, moneyFormatter(ctx.store.currency, 'en')),
  });
}
