import { getMinutesLate } from '@grocer/core/dispatch/lateness';
import type { OrderSummary } from '@grocer/core/orders/order';
import { isAwaitingCollection, isLate } from '@grocer/core/orders/status';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useNow } from '../../data/use-now';
import { Badge } from '../../ui/Badge';

interface ArrivalBadgeProps {
  order: Pick<OrderSummary, 'status' | 'fulfilment' | 'slotStartsAt' | 'slotEndsAt'>;
  expectedAt?: string | null;
}

/** Shows `expectedAt`, flagged if outside the slot. Without it, shows only that an order is already late. */
export function ArrivalBadge({ order, expectedAt }: ArrivalBadgeProps): ReactElement | null {
  const format = useFormat();
  const now = useNow();
  if (!expectedAt) {
    const label = isAwaitingCollection(order) ? 'Not collected' : 'Late';
    return isLate(order, now) ? <Badge label={label} tone="red" icon={AlarmClock} /> : null;
  }

  const time = format.time(expectedAt);
  const minutesLate = getMinutesLate(expectedAt, order.slotEndsAt);
  if (minutesLate > 0)
    return <Badge label={`${time} · ${minutesLate} min late`} tone="red" icon={AlarmClock} />;
  if (Date.parse(expectedAt) < Date.parse(order.slotStartsAt))
    return <Badge label={`${time} · early`} tone="blue" icon={Clock} />;
  return <Badge label={`About ${time}`} icon={Clock} />;
}
