import { catalogApi } from '@grocer/core/catalog/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { createCategory } from './create-category';
import { createProduct } from './create-product';
import { getProduct } from './get-product';
import { listCategories } from './list-categories';
import { listProductTypes } from './list-product-types';
import { listProducts } from './list-products';
import { updateProduct } from './update-product';

export const catalog: Feature = {
  routes: [
    route(catalogApi.listTypes, listProductTypes),
    route(catalogApi.listCategories, listCategories),
    route(catalogApi.createCategory, createCategory),
    route(catalogApi.listProducts, listProducts),
    route(catalogApi.getProduct, getProduct),
    route(catalogApi.createProduct, createProduct),
    route(catalogApi.updateProduct, updateProduct),
  ],
};
