import type { Stop } from '@grocer/core/riders/api';
import { plural } from '@grocer/core/words';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../data/use-format';
import { Button, type ButtonProps } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { useStartRun } from './queries';

interface StartRunButtonProps extends Pick<ButtonProps, 'label' | 'kind' | 'disabled'> {
  readyStops: Stop[];
}

/** Sends out only the orders on screen, and asks which to take when they belong to several slots. */
export function StartRunButton({ readyStops, ...buttonProps }: StartRunButtonProps): ReactElement {
  const format = useFormat();
  const startRun = useStartRun();
  const [selectedSlots, setSelectedSlots] = useState<string[]>();
  const slots = [...new Set(readyStops.map(({ order }) => format.slot(order)))];

  const getOrderIds = (slotLabels: string[]): string[] =>
    readyStops.filter(({ order }) => slotLabels.includes(format.slot(order))).map(({ order }) => order.id);
  const closeSheet = (): void => setSelectedSlots(undefined);
  const startSlots = (slotLabels: string[]): Promise<void> =>
    startRun({ orderIds: getOrderIds(slotLabels) }).then(closeSheet);

  return (
    <>
      <Button
        {...buttonProps}
        large
        writes
        onPress={() => (slots.length > 1 ? setSelectedSlots(slots.slice(0, 1)) : startSlots(slots))}
      />
      {selectedSlots && (
        <Sheet
          title="Which orders are you taking?"
          onClose={closeSheet}
          footer={
            <Button
              label={`Take ${plural(getOrderIds(selectedSlots).length, 'order')}`}
              large
              writes
              disabled={selectedSlots.length === 0}
              onPress={() => startSlots(selectedSlots)}
            />
          }
        >
          <Text muted>Their customers are told that you are on the way.</Text>
          {slots.map((slot) => (
            <Toggle
              key={slot}
              label={slot}
              hint={plural(getOrderIds([slot]).length, 'order')}
              value={selectedSlots.includes(slot)}
              onChange={(isSelected) =>
                setSelectedSlots(
                  isSelected ? [...selectedSlots, slot] : selectedSlots.filter((other) => other !== slot),
                )
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
