import type { Closure } from '@grocer/core/delivery/closure';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { useFormat } from '../../../data/use-format';
import { useGo } from '../../../navigation/use-go';
import { Banner } from '../../../ui/Banner';
import { RowGroup } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';

export function BookedOrders({ closure }: { closure: Closure }): ReactElement {
  const format = useFormat();
  const go = useGo();
  return (
    <>
      <Banner
        title={`${plural(closure.orderCount, 'order is', 'orders are')} already booked during ${closure.reason}`}
        detail="Closing cancels nothing. Deliver as promised, or open an order to move or cancel it."
      />
      <RowGroup>
        {closure.orders.map((order) => (
          <ListRow
            key={order.id}
            title={`#${order.number} ${order.contactName}`}
            subtitle={format.slot(order)}
            onPress={() => go.to('Order', { orderId: order.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
