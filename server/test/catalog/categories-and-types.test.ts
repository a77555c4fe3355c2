import { api } from '@grocer/core/api';
import { createRule } from '@grocer/dev/fixtures/offers';
import { openShop } from '@grocer/dev/fixtures/shop';
import { describe, expect, test } from 'vitest';
import { site } from '../support/site';

const shop = await openShop(site);
const { call } = shop.owner;

describe('categories', () => {
  const createCategory = (name) => call(api.catalog.createCategory, { name });

  test("a category cannot be renamed to another's name", async () => {
    await createCategory('Dairy');
    const { id: categoryId } = await createCategory('Cheese');
    await expect(call(api.catalog.updateCategory, { categoryId, name: 'DAIRY' })).rejects.toMatchObject({
      code: 'duplicate',
    });
  });

  test('reordered categories precede those left out', async () => {
    await createCategory('Frozen');
    const [fruit, bakery] = [await createCategory('Fruit'), await createCategory('Bakery')];
    const { items } = await call(api.catalog.reorderCategories, { ids: [bakery.id, fruit.id] });
    expect(items.slice(0, 2).map(({ name }) => name)).toEqual(['Bakery', 'Fruit']);
  });

  test('deleting a category keeps its products', async () => {
    const { id: categoryId } = await createCategory('Seasonal');
    const { id: productId } = await shop.addProduct({ categoryId });
    await call(api.catalog.deleteCategory, { categoryId });
    expect(await call(api.catalog.getProduct, { productId })).toMatchObject({ categoryId: null });
  });

  test('a category that an active rule uses cannot be deleted', async () => {
    const { id: categoryId } = await createCategory('Wine');
    const selection = { productIds: [], categoryIds: [categoryId] };
    await createRule(shop, [{ kind: 'products', selection }], { kind: 'age_check', minimumAge: 18 });
    await expect(call(api.catalog.deleteCategory, { categoryId })).rejects.toMatchObject({ code: 'in_use' });
  });
});

describe('product types', () => {
  const deli = { name: 'Deli counter', baseKind: 'grocery', sellByWeight: true } as const;
  const createTypeId = async () => (await call(api.catalog.createType, deli)).id;
  const listTypeIds = async () => (await call(api.catalog.listTypes, {})).items.map(({ id }) => id);

  test('products of a new weighed type are ordered in fractions', async () => {
    const ham = await shop.addProduct({ typeId: await createTypeId(), stock: 2 });
    await shop.placeOrder([[ham, 0.25]]);
    expect(await shop.stockOf(ham)).toBe(1.75);
  });

  test('a bundle type cannot sell by weight', async () => {
    await expect(call(api.catalog.createType, { ...deli, baseKind: 'bundle' })).rejects.toThrow('by weight');
  });

  test("a type's new kind applies to its products", async () => {
    const { id: productId, typeId } = await shop.addProduct({ typeId: await createTypeId() });
    await call(api.catalog.updateType, { ...deli, typeId, baseKind: 'produce' });
    expect(await call(api.catalog.getProduct, { productId })).toMatchObject({ baseKind: 'produce' });
  });

  test('a type in use cannot stop selling by weight', async () => {
    const { typeId } = await shop.addProduct({ typeId: await createTypeId() });
    const response = call(api.catalog.updateType, { ...deli, typeId, sellByWeight: false });
    await expect(response).rejects.toMatchObject({ code: 'in_use' });
  });

  test('a type in use cannot be deleted', async () => {
    const { typeId } = await shop.addProduct({ typeId: await createTypeId() });
    await expect(call(api.catalog.deleteType, { typeId })).rejects.toThrow('used by 1 product');
  });

  test('a type whose products were deleted can be deleted', async () => {
    const { id: productId, typeId } = await shop.addProduct({ typeId: await createTypeId() });
    await call(api.catalog.deleteProduct, { productId });
    await call(api.catalog.deleteType, { typeId });
    expect(await listTypeIds()).not.toContain(typeId);
  });

  test('of deleting a type and using it at the same moment, exactly one succeeds', async () => {
    const typeId = await createTypeId();
    const results = await Promise.allSettled([
      shop.addProduct({ typeId }),
      call(api.catalog.deleteType, { typeId }),
    ]);
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('types can be reordered', async () => {
    const ids = (await listTypeIds()).toReversed();
    await call(api.catalog.reorderTypes, { ids });
    expect(await listTypeIds()).toEqual(ids);
  });
});
