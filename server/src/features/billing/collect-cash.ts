import type { Money } from '@grocer/core/money';
import type { Fulfilment } from '@grocer/core/orders/fulfilment';
import { getPaymentLabel } from '@grocer/core/payments/method-rules';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { cashCollections } from '../../db/tables/cash';
import type { OrderRow } from '../../db/tables/orders';
import type { Tx } from '../../db/transact';
import { recordCounterCash } from '../counter-cash/record-counter-cash';
import { type EntryMethod, recordEntry, updatePaymentSummary } from './ledger';

const CASH = { kind: 'cod', label: 'Cash on delivery' } as const;

/**
 * Records the cash taken at the handover. An `amount` other than `order.due` leaves `due` or `toRepay` above 0.
 * It goes into the next cash-up of the order's rider, also when staff enter it, or to the counter if there is no rider.
 */
export async function collectCash(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  amount: Money | undefined,
): Promise<OrderRow> {
  const isCashDue = order.paymentState === 'cod_due';
  if (amount && !isCashDue) {
    throw new Refusal('invalid_input', 'There is no cash to collect for this order.', 'cashCollected');
  }
  if (amount === undefined && isCashDue && order.paymentKind === 'cod') {
    throw new Refusal('invalid_input', 'Enter the cash collected.', 'cashCollected');
  }
  if (amount === undefined || !isCashDue) return updatePaymentSummary(order);

  const { storeId, id: orderId, riderId, due } = order;
  if (riderId === null) return recordCounterEntry(tx, ctx, order, { kind: 'collected', amount });
  await tx
    .insert(cashCollections)
    .values({ storeId, orderId, riderId, due, amount, collectedAt: ctx.clock.now() });
  return recordEntry(tx, ctx, order, { kind: 'collected', amount, method: getCashMethod(order, 'delivery') });
}

/** Records cash that changed hands in the shop, in the order's ledger and at its branch's counter. */
export async function recordCounterEntry(
  tx: Tx,
  ctx: MemberContext,
  order: OrderRow,
  { kind, amount }: { kind: 'collected' | 'refunded'; amount: Money },
): Promise<OrderRow> {
  const { branchId, id: orderId } = order;
  await recordCounterCash(tx, ctx, { branchId, orderId, amount: kind === 'collected' ? amount : -amount });
  return recordEntry(tx, ctx, order, { kind, amount, method: getCashMethod(order, 'collection') });
}

/** A cash order keeps its own label, so that the export lists its money with its sale. */
function getCashMethod(order: OrderRow, fulfilment: Fulfilment): EntryMethod {
  if (order.paymentKind === 'cod') return order;
  return { paymentKind: CASH.kind, paymentLabel: getPaymentLabel(CASH, fulfilment) };
}
