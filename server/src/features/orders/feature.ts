import { ordersApi } from '@grocer/core/orders/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { advanceOrder } from './advance-order';
import { assignRider } from './assign-rider';
import { cancelOrder } from './cancel-order';
import { countOrders } from './count-orders';
import { getOrder } from './get-order';
import { listOrders } from './list-orders';
import { listTimeline } from './list-timeline';

export const orders: Feature = {
  routes: [
    route(ordersApi.list, listOrders),
    route(ordersApi.count, countOrders),
    route(ordersApi.get, getOrder),
    route(ordersApi.listTimeline, listTimeline),
    route(ordersApi.advance, advanceOrder),
    route(ordersApi.assignRider, assignRider),
    route(ordersApi.cancel, cancelOrder),
  ],
};
