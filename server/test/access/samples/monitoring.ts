import type { Samples } from '../sample';

export const samples: Samples = { getSettings: { who: 'public' } };
