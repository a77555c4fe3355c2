import { type DateRange, dateRange } from '@grocer/core/date-range';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { Chips } from '../Chips';
import { useIsTablet } from '../theme';
import { DateField } from './DateTimeField';
import { FormSheet } from './FormSheet';
import { useForm } from './use-form';

interface DateRangeProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** The latest selectable date. */
  max?: string | undefined;
}

interface DateRangePickerProps extends DateRangeProps {
  presets: readonly (DateRange & { label: string })[];
}

/** A chip for each preset, and one that opens a sheet for any other range. */
export function DateRangePicker({ presets, ...props }: DateRangePickerProps): ReactElement {
  const { value, onChange } = props;
  const isTablet = useIsTablet();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedPreset = presets.find(({ from, to }) => from === value.from && to === value.to);
  const customLabel = selectedPreset ? 'Choose dates' : formatRange(value);
  const labels = [...presets.map(({ label }) => label), customLabel];

  function selectChip(selectedLabel: string): void {
    const preset = presets.find(({ label }) => label === selectedLabel);
    if (preset) onChange({ from: preset.from, to: preset.to });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Chips
        scroll={!isTablet}
        label="Dates"
        options={labels.map((label) => ({ value: label, label }))}
        value={selectedPreset?.label ?? customLabel}
        onChange={selectChip}
      />
      {isSheetOpen && <DateRangeSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function DateRangeSheet({
  value,
  onChange,
  max,
  onClose,
}: DateRangeProps & { onClose: () => void }): ReactElement {
  const form = useForm({
    schema: dateRange,
    defaults: value,
    async onSubmit(range) {
      onChange(range);
      onClose();
    },
  });
  return (
    <FormSheet title="Choose dates" form={form} submit={{ label: 'Apply', writes: false }} onClose={onClose}>
      <DateField form={form} name="from" label="First day" max={max} />
      <DateField form={form} name="to" label="Last day" max={max} />
    </FormSheet>
  );
}

export function formatRange({ from, to }: DateRange): string {
  const lastDay = dayjs(to).format('D MMM YYYY');
  if (from === to) return lastDay;
  return `${dayjs(from).format(dayjs(from).isSame(to, 'year') ? 'D MMM' : 'D MMM YYYY')} – ${lastDay}`;
}
