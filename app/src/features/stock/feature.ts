import { STAFF } from '@grocer/core/team/roles';
import Boxes from 'lucide-react-native/icons/boxes';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Stock: undefined;
    ProductStock: { productId: string; branchId?: string };
    GoodsIn: { branchId?: string } | undefined;
    ShelfCount: { branchId?: string } | undefined;
    Waste: { branchId?: string } | undefined;
    Transfer: { branchId?: string } | undefined;
    Expiring: { branchId?: string } | undefined;
  }
}

export const stock: Feature = {
  screens: [
    {
      name: 'Stock',
      title: 'Stock',
      path: 'stock',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Daily work',
        icon: Boxes,
        hint: 'Goods in, counts, waste and use-by dates',
      },
      load: async () => (await import('./StockScreen')).StockScreen,
    },
    {
      name: 'ProductStock',
      title: 'Adjust stock',
      path: 'products/:productId/stock',
      roles: STAFF,
      load: async () => (await import('./ProductStockScreen')).ProductStockScreen,
    },
    {
      name: 'GoodsIn',
      title: 'Goods in',
      path: 'stock/goods-in',
      roles: STAFF,
      load: async () => (await import('./GoodsInScreen')).GoodsInScreen,
    },
    {
      name: 'ShelfCount',
      title: 'Shelf count',
      path: 'stock/count',
      roles: STAFF,
      load: async () => (await import('./ShelfCountScreen')).ShelfCountScreen,
    },
    {
      name: 'Waste',
      title: 'Waste',
      path: 'stock/waste',
      roles: STAFF,
      load: async () => (await import('./WasteScreen')).WasteScreen,
    },
    {
      name: 'Transfer',
      title: 'Transfer',
      path: 'stock/transfer',
      roles: STAFF,
      load: async () => (await import('./TransferScreen')).TransferScreen,
    },
    {
      name: 'Expiring',
      title: 'Expiring soon',
      path: 'stock/expiring',
      roles: STAFF,
      load: async () => (await import('./ExpiringScreen')).ExpiringScreen,
    },
  ],
};
