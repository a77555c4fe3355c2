import type { Output } from '@grocer/core/endpoint';
import { importsApi } from '@grocer/core/imports/api';
import type { CatalogImport, ImportSettings } from '@grocer/core/imports/catalog-import';
import { useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

export interface ImportActions {
  update: (changes: Partial<ImportSettings>) => Promise<void>;
  apply: (options?: { fetchImages: boolean }) => Promise<void>;
}

export interface ImportStepProps {
  catalogImport: CatalogImport;
  actions: ImportActions;
}

export function useImports(): Query<Output<typeof importsApi.list>> {
  return useQuery(importsApi.list, {}, { refetchOn: ['imports'], throttleMs: 2000 });
}

/** Each action resolves once `query` holds its result, so that a step never shows stale data in between. */
export function useImport(importId: string): { query: Query<CatalogImport>; actions: ImportActions } {
  const query = useQuery(importsApi.get, { importId }, { refetchOn: ['imports'] });
  const updateImport = useAction(importsApi.update);
  const applyImport = useAction(importsApi.apply);
  return {
    query,
    actions: {
      async update(changes) {
        await updateImport({ importId, ...changes });
        await query.refetch();
      },
      async apply(options) {
        await applyImport({ importId, ...options });
        await query.refetch();
      },
    },
  };
}
