import { type Customer, type CustomerFilters, customersApi } from '@grocer/core/customers/api';
import { ordersApi } from '@grocer/core/orders/api';
import type { ListedOrder } from '@grocer/core/orders/listed-order';
import { type Action, useAction } from '../../data/use-action';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

const LIVE: QueryOptions = { refetchOn: ['team', 'wallet', 'orders'] };

export function useCustomers(filters: CustomerFilters): PagedQuery<Customer> {
  return usePagedQuery(customersApi.list, filters, { ...LIVE, keepPrevious: true, throttleMs: 3000 });
}

export function useCustomer(userId: string): Query<Customer> {
  return useQuery(customersApi.get, { userId }, LIVE);
}

export function useCustomerOrders(customerId: string): PagedQuery<ListedOrder> {
  return usePagedQuery(ordersApi.list, { customerId, omit: 'items' }, { refetchOn: ['orders'] });
}

export function useSetBlocked(): Action<typeof customersApi.setBlocked> {
  return useAction(customersApi.setBlocked, ['team']);
}
