import { owners, type Samples } from '../sample';

export const samples: Samples = {
  listBlockers: { who: owners },
  close: { who: owners, args: ({ store }) => ({ code: store.code }) },
};
