import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { pageOf } from '../page';
import { store, storesApi } from '../stores/api';
import { OWNERS } from '../team/roles';

const closureBlocker = z.object({
  kind: z.enum([
    'open_orders',
    'unsettled_orders',
    'pending_card_payment',
    'wallet_balance',
    'uncounted_cash',
  ]),
  /** What is outstanding and how to settle it, for display. */
  message: z.string(),
});
export type ClosureBlocker = z.output<typeof closureBlocker>;

export const storeClosureApi = {
  listBlockers: endpoint({
    summary: 'List what must be settled before the store can be closed permanently',
    method: 'GET',
    path: '/stores/:storeId/permanent-closure/blockers',
    access: OWNERS,
    input: nothing,
    output: pageOf(closureBlocker),
  }),
  close: endpoint({
    summary: 'Close the store permanently. Its records are kept, and only its owners can read them',
    method: 'POST',
    path: '/stores/:storeId/permanent-closure',
    access: OWNERS,
    /** `code` must be the store's own, as confirmation. */
    input: storesApi.join.input,
    output: store,
  }),
};
