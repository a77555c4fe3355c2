import type { Page } from '@grocer/core/page';
import { searchApi, type SearchMiss, type Synonyms } from '@grocer/core/search/api';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

export function useSynonyms(): Query<Synonyms> {
  return useQuery(searchApi.getSynonyms, {}, { refetchOn: ['catalog'] });
}

export function useSearchMisses(): Query<Page<SearchMiss>> {
  return useQuery(searchApi.listMisses, {}, { refetchOn: ['catalog'] });
}

export function useSetSynonyms(): Action<typeof searchApi.setSynonyms> {
  return useAction(searchApi.setSynonyms, ['catalog']);
}
