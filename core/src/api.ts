import { addressBookApi } from './address-book/api';
import { addressesApi } from './addresses/api';
import { amendmentsApi } from './amendments/api';
import { analyticsApi } from './analytics/api';
import { auditApi } from './audit/api';
import { authApi } from './auth/api';
import { billingApi } from './billing/api';
import { cardsApi } from './cards/api';
import { cartApi } from './cart/api';
import { cashUpApi } from './cash-up/api';
import { catalogApi } from './catalog/api';
import { checkoutApi } from './checkout/api';
import { customersApi } from './customers/api';
import { dashboardApi } from './dashboard/api';
import { dataExportsApi } from './data-exports/api';
import { deliveryApi } from './delivery/api';
import { dispatchApi } from './dispatch/api';
import { doorstepApi } from './doorstep/api';
import { imagesApi } from './images/api';
import { importsApi } from './imports/api';
import { monitoringApi } from './monitoring/api';
import { noticesApi } from './notices/api';
import { offersApi } from './offers/api';
import { ordersApi } from './orders/api';
import { paymentsApi } from './payments/api';
import { pickingApi } from './picking/api';
import { privacyApi } from './privacy/api';
import { receiptsApi } from './receipts/api';
import { ridersApi } from './riders/api';
import { rulesApi } from './rules/api';
import { searchApi } from './search/api';
import { shopApi } from './shop/api';
import { shoppingListApi } from './shopping-list/api';
import { stockApi } from './stock/api';
import { storeClosureApi } from './store-closure/api';
import { storesApi } from './stores/api';
import { teamApi } from './team/api';
import { tillsApi } from './tills/api';
import { trackingApi } from './tracking/api';
import { walletApi } from './wallet/api';

/** Every endpoint, by feature. */
export const api = {
  addressBook: addressBookApi,
  addresses: addressesApi,
  amendments: amendmentsApi,
  analytics: analyticsApi,
  audit: auditApi,
  auth: authApi,
  billing: billingApi,
  cards: cardsApi,
  cart: cartApi,
  cashUp: cashUpApi,
  catalog: catalogApi,
  checkout: checkoutApi,
  customers: customersApi,
  dashboard: dashboardApi,
  dataExports: dataExportsApi,
  delivery: deliveryApi,
  dispatch: dispatchApi,
  doorstep: doorstepApi,
  images: imagesApi,
  imports: importsApi,
  monitoring: monitoringApi,
  notices: noticesApi,
  offers: offersApi,
  orders: ordersApi,
  payments: paymentsApi,
  picking: pickingApi,
  privacy: privacyApi,
  receipts: receiptsApi,
  riders: ridersApi,
  rules: rulesApi,
  search: searchApi,
  shop: shopApi,
  shoppingList: shoppingListApi,
  stock: stockApi,
  storeClosure: storeClosureApi,
  stores: storesApi,
  team: teamApi,
  tills: tillsApi,
  tracking: trackingApi,
  wallet: walletApi,
};
