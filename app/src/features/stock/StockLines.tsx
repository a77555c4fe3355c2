import type { Product } from '@grocer/core/catalog/product';
import { addQuantities } from '@grocer/core/quantity';
import { plural } from '@grocer/core/words';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useFieldArray } from 'react-hook-form';
import { showNotice } from '../../data/toast';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { LeaveGuard } from '../../ui/form/LeaveGuard';
import type { ScanFieldHandle } from '../../ui/scanner/ScanField';
import { ProductFinder } from './ProductFinder';
import { StockLineCard } from './StockLineCard';
import { useStockLinesDraft } from './use-stock-lines-draft';
import type { StockLinesForm } from './use-stock-lines-form';

interface StockLinesProps {
  form: StockLinesForm;
  emptyTitle: string;
  hasUseBy?: boolean;
  /** Further fields, shown once there is a line. */
  children?: ReactNode;
}

export function StockLines({ form, emptyTitle, hasUseBy = false, children }: StockLinesProps): ReactElement {
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const { productsById, cacheProduct, discardDraft } = useStockLinesDraft(form);
  const scanFieldRef = useRef<ScanFieldHandle>(null);

  function addProduct(product: Product): void {
    if (form.saving) {
      showNotice(`Still saving. Add ${product.name} again in a moment.`);
      return;
    }
    // A line that has a use-by date is complete, so the next scan starts a line for another date.
    const items = form.getValues('items');
    const index = items.findIndex(({ productId, useBy }) => productId === product.id && !useBy);
    if (index >= 0 && !product.sellByWeight) {
      form.setValue(`items.${index}.qty`, addQuantities(items[index]?.qty || 0, 1), { shouldValidate: true });
      return;
    }
    cacheProduct(product);
    append({ productId: product.id, qty: product.sellByWeight ? 0 : 1, useBy: null }, { shouldFocus: false });
  }

  const cards = lines.flatMap(({ id, productId }, index) => {
    const product = productsById[productId];
    return product ? (
      <StockLineCard
        key={id}
        form={form}
        index={index}
        product={product}
        hasUseBy={hasUseBy}
        onQuantitySubmit={() => scanFieldRef.current?.focus()}
        onRemove={() => remove(index)}
      />
    ) : (
      []
    );
  });

  return (
    <>
      <ProductFinder scanFieldRef={scanFieldRef} continuous onFind={addProduct} />
      {lines.length === 0 ? (
        <EmptyState
          icon={ScanBarcode}
          title={emptyTitle}
          detail="Scan each item, or scan one and type the quantity. You can also search by name."
        />
      ) : (
        <>
          {/* Newest first, so that the line just scanned is next to the scan field. */}
          <Section title={plural(lines.length, 'line')}>{cards.reverse()}</Section>
          {children}
        </>
      )}
      <LeaveGuard form={form} onDiscard={discardDraft} />
    </>
  );
}
