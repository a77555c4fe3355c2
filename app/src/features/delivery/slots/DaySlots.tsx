import type { Slot } from '@grocer/core/delivery/slot';
import { plural } from '@grocer/core/words';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../../data/use-format';
import { Button } from '../../../ui/Button';
import { RowGroup, Section } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { CopySlotsSheet } from './CopySlotsSheet';
import { SlotSheet } from './SlotSheet';
import { formatWeekday } from './weekdays';

interface DaySlotsProps {
  branchId: string | undefined;
  weekday: number;
  slots: Slot[];
}

export function DaySlots({ branchId, weekday, slots }: DaySlotsProps): ReactElement {
  const format = useFormat();
  const [editedSlot, setEditedSlot] = useState<Slot>();
  const [isCopying, setIsCopying] = useState(false);
  return (
    <Section title={formatWeekday(weekday)}>
      <RowGroup>
        {slots.map((slot) => (
          <ListRow
            key={slot.id}
            title={format.timeRange(slot)}
            subtitle={`Up to ${plural(slot.capacity, 'order')}`}
            opensSheet
            onPress={() => setEditedSlot(slot)}
          />
        ))}
        {slots.length === 0 && (
          <ListRow title="No deliveries" subtitle="Add a slot, or copy another day's." />
        )}
      </RowGroup>
      {slots.length > 0 && (
        <Button
          label="Copy to other days"
          kind="secondary"
          icon={Copy}
          writes
          opensSheet
          onPress={() => setIsCopying(true)}
        />
      )}
      {editedSlot && <SlotSheet slot={editedSlot} onClose={() => setEditedSlot(undefined)} />}
      {isCopying && (
        <CopySlotsSheet branchId={branchId} fromWeekday={weekday} onClose={() => setIsCopying(false)} />
      )}
    </Section>
  );
}
