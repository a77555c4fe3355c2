import { SHOP } from '@grocer/dev/fixtures/places';
import { uploadImage } from '../../support/images';
import { members, owners, type Samples, unique } from '../sample';

export const samples: Samples = {
  create: {
    who: 'user',
    args: () => ({
      name: 'Deli',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
      branch: { name: 'Main', ...SHOP },
    }),
  },
  join: { who: 'user', args: ({ store }) => ({ code: store.code }) },
  get: { who: members },
  update: { who: owners, args: async ({ owner }) => ({ logoUrl: await uploadImage(owner) }) },
  createBranch: { who: owners, args: () => ({ name: unique('Branch'), ...SHOP }) },
  updateBranch: { who: owners, args: ({ branchId }) => ({ branchId, open: false }) },
  getPolicies: { who: 'public' },
  updatePolicies: { who: owners, args: () => ({ terms: 'Terms', privacyNotice: 'Privacy' }) },
};
