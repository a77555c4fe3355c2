import type { Order } from '@grocer/core/orders/order';
import { formatItem } from '@grocer/core/picking/item-changes';
import { listItemsToUnpack } from '@grocer/core/picking/substitutes';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';

export function UnpackBanner({ order }: { order: Order }): ReactElement | null {
  const items = listItemsToUnpack(order);
  if (items.length === 0) return null;
  return (
    <Banner
      tone="red"
      icon={PackageMinus}
      title={`Declined: take out of order #${order.number}`}
      detail={items.map((item) => formatItem(item.qty, item)).join('\n')}
    />
  );
}
