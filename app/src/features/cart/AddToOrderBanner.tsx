import { canAddItems } from '@grocer/core/amendments/amendment-rules';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useOrder, useOrders } from '../orders/queries';

/** Offers to add the cart to the signed-in customer's latest new order, if it still takes items. */
export function AddToOrderBanner(): ReactElement | null {
  const go = useGo();
  const format = useFormat();
  const latestNewOrder = useOrders({ mine: 'placed' }).data?.find(({ status }) => status === 'new');
  const order = useOrder(latestNewOrder?.id).data;

  if (!order || !canAddItems(order, 'customer')) return null;
  return (
    <Card pad="none">
      <ListRow
        title={`Add these to order #${order.number}`}
        subtitle={`${format.slot(order)} · No second fee`}
        leading={<IconTile icon={PackagePlus} tone="blue" />}
        onPress={() => go.to('AddItems', { orderId: order.id })}
      />
    </Card>
  );
}
