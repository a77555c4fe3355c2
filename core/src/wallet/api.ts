import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { id, instant, requiredText, text } from '../fields';
import { positiveMoney } from '../money';
import { pageOf, pageQuery } from '../page';
import { MEMBERS, OWNERS } from '../team/roles';

/**
 * `reversal` takes back a card top-up that was refunded or charged back, and `shortfall` first adds the part of it
 * that was already spent. Both recur with the opposite sign if the money returns to the store.
 */
export const WALLET_ENTRY_KINDS = [
  'topup',
  'spend',
  'refund',
  'withdrawal',
  'reversal',
  'shortfall',
] as const;

const wallet = z.object({ balance: z.int() });
export type Wallet = z.output<typeof wallet>;

const walletEntry = z.object({
  id,
  kind: z.enum(WALLET_ENTRY_KINDS),
  /** Negative when money left the wallet. */
  amount: z.int(),
  balanceAfter: z.int(),
  orderId: id.nullable(),
  note: z.string(),
  at: instant,
});
export type WalletEntry = z.output<typeof walletEntry>;

/** `id` is the member's user id. */
const memberWallet = wallet.extend({ id, name: z.string(), email: z.string() });
export type MemberWallet = z.output<typeof memberWallet>;

export const walletAdjustment = z.object({
  userId: id,
  amount: positiveMoney,
  note: requiredText(200, 'Say what this is for.'),
  /** Whether it was cash at the counter of `branchId`, which a store with one branch may leave out. */
  isCash: z.boolean().optional(),
  branchId: id.optional(),
});

export const walletApi = {
  get: endpoint({
    summary: "Get the caller's wallet balance",
    method: 'GET',
    path: '/stores/:storeId/wallet',
    access: MEMBERS,
    input: nothing,
    output: wallet,
  }),
  listEntries: endpoint({
    summary: "List the caller's wallet entries, newest first",
    method: 'GET',
    path: '/stores/:storeId/wallet/entries',
    access: MEMBERS,
    input: pageQuery,
    output: pageOf(walletEntry),
  }),
  credit: endpoint({
    summary: "Add money that the store received to a member's wallet",
    method: 'POST',
    path: '/stores/:storeId/wallet/credits',
    access: OWNERS,
    idempotent: true,
    input: walletAdjustment,
    output: wallet,
  }),
  withdraw: endpoint({
    summary: "Remove money from a member's wallet, to pay it out or to correct a credit",
    method: 'POST',
    path: '/stores/:storeId/wallet/withdrawals',
    access: OWNERS,
    idempotent: true,
    input: walletAdjustment,
    output: wallet,
  }),
  listMemberWallets: endpoint({
    summary: 'List the wallets that hold money or, with `q`, find any member by name or email',
    method: 'GET',
    path: '/stores/:storeId/wallets',
    access: OWNERS,
    input: pageQuery.extend({ q: text(100).optional() }),
    output: pageOf(memberWallet),
  }),
  getMemberWallet: endpoint({
    summary: "Get a member's wallet",
    method: 'GET',
    path: '/stores/:storeId/wallets/:userId',
    access: OWNERS,
    input: nothing,
    output: memberWallet,
  }),
  listMemberEntries: endpoint({
    summary: "List a member's wallet entries, newest first",
    method: 'GET',
    path: '/stores/:storeId/wallets/:userId/entries',
    access: OWNERS,
    input: pageQuery,
    output: pageOf(walletEntry),
  }),
};
