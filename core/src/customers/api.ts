import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { id, instant, text } from '../fields';
import { pageOf, pageQuery } from '../page';
import { OWNERS } from '../team/roles';

const customer = z.object({
  /** The customer's user id. */
  id,
  name: z.string(),
  email: z.string(),
  blocked: z.boolean(),
  walletBalance: z.int(),
  /** Orders in any status. */
  orderCount: z.int(),
  deliveredOrderCount: z.int(),
  /** The totals of delivered orders, less their refunds. */
  totalSpent: z.int(),
  lastOrder: z.object({ contactName: z.string(), phone: z.string(), createdAt: instant }).nullable(),
});
export type Customer = z.output<typeof customer>;

const customerFilters = z.object({
  /** Part of the account's name or email, or of the name or phone number on its latest order. */
  q: text(100).optional(),
  status: z.literal('blocked').optional(),
});
export type CustomerFilters = z.output<typeof customerFilters>;

export const customersApi = {
  list: endpoint({
    summary: "List the store's customers by name, with their orders, spend and wallet balance",
    method: 'GET',
    path: '/stores/:storeId/customers',
    access: OWNERS,
    input: pageQuery.extend(customerFilters.shape),
    output: pageOf(customer),
  }),
  get: endpoint({
    summary: 'Get a customer',
    method: 'GET',
    path: '/stores/:storeId/customers/:userId',
    access: OWNERS,
    input: nothing,
    output: customer,
  }),
  setBlocked: endpoint({
    summary:
      'Block or unblock a customer. A blocked customer has no access to the store, and cannot rejoin it',
    method: 'PATCH',
    path: '/stores/:storeId/customers/:userId',
    access: OWNERS,
    input: z.object({ blocked: z.boolean() }),
    output: customer,
  }),
};
