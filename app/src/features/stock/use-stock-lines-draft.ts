import type { Product } from '@grocer/core/catalog/product';
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from '../../data/current-store';
import { showNotice } from '../../data/toast';
import { useSaved } from '../../data/use-saved';
import { useGo } from '../../navigation/use-go';
import type { StockLinesForm, StockLinesValues } from './use-stock-lines-form';

interface Draft {
  values: StockLinesValues;
  productsById: Record<string, Product>;
  /** The screen's parameters, which select the branch. */
  params: Record<string, string | undefined>;
}

interface DraftControl extends Pick<Draft, 'productsById'> {
  /** Call before adding a line for `product`. */
  cacheProduct: (product: Product) => void;
  discardDraft: () => Promise<void>;
}

/** The current screen's draft in this store. */
export function useSavedDraft(): ReturnType<typeof useSaved<Draft | null>> {
  return useSaved<Draft | null>(`draft:${useStore().store.id}:${useRoute().name}`, null);
}

/** Saves the form's lines on the device as they change, and restores them after a reload or a restart. */
export function useStockLinesDraft(form: StockLinesForm): DraftControl {
  const go = useGo();
  const { params } = useRoute();
  const [draft, updateDraft] = useSavedDraft();
  const [addedProducts, setAddedProducts] = useState<Draft['productsById']>({});
  const productsById = { ...draft?.productsById, ...addedProducts };
  const isLoaded = draft !== undefined;
  const { subscribe } = form;

  const restoreDraft = useEffectEvent(() => {
    if (!draft) return;
    form.reset(draft.values, { keepDefaultValues: true });
    go.setParams(draft.params);
    showNotice('Your unsaved list is back.');
  });
  useEffect(() => {
    if (isLoaded) restoreDraft();
  }, [isLoaded]);

  const saveDraft = useEffectEvent((products: Draft['productsById'], screenParams: object | undefined) => {
    const values = form.getValues();
    void updateDraft((previous) =>
      values.items.length === 0
        ? null
        : { values, productsById: { ...previous?.productsById, ...products }, params: { ...screenParams } },
    );
  });
  useEffect(() => {
    if (!isLoaded) return undefined;
    saveDraft(addedProducts, params);
    return subscribe({ formState: { values: true }, callback: () => saveDraft(addedProducts, params) });
  }, [isLoaded, addedProducts, params, subscribe]);

  return {
    productsById,
    cacheProduct: (product) => setAddedProducts((products) => ({ ...products, [product.id]: product })),
    discardDraft: () => updateDraft(() => null),
  };
}
