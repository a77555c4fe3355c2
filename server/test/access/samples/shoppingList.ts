import type { Samples } from '../sample';

export const samples: Samples = {
  match: { who: 'public', args: () => ({ text: '2 milk' }) },
};
