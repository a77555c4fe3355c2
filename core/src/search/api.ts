import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { requiredText } from '../fields';
import { pageOf } from '../page';
import { OWNERS } from '../team/roles';

export const MISS_RETENTION_DAYS = 30;

export const synonymGroup = z
  .array(requiredText(40, 'Enter a word.'))
  .min(2, 'Enter at least two names, with commas between them.')
  .max(10, 'Use at most 10 names.');

const synonyms = z.object({ groups: z.array(synonymGroup).max(500, 'Use at most 500 synonyms.') });
export type Synonyms = z.output<typeof synonyms>;

const searchMiss = z.object({ query: z.string(), searchCount: z.int() });
export type SearchMiss = z.output<typeof searchMiss>;

export const searchApi = {
  getSynonyms: endpoint({
    summary: 'Get the groups of phrases that search treats as equal',
    method: 'GET',
    path: '/stores/:storeId/search-synonyms',
    access: OWNERS,
    input: nothing,
    output: synonyms,
  }),
  setSynonyms: endpoint({
    summary: 'Replace the groups of phrases that search treats as equal',
    method: 'PUT',
    path: '/stores/:storeId/search-synonyms',
    access: OWNERS,
    input: synonyms,
    output: synonyms,
  }),
  listMisses: endpoint({
    summary: "List shoppers' most frequent recent queries that still find nothing",
    method: 'GET',
    path: '/stores/:storeId/search-misses',
    access: OWNERS,
    input: nothing,
    output: pageOf(searchMiss),
  }),
};
