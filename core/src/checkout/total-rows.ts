import type { Money } from '../money';
import { type Fulfilment, FULFILMENT_LABELS } from '../orders/fulfilment';
import type { OrderTotals } from './price-order';

export interface TotalRow {
  label: string;
  amount: Money;
  /** Displayed instead of an `amount` of 0. */
  ifZero?: string;
  total?: boolean;
}

/** Returns the rows that follow an order's lines, on screen and in mail. */
export function getTotalRows(totals: OrderTotals & { fulfilment?: Fulfilment }): TotalRow[] {
  const { subtotal, fee, tax, total, pricesIncludeTax, fulfilment = 'delivery' } = totals;
  return [
    { label: 'Subtotal', amount: subtotal },
    { label: FULFILMENT_LABELS[fulfilment], amount: fee, ifZero: 'Free' },
    ...(tax > 0 && !pricesIncludeTax ? [{ label: 'Tax', amount: tax }] : []),
    { label: 'Total', amount: total, total: true },
    ...(tax > 0 && pricesIncludeTax ? [{ label: 'Includes tax of', amount: tax }] : []),
  ];
}
