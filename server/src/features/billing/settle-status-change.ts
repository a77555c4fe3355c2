import type { Money } from '@grocer/core/money';
import type { OrderStatus } from '@grocer/core/orders/status';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { captureCardHold } from './card-payment';
import { collectCash } from './collect-cash';
import { closeBill } from './issue-receipt';
import { recordRiderCash } from './record-rider-cash';
import { settleBill } from './settle-bill';
import { settleWallet } from './wallet-payment';

/** Returns the order in its next `status`, after moving the money that this step requires. */
export async function settleStatusChange(
  tx: Tx,
  actor: Actor,
  lockedOrder: OrderRow,
  { status, cashCollected }: { status: OrderStatus; cashCollected?: Money | undefined },
): Promise<OrderRow> {
  let order = lockedOrder;
  // The bill is settled as of `ready`, also when the workflow skips that status.
  if (order.status === 'preparing')
    order = await settleBill(tx, actor, { ...order, status: 'ready' }, 'Not supplied');
  if (status === 'out' || status === 'delivered') order = await captureCardHold(tx, actor, order);
  order = { ...order, status };
  if (status !== 'delivered') return order;

  await recordRiderCash(tx, actor, order, cashCollected);
  order = await collectCash(tx, actor, order, cashCollected);
  order = await closeBill(tx, actor, order);
  return settleWallet(tx, actor, order);
}
