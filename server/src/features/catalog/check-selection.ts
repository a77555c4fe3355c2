import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import { checkIdsExist } from '../../db/check-ids-exist';
import type { Db } from '../../db/connect';
import { categories, products } from '../../db/tables/catalog';

export async function checkSelection(db: Db, storeId: string, selection: ProductSelection): Promise<void> {
  await checkIdsExist(db, products, { storeId, ids: selection.productIds }, 'product');
  await checkIdsExist(db, categories, { storeId, ids: selection.categoryIds }, 'category');
}
