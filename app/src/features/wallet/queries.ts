import { type MemberWallet, type Wallet, walletApi, type WalletEntry } from '@grocer/core/wallet/api';
import { type Action, useAction } from '../../data/use-action';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

const REFETCH_ON_WALLET: QueryOptions = { refetchOn: ['wallet'] };

export function useWallet(): Query<Wallet> {
  return useQuery(walletApi.get, {}, REFETCH_ON_WALLET);
}

export function useWalletEntries(): PagedQuery<WalletEntry> {
  return usePagedQuery(walletApi.listEntries, {}, REFETCH_ON_WALLET);
}

export function useMemberWallets(q: string | undefined): PagedQuery<MemberWallet> {
  return usePagedQuery(walletApi.listMemberWallets, { q }, { ...REFETCH_ON_WALLET, keepPrevious: true });
}

export function useMemberWallet(userId: string): Query<MemberWallet> {
  return useQuery(walletApi.getMemberWallet, { userId }, REFETCH_ON_WALLET);
}

export function useMemberWalletEntries(userId: string): PagedQuery<WalletEntry> {
  return usePagedQuery(walletApi.listMemberEntries, { userId }, REFETCH_ON_WALLET);
}

export type WalletOperation = 'credit' | 'withdraw';

export function useAdjustWallet(operation: WalletOperation): Action<(typeof walletApi)[WalletOperation]> {
  return useAction(walletApi[operation], ['wallet']);
}
