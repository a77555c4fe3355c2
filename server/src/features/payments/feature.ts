import { paymentsApi } from '@grocer/core/payments/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { listPaymentMethods } from './list-payment-methods';

export const payments: Feature = {
  routes: [route(paymentsApi.listMethods, listPaymentMethods)],
};
