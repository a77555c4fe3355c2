import { SHOP } from '@grocer/dev/fixtures/places';
import { members, type Samples } from '../sample';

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
};
