import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { id } from '../fields';
import { pageOf } from '../page';
import { quantity } from '../quantity';
import { MEMBERS, STAFF } from '../team/roles';
import { category, categoryFields } from './category';
import { BASE_KINDS } from './kinds';
import { product, productFields } from './product';
import { productQuery } from './product-query';

const productType = z.object({
  id,
  name: z.string(),
  baseKind: z.enum(BASE_KINDS),
  sellByWeight: z.boolean(),
});
export type ProductType = z.output<typeof productType>;

const branchId = id.optional();

export const catalogApi = {
  listTypes: endpoint({
    summary: 'List product types',
    method: 'GET',
    path: '/stores/:storeId/product-types',
    access: MEMBERS,
    input: nothing,
    output: pageOf(productType),
  }),
  listCategories: endpoint({
    summary: 'List categories',
    method: 'GET',
    path: '/stores/:storeId/categories',
    access: MEMBERS,
    input: nothing,
    output: pageOf(category),
  }),
  createCategory: endpoint({
    summary: 'Add a category',
    method: 'POST',
    path: '/stores/:storeId/categories',
    access: STAFF,
    input: categoryFields,
    output: category,
  }),
  listProducts: endpoint({
    summary: 'List or search products',
    method: 'GET',
    path: '/stores/:storeId/products',
    access: MEMBERS,
    input: productQuery,
    output: pageOf(product),
  }),
  getProduct: endpoint({
    summary: 'Get a product',
    method: 'GET',
    path: '/stores/:storeId/products/:productId',
    access: MEMBERS,
    input: z.object({ branchId }),
    output: product,
  }),
  createProduct: endpoint({
    summary: 'Add a product, with its opening stock or its bundle items',
    method: 'POST',
    path: '/stores/:storeId/products',
    access: STAFF,
    idempotent: true,
    input: productFields.extend({ stock: quantity.optional(), branchId }),
    output: product,
  }),
  updateProduct: endpoint({
    summary: 'Change a product. Stock is changed by a movement instead',
    method: 'PATCH',
    path: '/stores/:storeId/products/:productId',
    access: STAFF,
    input: productFields.partial().extend({ branchId }),
    output: product,
  }),
};
