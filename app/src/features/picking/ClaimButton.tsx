import type { Order } from '@grocer/core/orders/order';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/Confirm';
import { useStartPicking } from './queries';

interface ClaimButtonProps {
  order: Pick<Order, 'id' | 'number' | 'pickerId' | 'pickerName' | 'crateNumber'>;
}

export function ClaimButton({ order }: ClaimButtonProps): ReactElement {
  const go = useGo();
  const { userId } = useStore();
  const startPicking = useStartPicking();
  const orderIds = [order.id];

  if (order.crateNumber === null)
    return <Button label="Pick" kind="soft" writes onPress={() => startPicking({ orderIds })} />;
  if (order.pickerId === userId) return <Button label="Continue" kind="soft" onPress={() => go.to('Walk')} />;
  return (
    <ConfirmButton
      label="Take over"
      kind="secondary"
      question={`Take over order #${order.number}?`}
      consequence={`${order.pickerName} can no longer pick it. What is in their crate ${order.crateNumber} stays picked, so take that with you.`}
      onPress={() => startPicking({ orderIds, takeOver: true })}
    />
  );
}
