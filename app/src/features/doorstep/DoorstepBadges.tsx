import type { Order } from '@grocer/core/orders/order';
import { isOpen } from '@grocer/core/orders/status';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';

export function FailedAttemptBadge({
  order,
}: {
  order: Pick<Order, 'failedAttemptReason'>;
}): ReactElement | null {
  return order.failedAttemptReason === null ? null : (
    <Badge label="Delivery failed" tone="red" icon={DoorClosed} />
  );
}

export function AgeCheckBadge({ order: { minimumAge, status } }: { order: Order }): ReactElement | null {
  if (minimumAge === null || !isOpen(status)) return null;
  return <Badge label={`Check age: ${minimumAge}+`} tone="violet" icon={IdCard} />;
}
