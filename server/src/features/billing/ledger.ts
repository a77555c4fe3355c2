import type { Money } from '@grocer/core/money';
import { LEDGER_EFFECTS, type LedgerKind } from '@grocer/core/payments/ledger';
import { summarizePayment } from '@grocer/core/payments/payment-state';
import type { Actor } from '../../context';
import { inserter } from '../../db/inserter';
import type { OrderRow } from '../../db/tables/orders';
import { ledgerEntries } from '../../db/tables/payments';
import type { Tx } from '../../db/transact';

// The functions of this feature take a locked order and return an updated copy. They never write the
// `orders` row: the caller saves the last copy with `changeOrder`.

export type EntryMethod = Pick<OrderRow, 'paymentKind' | 'paymentLabel'>;

interface NewEntry {
  kind: LedgerKind;
  amount: Money;
  /** Defaults to the order's payment method. */
  method?: EntryMethod;
}

const insertEntries = inserter(ledgerEntries);

/** Appends `entry` to the ledger, and returns the order with its sums and payment state updated. */
export async function recordEntry(tx: Tx, actor: Actor, order: OrderRow, entry: NewEntry): Promise<OrderRow> {
  await insertEntry(tx, actor, order, entry);
  const { column, sign } = LEDGER_EFFECTS[entry.kind];
  return updatePaymentSummary({ ...order, [column]: order[column] + sign * entry.amount });
}

/** An `amount` of 0 inserts nothing. */
export async function insertEntry(
  tx: Tx,
  { userId, clock }: Actor,
  order: OrderRow,
  { kind, amount, method = order }: NewEntry,
): Promise<void> {
  if (amount === 0) return;
  const { storeId, id: orderId } = order;
  const { paymentKind, paymentLabel } = method;
  await insertEntries(tx, [
    { storeId, orderId, kind, amount, paymentKind, paymentLabel, userId, at: clock.now() },
  ]);
}

/** Recomputes `due`, `toRepay` and `paymentState`. */
export function updatePaymentSummary(order: OrderRow): OrderRow {
  return { ...order, ...summarizePayment(order) };
}
