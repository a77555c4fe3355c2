import { owners, type Samples } from '../sample';

export const samples: Samples = {
  getSynonyms: { who: owners },
  setSynonyms: { who: owners, args: () => ({ groups: [['aubergine', 'eggplant']] }) },
  listMisses: { who: owners },
};
