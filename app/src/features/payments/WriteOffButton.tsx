import type { Order } from '@grocer/core/orders/order';
import { getWriteOffAmount } from '@grocer/core/payments/payment-state';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useRefundAllowance } from './queries';

/** A write-off covers all that is due, so staff whose refund limit is lower cannot make one. */
export function WriteOffButton({
  order,
  onPress,
}: {
  order: Order;
  onPress: () => void;
}): ReactElement | null {
  const allowance = useRefundAllowance(order);
  if (allowance === undefined) return null;
  if (getWriteOffAmount(order) > allowance) {
    return (
      <Text size="small" muted align="center">
        Only an owner can write off this much.
      </Text>
    );
  }
  return <Button label="Write off" kind="secondary" writes opensSheet onPress={onPress} />;
}
