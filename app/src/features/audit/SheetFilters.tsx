import type { Product } from '@grocer/core/catalog/product';
import { addDays, type DateRange } from '@grocer/core/date-range';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../data/use-format';
import { FilterChip } from '../../ui/FilterChip';
import { DateRangeSheet, formatRange } from '../../ui/form/DateRangePicker';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';

interface FilterProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

const CHOOSE_DATES = 'Choose dates…';

export function DateFilter({ value, onChange }: FilterProps<DateRange>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = useFormat().today();
  const lastWeek = { from: addDays(today, -6), to: today };
  const rangesByLabel: Record<string, DateRange | undefined> = {
    'Any date': undefined,
    Today: { from: today, to: today },
    'Last 7 days': lastWeek,
  };
  const presetLabel = Object.entries(rangesByLabel).find(
    ([, range]) => range?.from === value?.from && range?.to === value?.to,
  )?.[0];
  const customLabels = value && !presetLabel ? [formatRange(value)] : [];
  const labels = [...Object.keys(rangesByLabel), ...customLabels, CHOOSE_DATES];

  function selectLabel(label: string): void {
    if (label === CHOOSE_DATES) setIsSheetOpen(true);
    else if (label in rangesByLabel) onChange(rangesByLabel[label]);
  }

  return (
    <>
      <FilterChip
        label="Dates"
        options={labels.map((label) => ({ value: label, label }))}
        value={presetLabel ?? customLabels[0]}
        onChange={selectLabel}
      />
      {isSheetOpen && (
        <DateRangeSheet
          value={value ?? lastWeek}
          max={today}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ProductFilter({ value, onChange }: FilterProps<Product>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    { value: 'any', label: 'Any product' },
    ...(value ? [{ value: value.id, label: value.name }] : []),
    { value: 'choose', label: 'Choose a product…' },
  ];

  function selectOption(option: string): void {
    if (option === 'choose') setIsSheetOpen(true);
    else if (option === 'any') onChange(undefined);
  }

  return (
    <>
      <FilterChip label="Product" options={options} value={value?.id} onChange={selectOption} />
      {isSheetOpen && (
        <ProductPickerSheet includesBundles onPick={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
