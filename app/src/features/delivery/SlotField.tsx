import type { ReactElement } from 'react';
import { useField } from '../../ui/form/use-field';
import type { Form } from '../../ui/form/use-form';
import { SlotPicker } from './SlotPicker';

interface SlotFieldProps {
  form: Form<{ slotId: string; slotDate: string }>;
  branchId: string;
}

export function SlotField({ form, branchId }: SlotFieldProps): ReactElement {
  const slotId = useField(form, 'slotId');
  const slotDate = useField(form, 'slotDate');
  return (
    <SlotPicker
      branchId={branchId}
      value={{ slotId: slotId.value, slotDate: slotDate.value }}
      error={slotId.error}
      onChange={(slot) => {
        slotDate.onChange(slot.date);
        slotId.onChange(slot.slotId);
      }}
    />
  );
}
