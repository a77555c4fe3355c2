import type { checkoutApi } from '@grocer/core/checkout/api';
import { quoteOrder } from '@grocer/core/checkout/quote-order';
import type { Input } from '@grocer/core/endpoint';
import type { Order } from '@grocer/core/orders/order';
import { isAwaitingCardPayment } from '@grocer/core/payments/payment-state';
import type { MemberContext } from '../../context';
import { runPipelined } from '../../db/pipeline';
import { transact } from '../../db/transact';
import { createPaymentPage } from '../cards/create-charge';
import { findOrderCharge } from '../cards/get-charge';
import { bookSlot, getOfferedWindow, lockSlot } from '../delivery/book-slot';
import { getSlotColumns } from '../delivery/move-slot-booking';
import { limitCodeGuesses } from '../offers/check-code';
import { redeemCode } from '../offers/code-uses';
import { orderAsSeenBy } from '../orders/present-order';
import { nextOrderNumber } from '../stores/order-numbers';
import { checkRestrictions } from './check-restrictions';
import { checkTotals } from './check-totals';
import { freezeLines } from './freeze-lines';
import { insertOrder } from './insert-order';
import { checkUnpaidOrderLimit, countUnpaidOrders } from './limit-unpaid-orders';
import { loadQuoteContext } from './load-quote-context';
import { resolveDestination } from './resolve-destination';
import { selectPaymentMethod } from './select-payment-method';
import { getInitialPaymentColumns, startPayment } from './start-payment';
import { takeStock } from './take-stock';

type OrderInput = Input<typeof checkoutApi.placeOrder>;

export async function placeOrder(ctx: MemberContext, input: OrderInput): Promise<Order> {
  const order = await createOrder(ctx, input, ctx.userId);
  if (isAwaitingCardPayment(order)) await createPaymentPage(ctx, await findOrderCharge(ctx, order.id));
  return order;
}

export function placePhoneOrder(
  ctx: MemberContext,
  input: Input<typeof checkoutApi.placePhoneOrder>,
): Promise<Order> {
  return createOrder(ctx, input, null);
}

async function createOrder(ctx: MemberContext, input: OrderInput, customerId: string | null): Promise<Order> {
  const { store } = ctx;
  const storeId = store.id;
  const { discountCode, paymentMethodId } = input;
  if (discountCode) await limitCodeGuesses(ctx, discountCode);

  return transact(ctx, async (tx) => {
    const now = ctx.clock.now();
    const quoteContext = await loadQuoteContext(tx, ctx, { customerId, discountCode });
    const [{ columns: destination, terms }, method, unpaidOrders, frozenLines, lockedSlot, number] =
      await runPipelined(tx, [
        () => resolveDestination(tx, storeId, input),
        () => selectPaymentMethod(tx, ctx, paymentMethodId, customerId),
        () => countUnpaidOrders(tx, ctx),
        () => freezeLines(tx, storeId, input.items),
        () => lockSlot(tx, storeId, input),
        () => nextOrderNumber(tx, storeId),
      ]);
    checkUnpaidOrderLimit(unpaidOrders, method.kind);

    const { branchId, zoneId, fulfilment } = destination;
    const window = getOfferedWindow(lockedSlot, store, branchId, now);
    const slot = { date: window.date, start: window.slot.start };
    const facts = { ...quoteContext.facts, branchId, zoneId, slot, paymentMethodId };
    const { lines, ...totals } = quoteOrder(frozenLines, terms, store.billing, { ...quoteContext, facts });
    checkRestrictions(totals, paymentMethodId);
    checkTotals(totals, {
      currency: store.currency,
      minOrder: terms.minOrder,
      expectedTotal: input.expectedTotal,
    });

    const values = {
      ...input,
      ...destination,
      ...getSlotColumns(window),
      ...totals,
      ...getInitialPaymentColumns(method, totals.total, fulfilment),
      estimatedTotal: totals.total,
      storeId,
      number,
      customerId,
      createdAt: now,
    };
    const { order, items } = await insertOrder(tx, ctx, values, lines);
    await startPayment(tx, ctx, order, input.returnTo);

    // What other shoppers also want is locked last, so that it is held for the shortest time.
    await runPipelined(tx, [() => takeStock(tx, ctx, order, lines), () => bookSlot(tx, window)]);
    if (quoteContext.code) await redeemCode(tx, order, quoteContext.code.id);
    return orderAsSeenBy(ctx, order, items);
  });
}
