import { readFileSync } from 'node:fs';
import { ALLERGENS } from '@grocer/core/catalog/allergens';
import { type PackSize, packSize } from '@grocer/core/catalog/pack-size';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { getByName } from '../get-by-name';
import { CATEGORIES } from './categories';
import { PACKAGING_COLORS, PACKAGINGS } from './packaging';

const BY_WEIGHT = 'by weight';

const productRecord = z
  .object({
    category: z.string().transform((name) => getByName(CATEGORIES, name)),
    name: z.string(),
    brand: z.string().default(''),
    price: z.coerce.number(),
    size: z.string().optional(),
    packaging: createKeyEnum(PACKAGINGS).optional(),
    color: createKeyEnum(PACKAGING_COLORS).optional(),
    icon: z.string(),
    /** Relative probability of being in a basket. */
    popularity: z.coerce.number(),
    allergens: z
      .string()
      .transform((list) => list.split(' '))
      .pipe(z.array(z.enum(ALLERGENS)))
      .default([]),
    description: z.string(),
  })
  .transform(({ size, ...record }) => ({
    ...record,
    sellByWeight: size === BY_WEIGHT,
    packSize: size && size !== BY_WEIGHT ? parsePackSize(size) : null,
  }));
export type ProductRecord = z.output<typeof productRecord>;

export function readProducts(): ProductRecord[] {
  const csv = readFileSync(new URL('products.csv', import.meta.url));
  return z.array(productRecord).parse(parse(csv, { columns: true, cast: (cell) => cell || undefined }));
}

function parsePackSize(size: string): PackSize {
  const [amount, unit] = size.split(' ');
  return packSize.parse({ amount: Number(amount), unit });
}

function createKeyEnum<Key extends string>(object: Record<Key, unknown>): z.ZodType<Key> {
  return z.enum(Object.keys(object) as Key[]);
}
