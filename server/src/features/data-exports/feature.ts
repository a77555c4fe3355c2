import { dataExportsApi } from '@grocer/core/data-exports/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { exportOrderItems } from './export-order-items';
import { exportOrders } from './export-orders';
import { exportProducts } from './export-products';
import { exportStockMoves } from './export-stock-moves';

export const dataExports: Feature = {
  routes: [
    route(dataExportsApi.products, exportProducts),
    route(dataExportsApi.orders, exportOrders),
    route(dataExportsApi.orderItems, exportOrderItems),
    route(dataExportsApi.stockMoves, exportStockMoves),
  ],
};
