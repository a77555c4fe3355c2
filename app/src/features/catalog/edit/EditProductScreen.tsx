import type { ReactElement } from 'react';
import type { ScreenParams } from '../../../navigation/routes';
import { useGo } from '../../../navigation/use-go';
import { useStockBranch } from '../StockBranch';
import { ProductEditor } from './ProductEditor';

export function EditProductScreen({ productId, branchId }: ScreenParams['EditProduct']): ReactElement {
  const go = useGo();
  const branch = useStockBranch(branchId);
  return (
    <ProductEditor
      key={productId}
      productId={productId}
      branchId={branch.id}
      onSaved={go.back}
      onDeleted={go.back}
    />
  );
}
