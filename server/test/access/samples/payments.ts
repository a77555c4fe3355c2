import { members, type Samples } from '../sample';

export const samples: Samples = {
  listMethods: { who: members },
};
