import type { Money } from '@grocer/core/money';
import { getPaymentLabel } from '@grocer/core/payments/method-rules';
import { Refusal } from '@grocer/core/refusal';
import type { Actor } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { type EntryMethod, recordEntry } from './ledger';

const CASH = { kind: 'cod', label: 'Cash on delivery' } as const;

/** Records the cash taken at the handover. An `amount` other than `order.due` leaves `due` or `toRepay` above 0. */
export function collectCash(
  tx: Tx,
  actor: Actor,
  order: OrderRow,
  amount: Money | undefined,
): Promise<OrderRow> {
  const isCashDue = order.paymentState === 'cod_due';
  const isCashOrder = order.paymentKind === 'cod';
  if (amount && !isCashDue) {
    throw new Refusal('invalid_input', 'There is no cash to collect for this order.', 'cashCollected');
  }
  if (amount === undefined && isCashDue && isCashOrder) {
    throw new Refusal('invalid_input', 'Enter the cash collected.', 'cashCollected');
  }
  const method: EntryMethod = isCashOrder
    ? order
    : { paymentKind: CASH.kind, paymentLabel: getPaymentLabel(CASH, order.fulfilment) };
  return recordEntry(tx, actor, order, { kind: 'collected', amount: amount ?? 0, method });
}
