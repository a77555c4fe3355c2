import type { Product } from '@grocer/core/catalog/product';
import { useEffect, useEffectEvent } from 'react';
import { get } from 'react-hook-form';
import { useStore } from '../../../data/current-store';
import { showDone } from '../../../data/toast';
import { useForm } from '../../../ui/form/use-form';
import { useUpdateProduct } from '../queries';
import { type ProductForm, productFormSchema, toFormValues } from './product-form';

export function useEditProductForm(product: Product, onSaved: (() => void) | undefined): ProductForm {
  const { units } = useStore().store;
  const updateProduct = useUpdateProduct();
  const form: ProductForm = useForm({
    schema: productFormSchema,
    defaults: toFormValues(product, units),
    async onSubmit(values) {
      // Unedited fields are omitted, so that saving cannot revert a colleague's change to them.
      const changes = Object.fromEntries(Object.entries(values).filter(([name]) => isEdited(name)));
      const savedProduct = await updateProduct({
        ...changes,
        productId: product.id,
        branchId: product.branchId,
      });
      form.reset(toFormValues(savedProduct, units));
      showDone('Saved');
      onSaved?.();
    },
  });
  const { isDirty, defaultValues } = form.formState;

  function isEdited(name: string): boolean {
    return JSON.stringify(get(form.getValues(), name)) !== JSON.stringify(get(defaultValues, name));
  }

  const resetUnlessDirty = useEffectEvent((latestProduct: Product) => {
    if (!isDirty) form.reset(toFormValues(latestProduct, units));
  });
  useEffect(() => resetUnlessDirty(product), [product]);
  return form;
}
