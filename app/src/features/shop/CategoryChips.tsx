import type { ShopCategory } from '@grocer/core/shop/api';
import { memo, type ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Chips } from '../../ui/Chips';

interface CategoryChipsProps {
  categories: ShopCategory[];
  /** The screen's `categoryId` parameter, which the chips update. */
  selectedId: string | undefined;
}

/** Memoized, because its screen re-renders for each page of products. */
export const CategoryChips = memo(function CategoryChips({
  categories,
  selectedId,
}: CategoryChipsProps): ReactElement {
  const go = useGo();
  const options = [
    { value: undefined, label: 'All' },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Chips
      scroll
      label="Category"
      options={options}
      value={selectedId}
      onChange={(categoryId) => go.setParams({ categoryId })}
    />
  );
});
