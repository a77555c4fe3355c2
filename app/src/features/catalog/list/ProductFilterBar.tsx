import { BASE_KIND_LABELS, BASE_KINDS } from '@grocer/core/catalog/kinds';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Option } from '../../../ui/Chips';
import { FilterChip } from '../../../ui/FilterChip';
import { SearchBox } from '../../../ui/SearchBox';
import { space } from '../../../ui/tokens';
import type { ProductFilters } from '../queries';
import { StockBranchChip } from '../StockBranch';
import { useCategoryOptions } from '../use-category-options';

const STOCK_OPTIONS: Option<ProductFilters['stockStatus']>[] = [
  { value: undefined, label: 'Any stock' },
  { value: 'in', label: 'In stock' },
  { value: 'low', label: 'Low stock', detail: 'Includes what has run out' },
  { value: 'out', label: 'Out of stock' },
];
const KIND_OPTIONS: Option<ProductFilters['kind']>[] = [
  { value: undefined, label: 'All kinds' },
  ...BASE_KINDS.map((value) => ({ value, label: BASE_KIND_LABELS[value] })),
];
const STATE_OPTIONS: Option<ProductFilters['state']>[] = [
  { value: undefined, label: 'Shown or hidden' },
  { value: 'active', label: 'Shown in the shop' },
  { value: 'inactive', label: 'Hidden' },
];

interface ProductFilterBarProps {
  filters: ProductFilters;
  branchId: string;
  onChange: (change: ProductFilters) => void;
}

export function ProductFilterBar({ filters, branchId, onChange }: ProductFilterBarProps): ReactElement {
  const categoryOptions = useCategoryOptions({ value: undefined, label: 'All categories' });
  return (
    <>
      <SearchBox
        label="Search products"
        initialText={filters.q}
        onSearch={(q) => onChange({ q: q || undefined })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <StockBranchChip branchId={branchId} />
        <FilterChip
          label="Stock"
          options={STOCK_OPTIONS}
          value={filters.stockStatus}
          onChange={(stockStatus) => onChange({ stockStatus })}
        />
        <FilterChip
          label="Category"
          options={categoryOptions}
          value={filters.categoryId}
          onChange={(categoryId) => onChange({ categoryId })}
        />
        <FilterChip
          label="Kind"
          options={KIND_OPTIONS}
          value={filters.kind}
          onChange={(kind) => onChange({ kind })}
        />
        <FilterChip
          label="In the shop"
          options={STATE_OPTIONS}
          value={filters.state}
          onChange={(state) => onChange({ state })}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
