import type { DispatchSlot } from '@grocer/core/dispatch/api';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Chips } from '../../ui/Chips';

export function SlotChips({
  slots,
  selected,
}: {
  slots: DispatchSlot[];
  selected: DispatchSlot;
}): ReactElement {
  const go = useGo();
  const format = useFormat();
  const { branches } = useStore().store;

  function getLabel(slot: DispatchSlot): string {
    const branchName = branches.length > 1 && branches.find(({ id }) => id === slot.branchId)?.name;
    return `${[format.slot(slot), branchName].filter(Boolean).join(' · ')} (${slot.orderCount})`;
  }

  return (
    <Chips
      scroll
      label="Slot"
      options={slots.map((slot, index) => ({ value: index, label: getLabel(slot) }))}
      value={slots.indexOf(selected)}
      onChange={(index) =>
        go.setParams({ slotId: slots[index]?.slotId, slotStartsAt: slots[index]?.slotStartsAt })
      }
    />
  );
}
