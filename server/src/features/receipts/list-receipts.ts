import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { receiptsApi } from '@grocer/core/receipts/api';
import type { Receipt } from '@grocer/core/receipts/receipt';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { listOrderReceipts } from '../billing/bill-lines';
import { findOrder } from '../orders/find-order';
import { isStaffOrCustomer } from '../orders/visibility';
import { presentReceipt } from './present-receipt';

export async function listReceipts(
  ctx: MemberContext,
  { orderId }: Input<typeof receiptsApi.list>,
): Promise<Page<Receipt>> {
  const order = await findOrder(ctx, orderId);
  if (!isStaffOrCustomer(ctx, order)) {
    throw new Refusal('forbidden', 'Only the shop and the customer can see a receipt.');
  }
  const receipts = await listOrderReceipts(ctx.db, order);
  return wholeList(receipts.map((receipt) => presentReceipt(ctx.store, order, receipt)));
}
