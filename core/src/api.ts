import { authApi } from './auth/api';
import { catalogApi } from './catalog/api';
import { checkoutApi } from './checkout/api';
import { deliveryApi } from './delivery/api';
import { ordersApi } from './orders/api';
import { paymentsApi } from './payments/api';
import { storesApi } from './stores/api';
import { teamApi } from './team/api';

/** Every endpoint, by feature. */
export const api = {
  auth: authApi,
  catalog: catalogApi,
  checkout: checkoutApi,
  delivery: deliveryApi,
  orders: ordersApi,
  payments: paymentsApi,
  stores: storesApi,
  team: teamApi,
};
