import type { Money } from '@grocer/core/money';
import type { OrderStatus } from '@grocer/core/orders/status';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { captureCardHold } from './card-payment';
import { collectCash } from './collect-cash';
import { closeBill } from './issue-receipt';
import { settleBill } from './settle-bill';
import { settleWallet } from './wallet-payment';

/** Returns the order in its next `status`, after moving the money that this step requires. */
export async function settleStatusChange(
  tx: Tx,
  ctx: MemberContext,
  lockedOrder: OrderRow,
  { status, cashCollected }: { status: OrderStatus; cashCollected?: Money | undefined },
): Promise<OrderRow> {
  let order = lockedOrder;
  // The bill is settled as of `ready`, also when the workflow skips that status.
  if (order.status === 'preparing')
    order = await settleBill(tx, ctx, { ...order, status: 'ready' }, 'Not supplied');
  if (status === 'out' || status === 'delivered') order = await captureCardHold(tx, ctx, order);
  order = { ...order, status };
  if (status !== 'delivered') return order;

  order = await collectCash(tx, ctx, order, cashCollected);
  order = await closeBill(tx, ctx, order);
  return settleWallet(tx, ctx, order);
}
