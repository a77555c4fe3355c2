import type { Product } from '@grocer/core/catalog/product';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { showDone } from '../../../data/toast';
import { ConfirmButton } from '../../../ui/Confirm';
import { LeaveGuard } from '../../../ui/form/LeaveGuard';
import { SubmitButton } from '../../../ui/form/SubmitButton';
import { useDeletion } from '../../../ui/form/use-deletion';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import { useDeleteProduct, useProduct } from '../queries';
import { ProductFormFields } from './ProductFormFields';
import { StockCard } from './StockCard';
import { useEditProductForm } from './use-edit-product-form';

interface EditorCallbacks {
  onSaved?: () => void;
  onDeleted: () => void;
  onDirtyChange?: (isDirty: boolean) => void;
}

export function ProductEditor({
  productId,
  branchId,
  ...callbacks
}: EditorCallbacks & { productId: string; branchId: string }): ReactElement {
  const query = useProduct(productId, branchId);
  if (query.data) return <LoadedEditor product={query.data} {...callbacks} />;
  return (
    <Screen title="Product">
      <Loaded query={query} />
    </Screen>
  );
}

function LoadedEditor({
  product,
  onSaved,
  onDeleted,
  onDirtyChange,
}: EditorCallbacks & { product: Product }): ReactElement {
  const deleteProduct = useDeleteProduct();
  const form = useEditProductForm(product, onSaved);
  const { isDirty } = useFormState({ control: form.control });
  useEffect(() => {
    onDirtyChange?.(isDirty);
    return () => onDirtyChange?.(false);
  }, [isDirty, onDirtyChange]);

  const [deleteAndLeave, isDeleting] = useDeletion(async () => {
    await deleteProduct({ productId: product.id });
    showDone(`${product.name} deleted`);
    onDeleted();
  });

  return (
    <Screen title={product.name} footer={<SubmitButton form={form} label="Save" disabled={!isDirty} />}>
      <StockCard product={product} />
      <ProductFormFields form={form} branchId={product.branchId} product={product} />
      <ConfirmButton
        label="Delete product"
        icon={Trash}
        question={`Delete ${product.name}?`}
        consequence="It leaves the shop and this list for good. Orders that include it are kept."
        onPress={deleteAndLeave}
      />
      {!isDeleting && <LeaveGuard form={form} />}
    </Screen>
  );
}
