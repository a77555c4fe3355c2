import type { Args, Output } from '@grocer/core/endpoint';
import { type OrderFilters, ordersApi } from '@grocer/core/orders/api';
import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order, TimelineEntry } from '@grocer/core/orders/order';
import type { Page } from '@grocer/core/page';
import { type Action, useAction } from '../../data/use-action';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

const LIVE: QueryOptions = { refetchOn: ['orders', 'assignments'] };

export function useOrders(args: Args<typeof ordersApi.list>): PagedQuery<ListedOrder> {
  return usePagedQuery(ordersApi.list, { ...args, omit: 'items' }, LIVE);
}

export function useOrderCounts(filters: OrderFilters): Query<Output<typeof ordersApi.count>> {
  return useQuery(ordersApi.count, filters, { ...LIVE, keepPrevious: true });
}

export function useNewOrderCount(): number | undefined {
  return useOrderCounts({}).data?.new;
}

export function useOrder(orderId: string | undefined): Query<Order> {
  return useQuery(ordersApi.get, orderId ? { orderId } : null, LIVE);
}

export function useTimeline(orderId: string): Query<Page<TimelineEntry>> {
  return useQuery(ordersApi.listTimeline, { orderId }, LIVE);
}

export function useAdvanceOrder(): Action<typeof ordersApi.advance> {
  return useAction(ordersApi.advance, ['orders']);
}

export function useAssignRider(): Action<typeof ordersApi.assignRider> {
  return useAction(ordersApi.assignRider, ['orders']);
}

export function useCancelOrder(): Action<typeof ordersApi.cancel> {
  return useAction(ordersApi.cancel, ['orders']);
}
