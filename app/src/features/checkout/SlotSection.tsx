import type { AvailableSlot } from '@grocer/core/delivery/api';
import { type ReactElement, useEffect } from 'react';
import { Card, Section } from '../../ui/Card';
import { useField } from '../../ui/form/use-field';
import type { Form } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { SlotPicker } from '../delivery/SlotPicker';
import type { CheckoutValues } from './checkout-values';

interface SlotSectionProps {
  form: Form<CheckoutValues>;
  /** Undefined until the address is in a zone. */
  branchId: string | undefined;
  onSelect: (slot: AvailableSlot) => void;
}

export function SlotSection({ form, branchId, onSelect }: SlotSectionProps): ReactElement {
  const slotId = useField(form, 'slotId');
  const slotDate = useField(form, 'slotDate');
  const { setValue } = form;

  // A slot belongs to one branch.
  useEffect(() => setValue('slotId', ''), [branchId, setValue]);

  return (
    <Section title="Delivery time">
      {branchId ? (
        <SlotPicker
          branchId={branchId}
          value={{ slotId: String(slotId.value), slotDate: String(slotDate.value) }}
          error={slotId.error}
          onChange={(slot) => {
            slotId.onChange(slot.slotId);
            slotDate.onChange(slot.date);
            onSelect(slot);
          }}
        />
      ) : (
        <Card>
          <Text muted>Times appear once you've given an address that we deliver to.</Text>
        </Card>
      )}
    </Section>
  );
}
