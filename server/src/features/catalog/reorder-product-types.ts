import type { catalogApi } from '@grocer/core/catalog/api';
import type { ProductType } from '@grocer/core/catalog/product-type';
import type { Input } from '@grocer/core/endpoint';
import type { Page } from '@grocer/core/page';
import type { MemberContext } from '../../context';
import { productTypes } from '../../db/tables/catalog';
import { listProductTypes } from './list-product-types';
import { setSortOrder } from './sort-order';

export async function reorderProductTypes(
  ctx: MemberContext,
  { ids }: Input<typeof catalogApi.reorderTypes>,
): Promise<Page<ProductType>> {
  await setSortOrder(ctx, productTypes, ids);
  return listProductTypes(ctx);
}
