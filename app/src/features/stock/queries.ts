import type { Args } from '@grocer/core/endpoint';
import { type BranchStock, type ExpiringLot, stockApi, type StockMove } from '@grocer/core/stock/api';
import type { Subject } from '../../data/live';
import { type Action, useAction } from '../../data/use-action';
import { type PagedQuery, usePagedQuery } from '../../data/use-paged-query';
import { type Query, useQuery } from '../../data/use-query';

// Product lists follow `catalog`, so they show the user's own change even if the socket is down.
const STOCK_SUBJECTS: Subject[] = ['products', 'catalog'];

export function useStockLevel(productId: string, branchId: string): Query<BranchStock> {
  return useQuery(stockApi.getLevel, { productId, branchId }, { refetchOn: ['products', 'orders'] });
}

export function useStockMoves(productId: string, branchId: string): PagedQuery<StockMove> {
  return usePagedQuery(stockApi.listMoves, { productId, branchId }, { refetchOn: ['products'] });
}

/** Refetches after the user's own stock changes, but not on every sale. */
export function useExpiringLots(args: Args<typeof stockApi.listExpiring>): PagedQuery<ExpiringLot> {
  return usePagedQuery(stockApi.listExpiring, args, { refetchOn: ['catalog'] });
}

export function useAdjustStock(): Action<typeof stockApi.adjust> {
  return useAction(stockApi.adjust, STOCK_SUBJECTS);
}

export function useReceiveStock(): Action<typeof stockApi.receive> {
  return useAction(stockApi.receive, STOCK_SUBJECTS);
}

export function useCountStock(): Action<typeof stockApi.count> {
  return useAction(stockApi.count, STOCK_SUBJECTS);
}

export function useRecordWaste(): Action<typeof stockApi.recordWaste> {
  return useAction(stockApi.recordWaste, STOCK_SUBJECTS);
}

export function useTransferStock(): Action<typeof stockApi.transfer> {
  return useAction(stockApi.transfer, STOCK_SUBJECTS);
}

export function useWasteLot(): Action<typeof stockApi.wasteLot> {
  return useAction(stockApi.wasteLot, STOCK_SUBJECTS);
}

export function useDeleteLot(): Action<typeof stockApi.deleteLot> {
  return useAction(stockApi.deleteLot, STOCK_SUBJECTS);
}
