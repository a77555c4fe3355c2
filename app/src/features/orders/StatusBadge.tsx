import type { Fulfilment } from '@grocer/core/orders/fulfilment';
import { getStatusLabel, type OrderStatus } from '@grocer/core/orders/status';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Inbox from 'lucide-react-native/icons/inbox';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/tokens';

export const STATUS_LOOKS: Record<OrderStatus, { icon: LucideIcon; tone: Tone }> = {
  new: { icon: Inbox, tone: 'blue' },
  preparing: { icon: ShoppingBasket, tone: 'amber' },
  ready: { icon: PackageCheck, tone: 'violet' },
  out: { icon: Bike, tone: 'teal' },
  delivered: { icon: CircleCheck, tone: 'green' },
  cancelled: { icon: CircleX, tone: 'neutral' },
  returned: { icon: Undo2, tone: 'red' },
};

interface StatusBadgeProps {
  status: OrderStatus;
  fulfilment?: Fulfilment;
}

export function StatusBadge({ status, fulfilment = 'delivery' }: StatusBadgeProps): ReactElement {
  return <Badge label={getStatusLabel({ status, fulfilment })} {...STATUS_LOOKS[status]} />;
}
