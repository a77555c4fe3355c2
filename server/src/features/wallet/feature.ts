import { walletApi } from '@grocer/core/wallet/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { creditWallet, withdrawFromWallet } from './adjust-wallet';
import { getWallet } from './get-wallet';
import { listMemberEntries, listOwnEntries } from './list-entries';
import { getMemberWallet, listMemberWallets } from './member-wallets';

export const wallet: Feature = {
  routes: [
    route(walletApi.get, getWallet),
    route(walletApi.listEntries, listOwnEntries),
    route(walletApi.credit, creditWallet),
    route(walletApi.withdraw, withdrawFromWallet),
    route(walletApi.listMemberWallets, listMemberWallets),
    route(walletApi.getMemberWallet, getMemberWallet),
    route(walletApi.listMemberEntries, listMemberEntries),
  ],
};
