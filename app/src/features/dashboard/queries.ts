import { MINUTE } from '@grocer/core/clock';
import { dashboardApi, type Overview, type SetupProgress, type StockAlert } from '@grocer/core/dashboard/api';
import type { Page } from '@grocer/core/page';
import { type Query, useQuery } from '../../data/use-query';

const THROTTLE_MS = 2000;

export function useOverview(branchId: string | undefined): Query<Overview> {
  // Polled as well, because an order becomes late and the day ends without any event.
  return useQuery(
    dashboardApi.getOverview,
    { branchId },
    { refetchOn: ['orders'], refetchIntervalMs: MINUTE },
  );
}

export function useStockAlerts(branchId: string | undefined): Query<Page<StockAlert>> {
  return useQuery(
    dashboardApi.listStockAlerts,
    { branchId },
    { refetchOn: ['products', 'catalog', 'store'], throttleMs: THROTTLE_MS, refetchIntervalMs: 15 * MINUTE },
  );
}

export function useSetupProgress(): Query<Page<SetupProgress>> {
  return useQuery(
    dashboardApi.getSetupProgress,
    {},
    { refetchOn: ['products', 'catalog', 'delivery', 'payment-methods', 'store'], throttleMs: THROTTLE_MS },
  );
}
