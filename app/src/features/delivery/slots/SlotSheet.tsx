import { deliveryApi } from '@grocer/core/delivery/api';
import type { Args } from '@grocer/core/endpoint';
import type { ReactElement } from 'react';
import { useFormat } from '../../../data/use-format';
import { ConfirmButton } from '../../../ui/Confirm';
import { TimeField } from '../../../ui/form/DateTimeField';
import { FieldRow } from '../../../ui/form/FieldRow';
import { FormSheet } from '../../../ui/form/FormSheet';
import { NumberField } from '../../../ui/form/NumberField';
import { useForm } from '../../../ui/form/use-form';
import { useDeliveryAction } from '../queries';
import { formatWeekday } from './weekdays';

interface SlotSheetProps {
  /** Without an `id`, the initial values of a new slot. */
  slot: Args<typeof deliveryApi.createSlot> & { id?: string };
  onClose: () => void;
}

export function SlotSheet({ slot, onClose }: SlotSheetProps): ReactElement {
  const format = useFormat();
  const slotId = slot.id;
  const dayName = formatWeekday(slot.weekday);
  const createSlot = useDeliveryAction(deliveryApi.createSlot);
  const updateSlot = useDeliveryAction(deliveryApi.updateSlot);
  const deleteSlot = useDeliveryAction(deliveryApi.deleteSlot);
  const form = useForm({
    schema: deliveryApi.createSlot.input,
    defaults: slot,
    onSubmit: (fields) => (slotId ? updateSlot({ ...fields, slotId }) : createSlot(fields)).then(onClose),
  });

  return (
    <FormSheet
      title={slotId ? `${dayName} slot` : `New ${dayName} slot`}
      form={form}
      submit={{ label: 'Save slot' }}
      onClose={onClose}
    >
      <FieldRow>
        <TimeField form={form} name="start" label="From" />
        <TimeField form={form} name="end" label="Until" />
      </FieldRow>
      <NumberField
        form={form}
        name="capacity"
        label="Capacity"
        hint="The slot shows as full once this many orders are booked."
      />
      {slotId && (
        <ConfirmButton
          label="Delete slot"
          question={`Delete ${dayName} ${format.timeRange(slot)}?`}
          consequence="Customers can no longer choose it. Orders already booked keep their time."
          onPress={() => deleteSlot({ slotId }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
