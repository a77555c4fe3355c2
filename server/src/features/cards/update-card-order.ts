import { isAwaitingCardPayment } from '@grocer/core/payments/payment-state';
import type { Actor } from '../../context';
import type { ChargeRow } from '../../db/tables/cards';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import type { GatewayCharge } from '../../payment-gateway';
import { recordEntry } from '../billing/ledger';
import { cancelLockedOrder } from '../orders/cancel-order';
import { changeOrder } from '../orders/record-change';
import { PAYMENT_TIMEOUT_REASON } from './cancel-unpaid-order';

/** Updates an order whose `charge` has just moved to `state.status` at the gateway. */
export async function applyChargeStatus(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  { charge, state }: { charge: ChargeRow; state: GatewayCharge },
): Promise<OrderRow> {
  if (state.status === 'held') {
    // The hold of a cancelled order is voided by the job that the cancellation enqueued.
    if (charge.cancelRequested) return order;
    const set = await recordEntry(tx, actor, order, { kind: 'held', amount: charge.amount });
    return changeOrder(tx, actor, order, { kind: 'payment', note: 'Card payment confirmed', set });
  }
  if (state.status === 'cancelled' && isAwaitingCardPayment(order)) {
    return cancelLockedOrder(tx, actor, order, PAYMENT_TIMEOUT_REASON);
  }

  // The ledger is corrected when a hold lapsed, or was captured or voided in the gateway's own dashboard.
  const difference = state.capturedAmount - charge.captureAmount;
  if (difference === 0 && order.held === 0) return order;
  const released = await recordEntry(tx, actor, order, { kind: 'released', amount: order.held });
  const kind = difference > 0 ? 'captured' : 'capture_failed';
  const set = await recordEntry(tx, actor, released, { kind, amount: Math.abs(difference) });
  const note =
    state.status === 'captured' ? 'The card was charged a different amount' : 'The card payment failed';
  return changeOrder(tx, actor, order, { kind: 'payment', note, set });
}
