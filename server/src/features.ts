import type { Feature } from './feature';
import { auth } from './features/auth/feature';
import { catalog } from './features/catalog/feature';
import { checkout } from './features/checkout/feature';
import { delivery } from './features/delivery/feature';
import { orders } from './features/orders/feature';
import { payments } from './features/payments/feature';
import { stores } from './features/stores/feature';
import { team } from './features/team/feature';

export const features: Feature[] = [auth, catalog, checkout, delivery, orders, payments, stores, team];
