import type { OrderFilters } from '@grocer/core/orders/api';
import type { BoardStatus } from '@grocer/core/orders/board';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { OrderCard } from './OrderCard';
import { useOrders } from './queries';
import { STATUS_LOOKS } from './StatusBadge';

const WHEN_EMPTY: Record<BoardStatus, { title: string; detail: string }> = {
  new: { title: 'No new orders', detail: 'They appear here the moment a customer places one.' },
  preparing: { title: 'Nothing being prepared', detail: 'Accept a new order to start on it.' },
  ready: { title: 'Nothing waiting for a rider', detail: 'Packed orders appear here.' },
  out: { title: 'Nothing on the road', detail: 'Orders appear here when a rider sets off.' },
  delivered: { title: 'Nothing delivered yet', detail: 'Finished orders are kept here.' },
  cancelled: {
    title: 'No cancelled orders',
    detail: 'Cancelled and returned orders are kept here, with the reason.',
  },
};
const NO_MATCH = {
  title: 'No orders match',
  detail: 'Look in another tab, or clear the search and filters.',
};

interface OrderListProps {
  status: BoardStatus;
  filters: OrderFilters;
  selected: string | undefined;
  onOpen: (orderId: string) => void;
}

export function OrderList({ status, filters, selected, onOpen }: OrderListProps): ReactElement {
  const words = Object.values(filters).some(Boolean) ? NO_MATCH : WHEN_EMPTY[status];
  return (
    <PagedList
      query={useOrders({ ...filters, status })}
      renderItem={(order) => (
        <OrderCard
          key={order.id}
          order={order}
          selected={order.id === selected}
          onOpen={() => onOpen(order.id)}
        />
      )}
      empty={<EmptyState icon={STATUS_LOOKS[status].icon} {...words} />}
    />
  );
}
