import { z } from 'zod';
import { download, endpoint, nothing } from '../endpoint';
import { positiveMoney } from '../money';
import { MEMBERS, OWNERS } from '../team/roles';
import { gatewayApiKey, gatewayStatus } from './account';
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
  getAppReturnPage: endpoint({
    summary: 'Get the HTML page that leads from the payment page back to the phone app',
    method: 'GET',
    path: '/charges/:chargeId/app-return',
    access: 'public',
    input: nothing,
    output: download,
  }),
  getAccount: endpoint({
    summary: "Get the state of the store's Stripe account. Its key is never returned",
    method: 'GET',
    path: '/stores/:storeId/gateway-account',
    access: OWNERS,
    input: nothing,
    output: gatewayStatus,
  }),
  connectAccount: endpoint({
    summary: 'Connect a Stripe account or replace its key. Existing charges stay on their own account',
    method: 'PUT',
    path: '/stores/:storeId/gateway-account',
    access: OWNERS,
    input: z.object({ apiKey: gatewayApiKey }),
    output: gatewayStatus,
  }),
  testAccount: endpoint({
    summary: 'Verify that the Stripe account can take payments, and repair its webhook',
    method: 'POST',
    path: '/stores/:storeId/gateway-account/test',
    access: OWNERS,
    input: nothing,
    output: gatewayStatus,
  }),
  disconnectAccount: endpoint({
    summary: 'Disconnect the Stripe account and switch card off. Open charges are still settled',
    method: 'DELETE',
    path: '/stores/:storeId/gateway-account',
    access: OWNERS,
    input: nothing,
    output: gatewayStatus,
  }),
};
