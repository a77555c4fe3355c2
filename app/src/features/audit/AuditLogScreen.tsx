import { AUDIT_CATEGORIES, type AuditCategory } from '@grocer/core/audit/api';
import type { Product } from '@grocer/core/catalog/product';
import type { DateRange } from '@grocer/core/date-range';
import { type ReactElement, useState } from 'react';
import { ChipScroller } from '../../ui/ChipScroller';
import { FilterChip } from '../../ui/FilterChip';
import { Screen } from '../../ui/Screen';
import { useTeam } from '../team/queries';
import { AuditList } from './AuditList';
import { CATEGORY_STYLES } from './category-styles';
import { DateFilter, ProductFilter } from './SheetFilters';

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All changes' },
  ...AUDIT_CATEGORIES.map((value) => ({ value, label: CATEGORY_STYLES[value].label })),
];

export function AuditLogScreen(): ReactElement {
  const [category, setCategory] = useState<AuditCategory>();
  const [userId, setUserId] = useState<string>();
  const [range, setRange] = useState<DateRange>();
  const [product, setProduct] = useState<Product>();
  const members = useTeam().data?.items ?? [];
  const memberOptions = [
    { value: undefined, label: 'Everyone' },
    ...members.map((member) => ({ value: member.userId, label: member.name })),
  ];

  return (
    <Screen
      title="Activity log"
      scroll={false}
      toolbar={
        <ChipScroller>
          <FilterChip
            label="Kind of change"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={setCategory}
          />
          <FilterChip label="Changed by" options={memberOptions} value={userId} onChange={setUserId} />
          <DateFilter value={range} onChange={setRange} />
          <ProductFilter value={product} onChange={setProduct} />
        </ChipScroller>
      }
    >
      <AuditList filters={{ ...range, category, userId, productId: product?.id }} />
    </Screen>
  );
}
