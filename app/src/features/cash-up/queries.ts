import { type CashUp, cashUpApi, type CounterCash, type RiderCash } from '@grocer/core/cash-up/api';
import type { DateRange } from '@grocer/core/date-range';
import type { Output } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import { type Action, useAction } from '../../data/use-action';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';
import { type Query, type QueryOptions, useQuery } from '../../data/use-query';

const CASH_QUERY_OPTIONS: QueryOptions = { refetchOn: ['orders', 'runs', 'team'] };

export function useRiderCashList(): Query<Page<RiderCash>> {
  return useQuery(cashUpApi.listRiderCash, {}, CASH_QUERY_OPTIONS);
}

export function useRiderCash(riderId: string | null): Query<Output<typeof cashUpApi.getRiderCash>> {
  return useQuery(cashUpApi.getRiderCash, riderId ? { riderId } : null, CASH_QUERY_OPTIONS);
}

export function useCounterCash(branchId: string | undefined, range: DateRange): Query<CounterCash> {
  return useQuery(cashUpApi.getCounterCash, branchId ? { branchId, ...range } : null, {
    refetchOn: ['orders', 'wallet'],
  });
}

export function useCashUps(): PagedQuery<CashUp> {
  return usePagedQuery(cashUpApi.list, {}, { refetchOn: ['runs'] });
}

export function useCashUp(cashUpId: string): Query<Output<typeof cashUpApi.get>> {
  return useQuery(cashUpApi.get, { cashUpId }, { refetchOn: ['orders'] });
}

export function useSetFloat(): Action<typeof cashUpApi.setFloat> {
  return useAction(cashUpApi.setFloat, ['runs']);
}

export function useCreateCashUp(): Action<typeof cashUpApi.create> {
  return useAction(cashUpApi.create, ['runs']);
}
