import { api } from '@grocer/core/api';
import { caller } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { site } from '../support/site';

const shop = await openShop(site);
const guest = caller(site, { storeId: shop.store.id });
const [skimmedMilk, milkChocolate, soldOutMilk] = await Promise.all([
  shop.addProduct({ name: 'Organic skimmed milk' }),
  shop.addProduct({ name: 'Milk chocolate' }),
  shop.addProduct({ name: 'Jersey milk', stock: 0 }),
  shop.addProduct({ name: 'Whole milk', packSize: { amount: 2, unit: 'l' } }),
  shop.addProduct({ name: 'Small fresh whole milk', packSize: { amount: 500, unit: 'ml' } }),
  shop.addProduct({ name: 'Bananas', typeId: shop.types.weighed, unit: 'kg', step: 0.25 }),
  shop.addProduct({ name: 'Free-range eggs', allergens: ['eggs'], cost: 90 }),
  shop.addProduct({ name: 'Salt and vinegar crisps' }),
  shop.addProduct({ name: 'Quince', active: false }),
]);

const matchList = async (text, fields = {}) =>
  (await guest.call(api.shoppingList.match, { text, ...fields })).items;

async function listBestMatches(text, fields = {}) {
  const matches = await matchList(text, fields);
  return matches.map(({ options: [best] }) => best && `${best.qty} ${best.product.name}`);
}

test('a list becomes products and quantities', async () => {
  expect(await listBestMatches('2 milk, bananas 1kg, eggs')).toEqual([
    '2 Whole milk',
    '1 Bananas',
    '1 Free-range eggs',
  ]);
});

test('the other matches are listed as alternatives', async () => {
  const [{ options }] = await matchList('milk');
  expect(options.map(({ product }) => product.id)).toEqual(
    expect.arrayContaining([skimmedMilk.id, milkChocolate.id]),
  );
});

test('a preferred product comes first', async () => {
  expect(await listBestMatches('milk', { preferredProductIds: [skimmedMilk.id] })).toEqual([
    '1 Organic skimmed milk',
  ]);
});

test('a preferred product of another kind does not come first', async () => {
  expect(await listBestMatches('milk', { preferredProductIds: [milkChocolate.id] })).toEqual([
    '1 Whole milk',
  ]);
});

test('a preferred product that is sold out does not come first', async () => {
  expect(await listBestMatches('milk', { preferredProductIds: [soldOutMilk.id] })).toEqual(['1 Whole milk']);
});

test('a pack of the requested size comes first', async () => {
  expect(await listBestMatches('milk 0,5 l')).toEqual(['1 Small fresh whole milk']);
});

test('"and" separates entries only if no product has the whole name', async () => {
  expect(await listBestMatches('salt and vinegar crisps, eggs and 2 milk')).toEqual([
    '1 Salt and vinegar crisps',
    '1 Free-range eggs',
    '2 Whole milk',
  ]);
});

test.for<[string, boolean]>([
  ['banana', true],
  ['bnanas', false],
])('"%s" has isLiteralMatch %s', async ([text, isLiteralMatch]) => {
  expect(await matchList(text)).toMatchObject([{ options: [{ isLiteralMatch }] }]);
});

test("the store's synonym is a literal match", async () => {
  await shop.owner.call(api.search.setSynonyms, { groups: [['chips', 'crisps']] });
  expect(await matchList('chips')).toMatchObject([{ options: [{ isLiteralMatch: true }] }]);
});

test('unknown and inactive products are returned without options', async () => {
  expect(await matchList('- 2 saffron\n- quince')).toEqual([
    { text: '2 saffron', options: [] },
    { text: 'quince', options: [] },
  ]);
});

test('products with an excluded allergen are left out', async () => {
  expect(await matchList('eggs', { excludeAllergens: ['eggs'] })).toEqual([{ text: 'eggs', options: [] }]);
});

test('costs are not sent', async () => {
  const [{ options }] = await matchList('eggs');
  expect(options[0].product).not.toHaveProperty('cost');
});

test('a list of more than 100 entries is refused', async () => {
  await expect(matchList('milk\n'.repeat(101))).rejects.toThrow(
    'This list has 101 items. Paste up to 100 at a time.',
  );
});

test('a line of 2,500 amounts is refused, and not joined into one entry', async () => {
  await expect(matchList('½;'.repeat(2500))).rejects.toThrow('Paste up to 100 at a time.');
});
