import { isBillFinal } from '@grocer/core/payments/payment-state';
import { sortBy } from 'es-toolkit';
import type { OrderRow } from '../../db/tables/orders';
import { receiptCounters } from '../../db/tables/receipts';
import type { Tx } from '../../db/transact';
import { lockWallet } from '../wallet/change-balance';
import { getWalletKey } from './wallet-payment';

/**
 * Call it before advancing several locked orders in one transaction. Settling their bills one by one would take
 * the receipt counter and the wallets out of lock order.
 */
export async function lockForSettlement(tx: Tx, storeId: string, orders: OrderRow[]): Promise<void> {
  const unsettledOrders = orders.filter(({ status }) => status === 'preparing');
  if (unsettledOrders.some(isBillFinal)) {
    await tx
      .insert(receiptCounters)
      .values({ storeId })
      .onConflictDoUpdate({ target: receiptCounters.storeId, set: { storeId } });
  }
  const walletOrders = unsettledOrders.filter(({ paymentKind }) => paymentKind === 'wallet');
  for (const order of sortBy(walletOrders, ['customerId'])) await lockWallet(tx, getWalletKey(order));
}
