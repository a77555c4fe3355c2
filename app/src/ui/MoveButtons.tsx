import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { Row } from './Stack';

interface MoveButtonsProps<Item> {
  label: string;
  item: Item;
  items: readonly Item[];
  onChange: (items: Item[]) => void;
}

/** Moves `item` up or down by one index in `items`. */
export function MoveButtons<Item>({ label, item, items, onChange }: MoveButtonsProps<Item>): ReactElement {
  const index = items.indexOf(item);

  function moveItem(newIndex: number): void {
    const otherItems = items.filter((other) => other !== item);
    onChange([...otherItems.slice(0, newIndex), item, ...otherItems.slice(newIndex)]);
  }

  return (
    <Row gap="none">
      <Button
        label={`Move ${label} up`}
        kind="plain"
        icon={ArrowUp}
        iconOnly
        disabled={index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <Button
        label={`Move ${label} down`}
        kind="plain"
        icon={ArrowDown}
        iconOnly
        disabled={index === items.length - 1}
        onPress={() => moveItem(index + 1)}
      />
    </Row>
  );
}
