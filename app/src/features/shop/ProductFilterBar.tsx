import type { ProductSort } from '@grocer/core/catalog/product-query';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Chip, type Option } from '../../ui/Chips';
import { ChipScroller } from '../../ui/ChipScroller';
import { FilterChip } from '../../ui/FilterChip';
import { useRunningOffers } from '../offers/RunningOffersProvider';
import { AllergenFilter } from './AllergenFilter';

const SORT_OPTIONS: Option<ProductSort>[] = [
  { value: 'name', label: 'A to Z' },
  { value: 'price-low', label: 'Lowest price' },
  { value: 'price-high', label: 'Highest price' },
  { value: 'newest', label: 'Newest' },
];

interface ProductFilterBarProps {
  /** The screen's `sort` parameter, which the bar updates. */
  sort: ProductSort | undefined;
  /** Left out for a search, whose default order is relevance. */
  defaultSort?: ProductSort;
  /** Whether the screen's `offer` parameter is set. Undefined hides that filter. */
  isOffersOnly: boolean | undefined;
}

export function ProductFilterBar({ sort, defaultSort, isOffersOnly }: ProductFilterBarProps): ReactElement {
  const go = useGo();
  const { hasOffers } = useRunningOffers();
  const defaultLabel = SORT_OPTIONS.find(({ value }) => value === defaultSort)?.label ?? 'Best match';
  const options = [
    { value: undefined, label: defaultLabel },
    ...SORT_OPTIONS.filter(({ value }) => value !== defaultSort),
  ];
  return (
    <ChipScroller>
      <FilterChip
        label="Sort by"
        options={options}
        value={sort}
        onChange={(value) => go.setParams({ sort: value })}
      />
      {isOffersOnly !== undefined && (hasOffers || isOffersOnly) && (
        <Chip
          label="Offers"
          selected={isOffersOnly}
          onPress={() => go.setParams({ offer: isOffersOnly ? undefined : 'any' })}
        />
      )}
      <AllergenFilter />
    </ChipScroller>
  );
}
