import type { AvailableSlot } from '@grocer/core/delivery/api';
import { FULFILMENT_LABELS } from '@grocer/core/orders/fulfilment';
import { type ReactElement, useEffect } from 'react';
import { Card, Section } from '../../ui/Card';
import { useField } from '../../ui/form/use-field';
import type { Form } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import type { DeliveryArea } from '../cart/use-delivery-area';
import { SlotPicker } from '../delivery/SlotPicker';
import type { CheckoutValues } from './checkout-values';

interface SlotSectionProps {
  form: Form<CheckoutValues>;
  area: DeliveryArea;
  onSelect: (slot: AvailableSlot) => void;
}

export function SlotSection({ form, area, onSelect }: SlotSectionProps): ReactElement {
  const branchId = area.branchArgs?.branchId;
  const slotId = useField(form, 'slotId');
  const slotDate = useField(form, 'slotDate');
  const { setValue } = form;

  // A slot belongs to one branch.
  useEffect(() => setValue('slotId', ''), [branchId, setValue]);

  return (
    <Section title={`${FULFILMENT_LABELS[area.fulfilment]} time`}>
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
