import { OWNERS, STAFF } from '@grocer/core/team/roles';
import Package from 'lucide-react-native/icons/package';
import Shapes from 'lucide-react-native/icons/shapes';
import Tags from 'lucide-react-native/icons/tags';
import type { Feature } from '../../navigation/routes';
import type { ProductsParams } from './list/ProductsScreen';
import { StockLevelListener } from './use-live-stock';

declare module '../../navigation/routes' {
  interface TabParams {
    Products: ProductsParams | undefined;
  }
  interface ScreenParams {
    NewProduct: { barcode?: string; branchId?: string } | undefined;
    EditProduct: { productId: string; branchId?: string };
    Categories: undefined;
    ProductTypes: undefined;
  }
}

export const catalog: Feature = {
  Background: StockLevelListener,
  tabs: [
    {
      name: 'Products',
      title: 'Products',
      path: 'products',
      workspace: 'manage',
      position: 3,
      icon: Package,
      load: async () => (await import('./list/ProductsScreen')).ProductsScreen,
    },
  ],
  screens: [
    {
      name: 'NewProduct',
      title: 'New product',
      path: 'products/new',
      roles: STAFF,
      load: async () => (await import('./edit/NewProductScreen')).NewProductScreen,
    },
    {
      name: 'EditProduct',
      title: 'Product',
      path: 'products/:productId',
      roles: STAFF,
      load: async () => (await import('./edit/EditProductScreen')).EditProductScreen,
    },
    {
      name: 'Categories',
      title: 'Categories',
      path: 'categories',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Catalog',
        icon: Tags,
        hint: 'The aisles of your shop',
      },
      load: async () => (await import('./organize/CategoriesScreen')).CategoriesScreen,
    },
    {
      name: 'ProductTypes',
      title: 'Product types',
      path: 'product-types',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Advanced',
        icon: Shapes,
        hint: 'Sold by the item, by weight or as a bundle',
      },
      load: async () => (await import('./organize/ProductTypesScreen')).ProductTypesScreen,
    },
  ],
};
