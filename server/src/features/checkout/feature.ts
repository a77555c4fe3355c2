import { checkoutApi } from '@grocer/core/checkout/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { placeOrder, placePhoneOrder } from './place-order';

export const checkout: Feature = {
  routes: [route(checkoutApi.placeOrder, placeOrder), route(checkoutApi.placePhoneOrder, placePhoneOrder)],
};
