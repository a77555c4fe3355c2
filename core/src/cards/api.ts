import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { positiveMoney } from '../money';
import { MEMBERS } from '../team/roles';
import { charge, RETURN_TARGETS } from './charge';

export const cardsApi = {
  createTopUp: endpoint({
    summary: "Start a card payment into the caller's wallet",
    method: 'POST',
    path: '/stores/:storeId/wallet/top-ups',
    access: MEMBERS,
    idempotent: true,
    input: z.object({ amount: positiveMoney, returnTo: z.enum(RETURN_TARGETS).optional() }),
    output: charge,
  }),
  getOrderCharge: endpoint({
    summary: "Get the card charge of one of the caller's orders, with its payment page",
    method: 'GET',
    path: '/stores/:storeId/orders/:orderId/charge',
    access: MEMBERS,
    input: nothing,
    output: charge,
  }),
  getCharge: endpoint({
    summary: "Get one of the caller's card charges",
    method: 'GET',
    path: '/stores/:storeId/charges/:chargeId',
    access: MEMBERS,
    input: nothing,
    output: charge,
  }),
  confirmCharge: endpoint({
    summary: "Have the server ask the gateway about one of the caller's charges, in the background",
    method: 'POST',
    path: '/stores/:storeId/charges/:chargeId/confirm',
    access: MEMBERS,
    input: nothing,
    output: nothing,
  }),
};
