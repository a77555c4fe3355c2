import type { Samples } from '../sample';

export const samples: Samples = {
  search: { who: 'user', args: () => ({ q: 'Orchard' }) },
  searchNearStore: { who: 'public', args: () => ({ q: 'Orchard' }) },
  getMapStyleUrls: { who: 'public' },
};
