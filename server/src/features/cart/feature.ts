import { cartApi } from '@grocer/core/cart/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { getCart } from './get-cart';
import { updateCart } from './update-cart';

export const cart: Feature = {
  routes: [route(cartApi.get, getCart), route(cartApi.update, updateCart)],
};
