import { api } from '@grocer/core/api';
import { getItem, pickProduct, substituteProduct } from '@grocer/dev/fixtures/picking';
import { openPaymentShop } from '../support/payments';

/** A payment shop whose staff member does the picking. */
export async function openPickingShop() {
  const shop = await openPaymentShop();
  return {
    ...shop,
    addWeighedProduct: (fields?) =>
      shop.addProduct({ name: 'Cheddar', price: 600, unit: 'kg', typeId: shop.types.weighed, ...fields }),
    async createOrder(basket, kind = 'cod') {
      return shop.getOrder(
        await (kind === 'cod' ? shop.placeOrder(kind, basket) : shop.placePaidOrder(kind, basket)),
      );
    },
    pickProduct: (order, product, qty, options?) => pickProduct(shop.staff, order, [product, qty], options),
    substituteProduct: (order, product, substitute, options?) =>
      substituteProduct(shop.staff, order, [product, substitute], options),
    declineSubstitute: (order, substitute, person = shop.customer) =>
      person.call(api.picking.declineSubstitute, {
        orderId: order.id,
        substituteId: getItem(order, substitute).id,
      }),
  };
}
