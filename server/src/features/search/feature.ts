import { searchApi } from '@grocer/core/search/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { deleteExpiredSearchMisses, listSearchMisses } from './search-misses';
import { getSynonyms, setSynonyms } from './synonyms';

export const search: Feature = {
  routes: [
    route(searchApi.getSynonyms, getSynonyms),
    route(searchApi.setSynonyms, setSynonyms),
    route(searchApi.listMisses, listSearchMisses),
  ],
  sweeps: [deleteExpiredSearchMisses],
};
