import { isHoldTooSmall } from '@grocer/core/amendments/amendment-rules';
import type { amendmentsApi } from '@grocer/core/amendments/api';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { Refusal } from '@grocer/core/refusal';
import { plural } from '@grocer/core/words';
import type { MemberContext } from '../../context';
import type { OrderRow } from '../../db/tables/orders';
import { transact, type Tx } from '../../db/transact';
import { updatePaymentSummary } from '../billing/ledger';
import { settleWallet } from '../billing/wallet-payment';
import { insertLines } from '../checkout/insert-order';
import { takeStock } from '../checkout/take-stock';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { priceAddition } from './price-addition';

const MAX_NAMES_IN_NOTE = 3;

export function addItems(ctx: MemberContext, input: Input<typeof amendmentsApi.addItems>): Promise<Order> {
  return transact(ctx, async (tx) => {
    const { order, addedLines, totals } = await priceAddition(tx, ctx, input);
    await insertLines(tx, order, addedLines);
    const set = await payForAddition(
      tx,
      ctx,
      updatePaymentSummary({ ...order, ...totals, estimatedTotal: totals.total }),
    );
    await takeStock(tx, ctx, order, addedLines);

    const note = describeAddition(addedLines.map((line) => line.name));
    return presentOrder(tx, ctx, await changeOrder(tx, ctx, order, { kind: 'amended', note, set }));
  });
}

/** A wallet is debited now, and a card's hold must already cover `order`. Other methods just owe more. */
async function payForAddition(tx: Tx, ctx: MemberContext, order: OrderRow): Promise<OrderRow> {
  if (isHoldTooSmall(order, order.maxTotal))
    throw new Refusal('payment_unavailable', 'The cardholder needs to approve the new total first.');

  const settledOrder = await settleWallet(tx, ctx, order);
  if (settledOrder.paymentKind === 'wallet' && settledOrder.due > 0)
    throw new Refusal('insufficient_balance', "There isn't enough in the wallet for these items.");
  return settledOrder;
}

function describeAddition(names: string[]): string {
  return `Added ${names.length > MAX_NAMES_IN_NOTE ? plural(names.length, 'item') : names.join(', ')}`;
}
