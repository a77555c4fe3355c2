import type { OrderFilters } from '@grocer/core/orders/api';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { ChipScroller } from '../../ui/ChipScroller';
import { FilterChip } from '../../ui/FilterChip';
import { SearchBox } from '../../ui/SearchBox';
import { BranchFilter } from '../stores/BranchFilter';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7, -1, -2, -3, -4, -5, -6];
const PAYMENT_OPTIONS = [
  { value: undefined, label: 'Any payment' },
  { value: 'unsettled', label: 'To settle', detail: 'Money to repay, or delivered with money still due' },
] as const;

interface BoardFiltersProps {
  filters: OrderFilters;
  onChange: (change: OrderFilters) => void;
}

export function BoardFilters({ filters, onChange }: BoardFiltersProps): ReactElement {
  const format = useFormat();
  const dates = DAY_OFFSETS.map((days) => dayjs(format.today()).add(days, 'day').format('YYYY-MM-DD'));
  const days = [
    { value: undefined, label: 'Any day' },
    ...dates.map((value) => ({ value, label: format.day(value) })),
  ];

  return (
    <>
      <SearchBox
        label="Search by number or name"
        initialText={filters.q}
        onSearch={(q) => onChange({ q: q || undefined })}
      />
      <ChipScroller>
        <FilterChip label="Day" options={days} value={filters.date} onChange={(date) => onChange({ date })} />
        <BranchFilter value={filters.branchId} onChange={(branchId) => onChange({ branchId })} />
        <FilterChip
          label="Payment"
          options={PAYMENT_OPTIONS}
          value={filters.payment}
          onChange={(payment) => onChange({ payment })}
        />
      </ChipScroller>
    </>
  );
}
