import { z } from 'zod';
import { id } from '../fields';
import type { Money } from '../money';
import { sumAmounts } from './discounts';

/** A fee that a rule added. `id` is the rule's, and `total` includes `tax`. */
export const surcharge = z.object({ id, name: z.string(), amount: z.int(), tax: z.int(), total: z.int() });
export type Surcharge = z.output<typeof surcharge>;
export type UntaxedSurcharge = Omit<Surcharge, 'tax' | 'total'>;

export function getDeliveryFee({ fee, surcharges }: { fee: Money; surcharges: Surcharge[] }): Money {
  return fee - sumAmounts(surcharges);
}
