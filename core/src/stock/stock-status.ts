import type { Quantity } from '../quantity';

export const STOCK_STATUSES = ['in', 'low', 'out'] as const;
export type StockStatus = (typeof STOCK_STATUSES)[number];

export function stockStatus(stock: Quantity, lowStock: Quantity): StockStatus {
  if (stock <= 0) return 'out';
  return stock <= lowStock ? 'low' : 'in';
}
