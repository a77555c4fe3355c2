import { refuseDuplicate } from '../../db/violations';

export const refuseDuplicateSku = refuseDuplicate(
  'products_sku',
  'Another product already has this SKU.',
  'sku',
);

export const refuseDuplicateCategoryName = refuseDuplicate(
  'categories_name',
  'You already have a category with this name.',
  'name',
);
