import { type ReactElement, useState } from 'react';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { createLazyComponent } from '../../../ui/lazy-component';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { useIsTablet } from '../../../ui/theme';
import { type ProductFilters, useProducts } from '../queries';
import { useStockBranch } from '../StockBranch';
import { NoProducts } from './NoProducts';
import { ProductFilterBar } from './ProductFilterBar';
import { ProductListActions } from './ProductListActions';
import { ProductRow } from './ProductRow';

const BulkActions = createLazyComponent(
  'BulkActions',
  async () => (await import('./BulkActions')).BulkActions,
);
const ProductPane = createLazyComponent(
  'ProductPane',
  async () => (await import('./ProductPane')).ProductPane,
);

export interface ProductsParams extends ProductFilters {
  /** The id of the product beside the list, on a tablet. */
  selected?: string;
}

export function ProductsScreen({
  q,
  categoryId,
  kind,
  stockStatus,
  state,
  ...params
}: ProductsParams): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const branchId = useStockBranch(params.branchId).id;
  const filters = { q, categoryId, kind, stockStatus, state };
  const query = useProducts({ ...filters, branchId });
  // Undefined unless the list is in bulk-selection mode.
  const [checkedIds, setCheckedIds] = useState<string[]>();

  function openProduct(productId: string): void {
    if (isTablet) go.setParams({ selected: productId });
    else go.to('EditProduct', { productId, branchId });
  }

  function handleRowPress(productId: string): void {
    if (!checkedIds) openProduct(productId);
    else if (checkedIds.includes(productId)) setCheckedIds(checkedIds.filter((id) => id !== productId));
    else setCheckedIds([...checkedIds, productId]);
  }

  return (
    <SplitView
      list={
        <Screen
          title="Products"
          scroll={false}
          actions={
            checkedIds ? (
              <Button label="Done" kind="secondary" onPress={() => setCheckedIds(undefined)} />
            ) : (
              <ProductListActions
                branchId={branchId}
                onOpenProduct={openProduct}
                onStartSelection={() => setCheckedIds([])}
              />
            )
          }
          toolbar={<ProductFilterBar filters={filters} branchId={branchId} onChange={go.setParams} />}
          footer={
            checkedIds && (
              <BulkActions
                productIds={checkedIds}
                filters={{ ...filters, branchId }}
                onSelect={setCheckedIds}
                onDone={() => setCheckedIds(undefined)}
              />
            )
          }
        >
          <PagedList
            scrollResetKey={JSON.stringify(filters)}
            grouped
            query={query}
            renderItem={(product) => (
              <ProductRow
                product={product}
                isOpen={isTablet && product.id === params.selected}
                isChecked={checkedIds?.includes(product.id)}
                onPress={() => handleRowPress(product.id)}
              />
            )}
            empty={<NoProducts isFiltered={Object.values(filters).some(Boolean)} />}
          />
        </Screen>
      }
      detail={<ProductPane productId={params.selected} branchId={branchId} />}
    />
  );
}
