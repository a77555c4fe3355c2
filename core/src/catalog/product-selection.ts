import { z } from 'zod';
import { id } from '../fields';

const MAX_SELECTED_IDS = 100;

/** What an offer or a rule is about: these products, and every product in these categories. */
export const productSelection = z
  .object({
    productIds: z.array(id).max(MAX_SELECTED_IDS, `Choose at most ${MAX_SELECTED_IDS} products.`),
    categoryIds: z.array(id).max(MAX_SELECTED_IDS, `Choose at most ${MAX_SELECTED_IDS} categories.`),
  })
  .refine(
    ({ productIds, categoryIds }) => productIds.length + categoryIds.length > 0,
    'Add a product or a category.',
  );
export type ProductSelection = z.output<typeof productSelection>;

export interface SelectableProduct {
  productId: string;
  categoryId: string | null;
}

export function isSelected(
  selection: ProductSelection,
  { productId, categoryId }: SelectableProduct,
): boolean {
  return (
    selection.productIds.includes(productId) ||
    (categoryId !== null && selection.categoryIds.includes(categoryId))
  );
}
