import type { Page } from '@grocer/core/page';
import { receiptsApi } from '@grocer/core/receipts/api';
import type { Receipt } from '@grocer/core/receipts/receipt';
import { type Query, useQuery } from '../../data/use-query';

export function useReceipts(orderId: string): Query<Page<Receipt>> {
  return useQuery(receiptsApi.list, { orderId }, { refetchOn: ['orders'] });
}
