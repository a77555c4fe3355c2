import { BASE_KIND_LABELS, BASE_KINDS } from '@grocer/core/catalog/kinds';
import type { ReactElement } from 'react';
import type { Option } from '../../../ui/Chips';
import { ChipScroller } from '../../../ui/ChipScroller';
import { FilterChip } from '../../../ui/FilterChip';
import { SearchBox } from '../../../ui/SearchBox';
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
  { value: 'active', label: 'Shown' },
  { value: 'inactive', label: 'Hidden' },
];

interface ProductFilterBarProps {
  filters: ProductFilters;
  branchId: string;
  onChange: (change: ProductFilters) => void;
}

export function ProductFilterBar({ filters, branchId, onChange }: ProductFilterBarProps): ReactElement {
  const categoryOptions = useCategoryOptions({ value: undefined, label: 'All categories' });
  const filterDefinitions = [
    { name: 'stockStatus', label: 'Stock', options: STOCK_OPTIONS },
    { name: 'categoryId', label: 'Category', options: categoryOptions },
    { name: 'kind', label: 'Kind', options: KIND_OPTIONS },
    { name: 'state', label: 'In the shop', options: STATE_OPTIONS },
  ] as const;
  // Active filters come first, so that one set by a link is not scrolled out of view.
  const sortedDefinitions = [
    ...filterDefinitions.filter(({ name }) => filters[name]),
    ...filterDefinitions.filter(({ name }) => !filters[name]),
  ];

  return (
    <>
      <SearchBox
        label="Search products"
        initialText={filters.q}
        onSearch={(q) => onChange({ q: q || undefined })}
      />
      <ChipScroller
        // A new key scrolls back to the start when the order changes.
        key={sortedDefinitions.map(({ name }) => name).join()}
      >
        <StockBranchChip branchId={branchId} />
        {sortedDefinitions.map(({ name, ...chip }) => (
          <FilterChip<string | undefined>
            key={name}
            {...chip}
            value={filters[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </ChipScroller>
    </>
  );
}
