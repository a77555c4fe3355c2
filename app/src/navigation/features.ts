import { account } from '../features/account/feature';
import { orders } from '../features/orders/feature';
import { stores } from '../features/stores/feature';
import type { Feature } from './routes';

export const features: Feature[] = [account, orders, stores];
