import { deliveryApi } from '@grocer/core/delivery/api';
import { overlapsClosure } from '@grocer/core/delivery/closure';
import { getEffectiveCapacity, type SlotUsage } from '@grocer/core/delivery/slot';
import { calendarDate } from '@grocer/core/fields';
import { type ReactElement, useState } from 'react';
import { useBranchOptions } from '../../../data/use-branch-options';
import { useFormat } from '../../../data/use-format';
import { usePorts } from '../../../ports/ports';
import { Badge } from '../../../ui/Badge';
import { RowGroup, Section } from '../../../ui/Card';
import { Chips } from '../../../ui/Chips';
import { FormSheet } from '../../../ui/form/FormSheet';
import { NumberField } from '../../../ui/form/NumberField';
import { useForm } from '../../../ui/form/use-form';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { useClosures, useDeliveryAction, useSlotUsage } from '../queries';

export function DateCapacitySection(): ReactElement {
  const { DateTimeInput } = usePorts();
  const today = useFormat().today();
  const { branchOptions, defaultBranchId, hasSeveralBranches } = useBranchOptions();
  const [branchId, setBranchId] = useState(defaultBranchId);
  const [dateInput, setDateInput] = useState<string | null>(today);
  const date = calendarDate.safeParse(dateInput).data;

  return (
    <Section title="Capacity for one day">
      {hasSeveralBranches && (
        <Chips scroll label="Branch" options={branchOptions} value={branchId} onChange={setBranchId} />
      )}
      <DateTimeInput
        mode="date"
        label="Date"
        value={dateInput}
        onChange={setDateInput}
        min={today}
        invalid={!date}
      />
      {date ? <SlotUsageList branchId={branchId} date={date} /> : null}
    </Section>
  );
}

function SlotUsageList({ branchId, date }: { branchId: string | undefined; date: string }): ReactElement {
  const format = useFormat();
  const closures = useClosures().data?.items ?? [];
  const [editedSlot, setEditedSlot] = useState<SlotUsage>();

  function renderBadge(slot: SlotUsage): ReactElement | undefined {
    if (closures.some((closure) => overlapsClosure(slot, closure)))
      return <Badge label="Closed" tone="red" />;
    return slot.dateCapacity === null ? undefined : <Badge label={`Usually ${slot.capacity}`} tone="blue" />;
  }

  return (
    <>
      <Loaded query={useSlotUsage({ branchId, date })}>
        {({ items }) => (
          <RowGroup>
            {items.map((slot) => (
              <ListRow
                key={slot.id}
                title={format.timeRange(slot)}
                subtitle={`${slot.booked} of ${getEffectiveCapacity(slot)} booked`}
                trailing={renderBadge(slot)}
                opensSheet
                onPress={() => setEditedSlot(slot)}
              />
            ))}
            {items.length === 0 && (
              <ListRow title="No slots on this day" subtitle="Add them under Delivery slots." />
            )}
          </RowGroup>
        )}
      </Loaded>
      {editedSlot && <DateCapacitySheet slot={editedSlot} onClose={() => setEditedSlot(undefined)} />}
    </>
  );
}

function DateCapacitySheet({ slot, onClose }: { slot: SlotUsage; onClose: () => void }): ReactElement {
  const title = useFormat().slot({ slotDate: slot.date, slotStart: slot.start, slotEnd: slot.end });
  const setDateCapacity = useDeliveryAction(deliveryApi.setDateCapacity);
  const form = useForm({
    schema: deliveryApi.setDateCapacity.input,
    defaults: slot,
    onSubmit: (fields) => setDateCapacity({ ...fields, slotId: slot.id }).then(onClose),
  });
  return (
    <FormSheet title={title} form={form} submit={{ label: 'Save' }} onClose={onClose}>
      <NumberField
        form={form}
        name="dateCapacity"
        label="Capacity on this day"
        placeholder={String(slot.capacity)}
        hint={`Leave it empty for the usual ${slot.capacity}. Orders already booked are kept.`}
        autoFocus
      />
    </FormSheet>
  );
}
