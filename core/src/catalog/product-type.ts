import { z } from 'zod';
import { id, requiredText } from '../fields';
import { BASE_KINDS } from './kinds';

export const MAX_PRODUCT_TYPES = 100;

export const productTypeFields = z
  .object({
    name: requiredText(80, 'Give the type a name.'),
    baseKind: z.enum(BASE_KINDS, 'Choose a kind.'),
    sellByWeight: z.boolean(),
  })
  .refine(({ baseKind, sellByWeight }) => !(baseKind === 'bundle' && sellByWeight), {
    path: ['sellByWeight'],
    error: "Bundles can't be sold by weight.",
  });

export const productType = z.object({
  id,
  name: z.string(),
  baseKind: z.enum(BASE_KINDS),
  sellByWeight: z.boolean(),
});
export type ProductType = z.output<typeof productType>;
