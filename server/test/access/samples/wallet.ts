import { creditWallet } from '@grocer/dev/fixtures/payments';
import { members, owners, type Samples } from '../sample';

const getCustomerArgs = (shop) => ({ userId: shop.customer.id });

export const samples: Samples = {
  get: { who: members },
  listEntries: { who: members },
  credit: {
    who: owners,
    args: (shop) => ({ userId: shop.customer.id, amount: 500, note: 'Cash', isCash: true }),
  },
  withdraw: {
    who: owners,
    async args({ owner, customer }) {
      await creditWallet(owner, customer, 500);
      return { userId: customer.id, amount: 500, note: 'Paid out', isCash: true };
    },
  },
  listMemberWallets: { who: owners },
  getMemberWallet: { who: owners, args: getCustomerArgs },
  listMemberEntries: { who: owners, args: getCustomerArgs },
};
