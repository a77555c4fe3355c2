import { z } from 'zod';
import { charge, RETURN_TARGETS } from '../cards/charge';
import { requestedItems } from '../checkout/api';
import { slotChoice } from '../checkout/order-details';
import { endpoint } from '../endpoint';
import { money } from '../money';
import { order } from '../orders/order';
import { MEMBERS } from '../team/roles';

const addition = z.object({ items: requestedItems });

/** The totals of the whole order after an addition. */
const additionQuote = order.pick({ total: true, maxTotal: true });
export type AdditionQuote = z.output<typeof additionQuote>;

export const amendmentsApi = {
  changeSlot: endpoint({
    summary: 'Move an order to another slot of its branch, until picking starts',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/slot',
    access: MEMBERS,
    input: slotChoice,
    output: order,
  }),
  quoteAddition: endpoint({
    summary: 'Get the totals that an order would have with more items. Changes nothing',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/addition-quote',
    access: MEMBERS,
    input: addition,
    output: additionQuote,
  }),
  increaseHold: endpoint({
    summary:
      "Start a card payment that covers the caller's order with more items. Once approved, it replaces the order's hold",
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/hold-increases',
    access: MEMBERS,
    idempotent: true,
    input: addition.extend({ returnTo: z.enum(RETURN_TARGETS).optional() }),
    output: charge,
  }),
  addItems: endpoint({
    summary: 'Add items to an order at no second delivery fee, until picking starts',
    method: 'POST',
    path: '/stores/:storeId/orders/:orderId/additions',
    access: MEMBERS,
    idempotent: true,
    input: addition.extend({ expectedTotal: money.optional() }),
    output: order,
  }),
};
