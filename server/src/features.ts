import type { Feature } from './feature';
import { addressBook } from './features/address-book/feature';
import { addresses } from './features/addresses/feature';
import { amendments } from './features/amendments/feature';
import { analytics } from './features/analytics/feature';
import { audit } from './features/audit/feature';
import { auth } from './features/auth/feature';
import { billing } from './features/billing/feature';
import { cards } from './features/cards/feature';
import { cart } from './features/cart/feature';
import { cashUp } from './features/cash-up/feature';
import { catalog } from './features/catalog/feature';
import { checkout } from './features/checkout/feature';
import { customers } from './features/customers/feature';
import { dashboard } from './features/dashboard/feature';
import { dataExports } from './features/data-exports/feature';
import { delivery } from './features/delivery/feature';
import { dispatch } from './features/dispatch/feature';
import { doorstep } from './features/doorstep/feature';
import { images } from './features/images/feature';
import { imports } from './features/imports/feature';
import { monitoring } from './features/monitoring/feature';
import { notices } from './features/notices/feature';
import { offers } from './features/offers/feature';
import { orders } from './features/orders/feature';
import { payments } from './features/payments/feature';
import { picking } from './features/picking/feature';
import { privacy } from './features/privacy/feature';
import { receipts } from './features/receipts/feature';
import { riders } from './features/riders/feature';
import { rules } from './features/rules/feature';
import { search } from './features/search/feature';
import { shop } from './features/shop/feature';
import { shoppingList } from './features/shopping-list/feature';
import { stock } from './features/stock/feature';
import { storeClosure } from './features/store-closure/feature';
import { stores } from './features/stores/feature';
import { team } from './features/team/feature';
import { tills } from './features/tills/feature';
import { tracking } from './features/tracking/feature';
import { wallet } from './features/wallet/feature';

export const features: Feature[] = [
  addressBook,
  addresses,
  amendments,
  analytics,
  audit,
  auth,
  billing,
  cards,
  cart,
  cashUp,
  catalog,
  checkout,
  customers,
  dashboard,
  dataExports,
  delivery,
  dispatch,
  doorstep,
  images,
  imports,
  monitoring,
  notices,
  offers,
  orders,
  payments,
  picking,
  privacy,
  receipts,
  riders,
  rules,
  search,
  shop,
  shoppingList,
  stock,
  storeClosure,
  stores,
  team,
  tills,
  tracking,
  wallet,
];
