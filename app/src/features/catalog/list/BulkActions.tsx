import { type BulkChanges, MAX_BULK_PRODUCTS } from '@grocer/core/catalog/bulk-update';
import { plural } from '@grocer/core/words';
import { type ReactElement, useState } from 'react';
import { showDone } from '../../../data/toast';
import { Button } from '../../../ui/Button';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { type ProductFilters, useBulkUpdateProducts, useMatchingProductIds } from '../queries';
import { BulkCategorySheet, BulkPriceSheet, BulkTaxSheet, BulkVisibilitySheet } from './BulkSheets';

const ACTIONS = [
  { label: 'Price', Sheet: BulkPriceSheet },
  { label: 'Category', Sheet: BulkCategorySheet },
  { label: 'Tax', Sheet: BulkTaxSheet },
  { label: 'Show or hide', Sheet: BulkVisibilitySheet },
];

interface BulkActionsProps {
  productIds: string[];
  filters: ProductFilters;
  onSelect: (productIds: string[]) => void;
  onDone: () => void;
}

export function BulkActions({ productIds, filters, onSelect, onDone }: BulkActionsProps): ReactElement {
  const fetchMatchingIds = useMatchingProductIds(filters);
  const updateProducts = useBulkUpdateProducts();
  const [openAction, setOpenAction] = useState<(typeof ACTIONS)[number]>();
  const selectionLabel = plural(productIds.length, 'product');

  async function applyChanges(changes: BulkChanges): Promise<void> {
    await updateProducts({ ...changes, productIds });
    showDone(`${selectionLabel} changed`);
    onDone();
  }

  return (
    <>
      <Row justify="space-between">
        <Text bold aria-live="polite">
          {selectionLabel} selected{productIds.length === MAX_BULK_PRODUCTS && ', the most at once'}
        </Text>
        {productIds.length === 0 ? (
          <Button label="Select all" kind="plain" onPress={() => fetchMatchingIds().then(onSelect)} />
        ) : (
          <Button label="Clear" kind="plain" onPress={() => onSelect([])} />
        )}
      </Row>
      <Row wrap>
        {ACTIONS.map((action) => (
          <Stack key={action.label} style={{ flexGrow: 1, minWidth: '48%' }}>
            <Button
              label={action.label}
              kind="soft"
              writes
              disabled={productIds.length === 0}
              opensSheet
              onPress={() => setOpenAction(action)}
            />
          </Stack>
        ))}
      </Row>
      {openAction && (
        <openAction.Sheet
          submit={{ label: `Change ${selectionLabel}` }}
          onApply={applyChanges}
          onClose={() => setOpenAction(undefined)}
        />
      )}
    </>
  );
}
