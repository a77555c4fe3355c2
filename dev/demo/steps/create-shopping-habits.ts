import { api } from '@grocer/core/api';
import type { Demo } from '../demo';
import { getByName } from '../get-by-name';

const FAVOURITE_NAMES = ['Greek-style yoghurt', 'Sourdough baguette', 'Basil pesto', 'Red seedless grapes'];

export async function createShoppingHabits({ customer, products }: Demo): Promise<void> {
  await customer.call(api.addressBook.setCurrent, customer.contact);
  for (const name of FAVOURITE_NAMES) {
    await customer.call(api.shop.setFavourite, {
      productId: getByName(products, name).id,
      isFavourite: true,
    });
  }
}
