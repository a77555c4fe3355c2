import { owners, type Samples } from '../sample';

export const samples: Samples = { list: { who: owners } };
