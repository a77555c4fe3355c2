import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { id, requiredText } from '../fields';
import { pageOf } from '../page';
import { quantity } from '../quantity';
import { MEMBERS, OWNERS, STAFF } from '../team/roles';
import { bulkUpdate } from './bulk-update';
import { category, categoryFields, MAX_CATEGORIES } from './category';
import { product, productFields } from './product';
import { productQuery } from './product-query';
import { MAX_PRODUCT_TYPES, productType, productTypeFields } from './product-type';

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
  createType: endpoint({
    summary: 'Add a product type',
    method: 'POST',
    path: '/stores/:storeId/product-types',
    access: OWNERS,
    idempotent: true,
    input: productTypeFields,
    output: productType,
  }),
  updateType: endpoint({
    summary: 'Change a product type',
    method: 'PUT',
    path: '/stores/:storeId/product-types/:typeId',
    access: OWNERS,
    input: productTypeFields,
    output: productType,
  }),
  reorderTypes: endpoint({
    summary: 'Set the order of product types',
    method: 'PUT',
    path: '/stores/:storeId/product-type-order',
    access: OWNERS,
    input: z.object({ ids: z.array(id).max(MAX_PRODUCT_TYPES) }),
    output: pageOf(productType),
  }),
  deleteType: endpoint({
    summary: 'Delete a product type that no product uses',
    method: 'DELETE',
    path: '/stores/:storeId/product-types/:typeId',
    access: OWNERS,
    input: nothing,
    output: nothing,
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
  updateCategory: endpoint({
    summary: 'Change a category',
    method: 'PUT',
    path: '/stores/:storeId/categories/:categoryId',
    access: STAFF,
    input: categoryFields,
    output: category,
  }),
  reorderCategories: endpoint({
    summary: 'Set the order of categories',
    method: 'PUT',
    path: '/stores/:storeId/category-order',
    access: STAFF,
    input: z.object({ ids: z.array(id).max(MAX_CATEGORIES) }),
    output: pageOf(category),
  }),
  deleteCategory: endpoint({
    summary: 'Delete a category. Its products are kept, with no category',
    method: 'DELETE',
    path: '/stores/:storeId/categories/:categoryId',
    access: STAFF,
    input: nothing,
    output: nothing,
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
  bulkUpdateProducts: endpoint({
    summary: 'Change the price, category or active flag of many products',
    method: 'PATCH',
    path: '/stores/:storeId/products',
    access: STAFF,
    idempotent: true,
    input: bulkUpdate,
    output: z.object({ updatedCount: z.int() }),
  }),
  deleteProduct: endpoint({
    summary: 'Delete a product. Existing orders keep it',
    method: 'DELETE',
    path: '/stores/:storeId/products/:productId',
    access: STAFF,
    input: nothing,
    output: nothing,
  }),
  lookUpProduct: endpoint({
    summary: 'Find the product with a barcode or, failing that, a SKU',
    method: 'GET',
    path: '/stores/:storeId/product-lookup',
    access: STAFF,
    input: z.object({ code: requiredText(100, 'Enter a barcode or SKU.'), branchId }),
    output: z.object({ product: product.nullable() }),
  }),
};
