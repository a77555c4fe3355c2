import { z } from 'zod';
import { download, endpoint, nothing } from '../endpoint';
import { email, id } from '../fields';
import { pageOf } from '../page';

const deletionBlocker = z.object({
  kind: z.enum([
    'last_owner',
    'wallet_balance',
    'open_orders',
    'unsettled_orders',
    'pending_card_payment',
    'assigned_orders',
    'uncounted_cash',
  ]),
  /** What is outstanding and how to settle it, fit to show as it is. */
  message: z.string(),
  store: z.object({ id, name: z.string(), contactPhone: z.string(), contactEmail: z.string() }),
});
export type DeletionBlocker = z.output<typeof deletionBlocker>;

export const privacyApi = {
  exportData: endpoint({
    summary: "Export the caller's data from every store, as a JSON file",
    method: 'GET',
    path: '/me/export',
    access: 'user',
    expensive: true,
    input: nothing,
    output: download,
  }),
  listDeletionBlockers: endpoint({
    summary: "List what must be settled before the caller's account can be deleted",
    method: 'GET',
    path: '/me/deletion-blockers',
    access: 'user',
    input: nothing,
    output: pageOf(deletionBlocker),
  }),
  deleteAccount: endpoint({
    summary: "Delete the caller's account. Stores keep their books, without the personal details",
    method: 'POST',
    path: '/me/deletion',
    access: 'user',
    /** `email` must be the account's own, as confirmation. */
    input: z.object({ email }),
    output: nothing,
  }),
};
