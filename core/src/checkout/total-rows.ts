import type { Money } from '../money';
import { type Fulfilment, FULFILMENT_LABELS } from '../orders/fulfilment';
import { sumAmounts } from './discounts';
import type { OrderTotals } from './price-order';
import { getDeliveryFee } from './surcharge';

export interface TotalRow {
  label: string;
  amount: Money;
  /** Displayed instead of an `amount` of 0. */
  ifZero?: string;
  total?: boolean;
  isSaving?: boolean;
}

/** Returns the rows that follow an order's lines, on screen and in mail. */
export function getTotalRows(totals: OrderTotals & { fulfilment?: Fulfilment }): TotalRow[] {
  const { subtotal, savings, surcharges, tax, total, pricesIncludeTax, fulfilment = 'delivery' } = totals;
  return [
    ...(savings.length > 0 ? [{ label: 'Before savings', amount: subtotal + sumAmounts(savings) }] : []),
    ...savings.map(({ name, amount }) => ({ label: name, amount: -amount, isSaving: true })),
    { label: 'Subtotal', amount: subtotal },
    { label: FULFILMENT_LABELS[fulfilment], amount: getDeliveryFee(totals), ifZero: 'Free' },
    ...surcharges.map(({ name, amount }) => ({ label: name, amount })),
    ...(tax > 0 && !pricesIncludeTax ? [{ label: 'Tax', amount: tax }] : []),
    { label: 'Total', amount: total, total: true },
    ...(tax > 0 && pricesIncludeTax ? [{ label: 'Includes tax of', amount: tax }] : []),
  ];
}
