import { MAX_SAVED_ADDRESSES } from '@grocer/core/address-book/api';
import { api } from '@grocer/core/api';
import { MAX_ORDER_LINES } from '@grocer/core/checkout/api';
import { HOME, SHOP } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { query, site } from '../support/site';

const setQuantity = (person, product, qty) =>
  person.call(api.cart.update, { items: [{ productId: product.id, qty }] });
const getCartItems = async (person) => (await person.call(api.cart.get, {})).items;
const listAddresses = async (person) => (await person.call(api.addressBook.list, {})).items;

describe('cart', () => {
  test('concurrent updates to different products are all kept', async () => {
    const { customer, addProduct } = await openShop(site);
    const products = await Promise.all(Array.from({ length: 8 }, () => addProduct()));

    await Promise.all(products.map((product) => setQuantity(customer, product, 1)));

    expect(await getCartItems(customer)).toHaveLength(8);
  });

  test('a quantity of 0 removes only that product', async () => {
    const { customer, addProduct } = await openShop(site);
    const [milk, tea] = [await addProduct(), await addProduct({ name: 'Tea' })];
    await setQuantity(customer, milk, 1);
    await setQuantity(customer, tea, 2);

    await setQuantity(customer, milk, 0);

    expect(await getCartItems(customer)).toEqual([{ productId: tea.id, name: 'Tea', qty: 2 }]);
  });

  test('a product deleted while the device was offline still syncs, with its name', async () => {
    const { customer, owner, addProduct } = await openShop(site);
    const figs = await addProduct({ name: 'Figs' });
    await owner.call(api.catalog.deleteProduct, { productId: figs.id });

    expect((await setQuantity(customer, figs, 1)).items).toMatchObject([{ name: 'Figs' }]);
  });

  test("one member does not see another's cart", async () => {
    const { customer, owner, addProduct } = await openShop(site);
    await setQuantity(customer, await addProduct(), 1);
    expect(await getCartItems(owner)).toEqual([]);
  });

  test('a full cart refuses another product', async () => {
    const { customer, addProduct } = await openShop(site);
    const milk = await addProduct();
    const items = Array.from({ length: MAX_ORDER_LINES }, () => ({
      productId: crypto.randomUUID(),
      name: 'Tea',
      qty: 1,
    }));
    await setQuantity(customer, milk, 0);
    await query('update carts set items = $1 where user_id = $2', JSON.stringify(items), customer.id);

    await expect(setQuantity(customer, milk, 1)).rejects.toMatchObject({ code: 'limit_reached' });
    expect(await getCartItems(customer)).toEqual(items);
  });
});

describe('favourites and buy again', () => {
  const setFavourite = (person, product, isFavourite) =>
    person.call(api.shop.setFavourite, { productId: product.id, isFavourite });

  test('adding a favourite twice lists it once', async () => {
    const { customer, addProduct } = await openShop(site);
    const milk = await addProduct();
    await setFavourite(customer, milk, true);
    expect(await setFavourite(customer, milk, true)).toEqual({ productIds: [milk.id] });
  });

  test("removing a favourite leaves other members' favourites", async () => {
    const { customer, owner, addProduct } = await openShop(site);
    const milk = await addProduct();
    await setFavourite(customer, milk, true);
    await setFavourite(owner, milk, true);

    expect(await setFavourite(customer, milk, false)).toEqual({ productIds: [] });
    expect(await owner.call(api.shop.listFavourites, {})).toEqual({ productIds: [milk.id] });
  });

  test("buy again lists only the caller's own purchases", async () => {
    const { customer, owner, addProduct, placeOrder, orderArgs } = await openShop(site);
    const [milk, tea] = [await addProduct(), await addProduct()];
    await placeOrder([[milk, 1]]);
    await owner.call(api.checkout.placeOrder, orderArgs([[tea, 1]]));

    expect(await customer.call(api.shop.listPurchased, {})).toEqual({ productIds: [milk.id] });
  });
});

describe('address book', () => {
  test('reusing a saved address moves it to the front and keeps its door note', async () => {
    const { customer } = await openShop(site);
    await customer.call(api.addressBook.setCurrent, { ...HOME, doorNote: 'Blue door' });
    await customer.call(api.addressBook.setCurrent, SHOP);

    await customer.call(api.addressBook.setCurrent, HOME);

    expect(await listAddresses(customer)).toMatchObject([{ ...HOME, doorNote: 'Blue door' }, SHOP]);
  });

  test("an owner can neither change nor delete a customer's address", async () => {
    const { customer, owner } = await openShop(site);
    const { id: addressId } = await customer.call(api.addressBook.setCurrent, HOME);

    await expect(owner.call(api.addressBook.update, { ...SHOP, addressId })).rejects.toMatchObject({
      code: 'not_found',
    });
    await expect(owner.call(api.addressBook.delete, { addressId })).rejects.toMatchObject({
      code: 'not_found',
    });
    expect(await listAddresses(customer)).toMatchObject([HOME]);
  });

  test('an edit that duplicates another address is refused', async () => {
    const { customer } = await openShop(site);
    await customer.call(api.addressBook.setCurrent, HOME);
    const { id: addressId } = await customer.call(api.addressBook.setCurrent, SHOP);

    await expect(customer.call(api.addressBook.update, { ...HOME, addressId })).rejects.toMatchObject({
      code: 'duplicate',
    });
  });

  test('an address past the limit is refused and not saved', async () => {
    const { customer } = await openShop(site);
    const saveAddress = (index) =>
      customer.call(api.addressBook.setCurrent, { ...HOME, address: `${index} Elm Road` });
    await Promise.all(Array.from({ length: MAX_SAVED_ADDRESSES }, (_, index) => saveAddress(index)));

    await expect(saveAddress(MAX_SAVED_ADDRESSES)).rejects.toMatchObject({ code: 'limit_reached' });
    expect(await listAddresses(customer)).toHaveLength(MAX_SAVED_ADDRESSES);
  });
});
