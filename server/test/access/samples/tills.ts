import { api } from '@grocer/core/api';
import { owners, type Samples } from '../sample';

export const samples: Samples = {
  listKeys: { who: owners },
  createKey: { who: owners, args: ({ branchId }) => ({ name: 'Front till', branchId }) },
  revokeKey: {
    who: owners,
    args: async (shop) => ({
      keyId: (await shop.owner.call(api.tills.createKey, { name: 'Front till' })).id,
    }),
  },
  applyBatch: {
    who: 'till',
    args: async (shop) => ({ kind: 'sale', items: [{ sku: (await shop.addProduct()).sku, qty: 1 }] }),
  },
};
