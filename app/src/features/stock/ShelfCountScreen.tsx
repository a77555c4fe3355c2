import type { Product } from '@grocer/core/catalog/product';
import { formatQuantity } from '@grocer/core/quantity';
import type { StockChange } from '@grocer/core/stock/api';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Badge } from '../../ui/Badge';
import { RowGroup, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import type { ScanFieldHandle } from '../../ui/scanner/ScanField';
import { Screen } from '../../ui/Screen';
import { ProductPicture } from '../catalog/ProductPicture';
import { StockBranchChip, useStockBranch } from '../catalog/StockBranch';
import { CountSheet } from './CountSheet';
import { formatDelta } from './format-delta';
import { ProductFinder } from './ProductFinder';

interface SavedCount extends StockChange {
  product: Product;
}

export function ShelfCountScreen(params: { branchId?: string }): ReactElement {
  const branchId = useStockBranch(params.branchId).id;
  return (
    <Screen title="Shelf count" toolbar={<StockBranchChip branchId={branchId} />}>
      <BranchCount key={branchId} branchId={branchId} />
    </Screen>
  );
}

function BranchCount({ branchId }: { branchId: string }): ReactElement {
  const [openProduct, setOpenProduct] = useState<Product>();
  const [savedCounts, setSavedCounts] = useState<SavedCount[]>([]);
  const scanFieldRef = useRef<ScanFieldHandle>(null);
  useEffect(() => {
    if (!openProduct) scanFieldRef.current?.focus();
  }, [openProduct]);

  function addSavedCount(count: SavedCount): void {
    setSavedCounts((counts) => [count, ...counts.filter(({ productId }) => productId !== count.productId)]);
  }

  return (
    <>
      <ProductFinder scanFieldRef={scanFieldRef} onFind={setOpenProduct} />
      {savedCounts.length === 0 ? (
        <EmptyState
          icon={ClipboardCheck}
          title="Scan a product, then count it"
          detail="Each count is saved at once, and allows for orders still to be picked. The shop can stay open."
        />
      ) : (
        <Section title="Counted">
          <RowGroup>
            {savedCounts.map(({ product, stock, delta }) => (
              <ListRow
                key={product.id}
                title={product.name}
                subtitle={`${formatQuantity(stock, product)} left to sell`}
                leading={
                  <ProductPicture image={product.images[0]} categoryIcon={product.categoryIcon} width={40} />
                }
                trailing={
                  <Badge tone={delta === 0 ? 'green' : 'amber'} label={formatDelta(delta, product)} />
                }
                opensSheet
                onPress={() => setOpenProduct(product)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {openProduct && (
        <CountSheet
          key={openProduct.id}
          product={openProduct}
          branchId={branchId}
          onCounted={(change) => addSavedCount({ ...change, product: openProduct })}
          onClose={() => setOpenProduct(undefined)}
        />
      )}
    </>
  );
}
