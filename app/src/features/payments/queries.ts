import type { BillLine } from '@grocer/core/billing/bill-line';
import type { Money } from '@grocer/core/money';
import { ordersApi } from '@grocer/core/orders/api';
import type { ListedOrder } from '@grocer/core/orders/listed-order';
import type { Page } from '@grocer/core/page';
import { type LedgerEntry, paymentsApi } from '@grocer/core/payments/api';
import { getRefundAllowance, type RefundLimit } from '@grocer/core/payments/refund-limit';
import { useStore } from '../../data/current-store';
import { type Action, useAction } from '../../data/use-action';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

const REFETCH_ON_ORDERS: QueryOptions = { refetchOn: ['orders'] };

export function useLedger(orderId: string): Query<Page<LedgerEntry>> {
  return useQuery(paymentsApi.listLedger, { orderId }, REFETCH_ON_ORDERS);
}

export function useRefundableLines(orderId: string): Query<Page<BillLine>> {
  return useQuery(paymentsApi.listRefundableLines, { orderId }, REFETCH_ON_ORDERS);
}

export function useUnsettledOrders(): PagedQuery<ListedOrder> {
  return usePagedQuery(ordersApi.list, { payment: 'unsettled', omit: 'items' }, REFETCH_ON_ORDERS);
}

export function useRecordPayment(): Action<typeof paymentsApi.recordPayment> {
  return useAction(paymentsApi.recordPayment, ['orders']);
}

export function useRecordRepayment(): Action<typeof paymentsApi.recordRepayment> {
  return useAction(paymentsApi.recordRepayment, ['orders']);
}

export function useWriteOffOrder(): Action<typeof paymentsApi.writeOff> {
  return useAction(paymentsApi.writeOff, ['orders']);
}

export function useRefundLimit(): Query<RefundLimit> {
  return useQuery(paymentsApi.getRefundLimit, {}, { refetchOn: ['store'] });
}

/** How much more the current user may refund or write off on `order`. Undefined while the limit loads. */
export function useRefundAllowance(order: { refunded: Money }): Money | undefined {
  const { role } = useStore();
  const limit = useRefundLimit().data;
  return limit && getRefundAllowance(role, limit, order);
}

export function useSetRefundLimit(): Action<typeof paymentsApi.setRefundLimit> {
  return useAction(paymentsApi.setRefundLimit, ['store']);
}

export function useRefundOrder(): Action<typeof paymentsApi.refund> {
  return useAction(paymentsApi.refund, ['orders']);
}
