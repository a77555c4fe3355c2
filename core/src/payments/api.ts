import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { id } from '../fields';
import { pageOf } from '../page';
import { MEMBERS } from '../team/roles';
import { PAYMENT_KINDS } from './payment-state';

const paymentMethod = z.object({
  id,
  kind: z.enum(PAYMENT_KINDS),
  label: z.string(),
  instructions: z.string(),
  enabled: z.boolean(),
});
export type PaymentMethod = z.output<typeof paymentMethod>;

export const paymentsApi = {
  listMethods: endpoint({
    summary: 'List payment methods. Only staff see those that are switched off',
    method: 'GET',
    path: '/stores/:storeId/payment-methods',
    access: MEMBERS,
    input: nothing,
    output: pageOf(paymentMethod),
  }),
};
