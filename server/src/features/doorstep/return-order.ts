import type { doorstepApi } from '@grocer/core/doorstep/api';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { getItemById, listOrderItems } from '../../db/order-items';
import type { OrderItemRow } from '../../db/tables/orders';
import { transact } from '../../db/transact';
import { returnPayment } from '../billing/refunds';
import { releaseCode } from '../offers/code-uses';
import { lockOrderForPayment } from '../orders/lock-order-for-payment';
import { presentOrder } from '../orders/present-order';
import { changeOrder } from '../orders/record-change';
import { checkAttemptFailed } from './check-state';
import { type ReturnedLine, returnGoods } from './return-goods';

type ReturnInput = Input<typeof doorstepApi.returnOrder>;

export function returnOrder(ctx: MemberContext, input: ReturnInput): Promise<Order> {
  return transact(ctx, async (tx) => {
    const order = await lockOrderForPayment(tx, ctx, input.orderId);
    checkAttemptFailed(order);
    const reason = order.failedAttemptReason;
    const note = `Returned: ${reason}`;
    const lines = getReturnedLines(await listOrderItems(tx, order), input);

    const returned = await returnPayment(tx, ctx, { ...order, status: 'returned' }, note);
    await returnGoods(tx, ctx, order, { lines, note });
    await releaseCode(tx, order);
    const set = { ...returned, failedAttemptReason: null, cancelReason: reason };
    return presentOrder(tx, ctx, await changeOrder(tx, ctx, order, { kind: 'status', set }));
  });
}

function getReturnedLines(items: OrderItemRow[], { lines }: ReturnInput): ReturnedLine[] {
  const returnedLines = lines.map(({ itemId, outcome }) => {
    const item = getItemById(items, itemId);
    return { ...item, qty: item.suppliedQty, outcome };
  });
  const omittedItem = items.find(
    ({ id, suppliedQty }) => suppliedQty > 0 && !lines.some(({ itemId }) => itemId === id),
  );
  if (omittedItem) {
    throw new Refusal('invalid_input', `Choose whether to restock or waste ${omittedItem.name}.`, 'lines');
  }
  return returnedLines;
}
