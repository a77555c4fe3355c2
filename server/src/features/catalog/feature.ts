import { catalogApi } from '@grocer/core/catalog/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { bulkUpdateProducts } from './bulk-update-products';
import { createCategory } from './create-category';
import { createProduct } from './create-product';
import { createProductType } from './create-product-type';
import { deleteCategory } from './delete-category';
import { deleteProduct } from './delete-product';
import { deleteProductType } from './delete-product-type';
import { lookUpProduct } from './find-by-code';
import { getProduct } from './get-product';
import { listCategories } from './list-categories';
import { listProductTypes } from './list-product-types';
import { listProducts } from './list-products';
import { reorderCategories } from './reorder-categories';
import { reorderProductTypes } from './reorder-product-types';
import { updateCategory } from './update-category';
import { updateProduct } from './update-product';
import { updateProductType } from './update-product-type';

export const catalog: Feature = {
  routes: [
    route(catalogApi.listTypes, listProductTypes),
    route(catalogApi.createType, createProductType),
    route(catalogApi.updateType, updateProductType),
    route(catalogApi.reorderTypes, reorderProductTypes),
    route(catalogApi.deleteType, deleteProductType),
    route(catalogApi.listCategories, listCategories),
    route(catalogApi.createCategory, createCategory),
    route(catalogApi.updateCategory, updateCategory),
    route(catalogApi.reorderCategories, reorderCategories),
    route(catalogApi.deleteCategory, deleteCategory),
    route(catalogApi.listProducts, listProducts),
    route(catalogApi.getProduct, getProduct),
    route(catalogApi.lookUpProduct, lookUpProduct),
    route(catalogApi.createProduct, createProduct),
    route(catalogApi.updateProduct, updateProduct),
    route(catalogApi.bulkUpdateProducts, bulkUpdateProducts),
    route(catalogApi.deleteProduct, deleteProduct),
  ],
};
