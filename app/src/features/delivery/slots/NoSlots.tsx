import { deliveryApi } from '@grocer/core/delivery/api';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useFormat } from '../../../data/use-format';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Stack } from '../../../ui/Stack';
import { useDeliveryAction } from '../queries';

interface NoSlotsProps {
  branchId: string | undefined;
  onAddSlot: () => void;
}

export function NoSlots({ branchId, onAddSlot }: NoSlotsProps): ReactElement {
  const { timeOfDay } = useFormat();
  const createStandardSlots = useDeliveryAction(deliveryApi.createStandardSlots);
  return (
    <EmptyState
      icon={CalendarClock}
      title="When do you deliver?"
      detail={`Start with two-hour slots from ${timeOfDay('10:00')} to ${timeOfDay('18:00')}, Monday to Saturday. You can change them at any time.`}
      action={
        <Stack gap="sm">
          <Button label="Use these times" writes onPress={() => createStandardSlots({ branchId })} />
          <Button label="Set my own times" kind="secondary" writes onPress={onAddSlot} />
        </Stack>
      }
    />
  );
}
