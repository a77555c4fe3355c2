import type { Product } from '@grocer/core/catalog/product';
import { stockApi, type StockChange } from '@grocer/core/stock/api';
import type { ReactElement } from 'react';
import { FormSheet } from '../../ui/form/FormSheet';
import { useForm } from '../../ui/form/use-form';
import { QuantityField } from '../catalog/QuantityField';
import { useCountStock } from './queries';
import { StockSummary } from './StockSummary';

interface CountSheetProps {
  product: Product;
  branchId: string;
  onCounted?: (change: StockChange) => void;
  onClose: () => void;
}

/** Saves immediately, because a count that waited in a draft would overwrite the sales made meanwhile. */
export function CountSheet({ product, branchId, onCounted, onClose }: CountSheetProps): ReactElement {
  const countStock = useCountStock();
  const form = useForm({
    schema: stockApi.count.input,
    defaults: { branchId, items: [{ productId: product.id, qty: undefined }] },
    async onSubmit(count) {
      const [change] = (await countStock(count)).items;
      if (change) onCounted?.(change);
      onClose();
    },
  });

  return (
    <FormSheet title={product.name} form={form} submit={{ label: 'Save count' }} onClose={onClose}>
      <StockSummary product={product} branchId={branchId} />
      <QuantityField
        form={form}
        name="items.0.qty"
        label="Counted"
        hint="Count everything on the shelf and in the back, but not what is packed for orders."
        product={product}
        autoFocus
      />
    </FormSheet>
  );
}
