import { deliveryApi } from '@grocer/core/delivery/api';
import { plural } from '@grocer/core/words';
import { type ReactElement, useState } from 'react';
import { showDone } from '../../../data/toast';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chips';
import { Sheet } from '../../../ui/Sheet';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useDeliveryAction } from '../queries';
import { formatWeekday, WEEKDAYS } from './weekdays';

interface CopySlotsSheetProps {
  branchId: string | undefined;
  fromWeekday: number;
  onClose: () => void;
}

export function CopySlotsSheet({ branchId, fromWeekday, onClose }: CopySlotsSheetProps): ReactElement {
  const copySlots = useDeliveryAction(deliveryApi.copySlots);
  const [toWeekdays, setToWeekdays] = useState<number[]>([]);
  const otherWeekdays = WEEKDAYS.filter((weekday) => weekday !== fromWeekday);
  const isAllSelected = toWeekdays.length === otherWeekdays.length;

  function toggleWeekday(weekday: number): void {
    setToWeekdays(
      toWeekdays.includes(weekday)
        ? toWeekdays.filter((other) => other !== weekday)
        : [...toWeekdays, weekday],
    );
  }

  async function copyAndClose(): Promise<void> {
    await copySlots({ branchId, fromWeekday, toWeekdays });
    onClose();
    showDone(`Copied to ${plural(toWeekdays.length, 'day')}`);
  }

  return (
    <Sheet
      title={`Copy ${formatWeekday(fromWeekday)}'s slots`}
      onClose={onClose}
      footer={<Button label="Copy slots" writes disabled={toWeekdays.length === 0} onPress={copyAndClose} />}
    >
      <Text muted>They replace the slots of the days you choose. Orders already booked keep their time.</Text>
      <Row wrap>
        <Chip
          label="Every day"
          selected={isAllSelected}
          onPress={() => setToWeekdays(isAllSelected ? [] : otherWeekdays)}
        />
        {otherWeekdays.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday)}
            selected={toWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
