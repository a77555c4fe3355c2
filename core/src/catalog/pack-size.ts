import { z } from 'zod';
import { scaleHalfUp } from '../decimal';
import type { Money } from '../money';
import { positiveQuantity, toThousandths } from '../quantity';

export const PACK_UNITS = ['g', 'kg', 'ml', 'l', 'oz', 'lb', 'fl oz', 'pt', 'qt', 'gal', 'pack'] as const;

export const packSize = z.object({ amount: positiveQuantity, unit: z.enum(PACK_UNITS) });
export type PackSize = z.output<typeof packSize>;

const COMPARED_BY: Record<PackSize['unit'], { per: string; units: number }> = {
  g: { per: 'kg', units: 1000 },
  kg: { per: 'kg', units: 1 },
  ml: { per: 'litre', units: 1000 },
  l: { per: 'litre', units: 1 },
  oz: { per: 'lb', units: 16 },
  lb: { per: 'lb', units: 1 },
  'fl oz': { per: 'qt', units: 32 },
  // Not per quart, because British shops sell pints too.
  pt: { per: 'pint', units: 1 },
  qt: { per: 'qt', units: 1 },
  gal: { per: 'qt', units: 0.25 },
  pack: { per: 'item', units: 1 },
};

export function formatPackSize({ amount, unit }: PackSize): string {
  return `${amount} ${unit === 'l' ? 'L' : unit}`;
}

/** The price per standard unit, such as a kilogram, by which shoppers compare packs of different sizes. */
export function comparisonPrice(price: Money, size: PackSize): { price: Money; per: string } {
  const { per, units } = COMPARED_BY[size.unit];
  return { price: scaleHalfUp(price, toThousandths(units), toThousandths(size.amount)), per };
}
