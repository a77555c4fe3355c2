import { isListedOrder, type ListedOrder, toListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import { isOpen } from '@grocer/core/orders/status';
import { isClaimed } from '@grocer/core/picking/walk';
import { plural } from '@grocer/core/words';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { describeProgress } from './describe-progress';

export function PickingBadge({ order }: { order: Order | ListedOrder }): ReactElement | null {
  const { itemCount, pickedCount, hasItemsToUnpack } = isListedOrder(order) ? order : toListedOrder(order);
  if (hasItemsToUnpack) return <Badge label="Substitute declined" tone="red" icon={PackageMinus} />;
  if (isClaimed(order))
    return <Badge label={describeProgress({ itemCount, pickedCount })} icon={ShoppingBasket} />;
  if (order.bagCount === null || !isOpen(order.status)) return null;
  return <Badge label={plural(order.bagCount, 'bag')} icon={ShoppingBag} />;
}
