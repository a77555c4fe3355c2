import type { Money } from '@grocer/core/money';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { changeWalletBalance, lockWallet } from '../wallet/change-balance';
import { insertEntry, recordEntry } from './ledger';

/** Takes the payment for a new order, whose row already counts it in `paid`. */
export async function payFromWallet(tx: Tx, actor: Actor, order: OrderRow): Promise<void> {
  await transferToWallet(tx, actor, order, -order.paid);
  await insertEntry(tx, actor, order, { kind: 'captured', amount: order.paid });
}

/**
 * For a wallet order, returns `toRepay` to the wallet, or takes `due` from it if the balance covers all of it.
 * An amount that is not covered stays due, in cash.
 */
export async function settleWallet(tx: Tx, actor: Actor, order: OrderRow): Promise<OrderRow> {
  if (order.paymentKind !== 'wallet') return order;
  const { due, toRepay } = order;
  if (toRepay > 0) {
    await transferToWallet(tx, actor, order, toRepay);
    return recordEntry(tx, actor, order, { kind: 'refunded', amount: toRepay });
  }
  if (due > 0 && due <= (await lockWallet(tx, getWalletKey(order)))) {
    await transferToWallet(tx, actor, order, -due);
    return recordEntry(tx, actor, order, { kind: 'captured', amount: due });
  }
  return order;
}

/** A negative `amount` is taken from the wallet. */
async function transferToWallet(tx: Tx, actor: Actor, order: OrderRow, amount: Money): Promise<void> {
  await changeWalletBalance(tx, actor, {
    ...getWalletKey(order),
    orderId: order.id,
    kind: amount > 0 ? 'refund' : 'spend',
    amount,
    note: `Order #${order.number}`,
  });
}

/** The `orders_account` constraint guarantees that a wallet order has a `customerId`. */
export function getWalletKey({ id, storeId, customerId }: OrderRow): { storeId: string; userId: string } {
  if (customerId === null) throw new Error(`Wallet order ${id} has no customerId`);
  return { storeId, userId: customerId };
}
