import { api } from '@grocer/core/api';
import { createRule, selectProducts } from '@grocer/dev/fixtures/offers';
import { beforeEach, expect, test } from 'vitest';
import { openPickingShop } from './picking-shop';

let shop: Awaited<ReturnType<typeof openPickingShop>>;
let wine, wineRule;

function createAgeRule(product) {
  return createRule(shop, [{ kind: 'products', selection: selectProducts([product]) }], {
    kind: 'age_check',
    minimumAge: 18,
  });
}

function orderWineAndCoffee() {
  return shop.createOrder([
    [wine, 1],
    [shop.product, 1],
  ]);
}

beforeEach(async () => {
  shop = await openPickingShop();
  wine = await shop.addProduct({ name: 'Wine' });
  wineRule = await createAgeRule(wine);
});

test('the age check is dropped when its product is missing', async () => {
  expect(await shop.pickProduct(await orderWineAndCoffee(), wine, 0)).toMatchObject({ minimumAge: null });
});

test('the age check returns when its product is found after all', async () => {
  const order = await shop.pickProduct(await orderWineAndCoffee(), wine, 0);

  expect(await shop.pickProduct(order, wine, 1)).toMatchObject({ minimumAge: 18 });
});

test("a substitute's age check is dropped when it is declined", async () => {
  const order = await shop.substituteProduct(await shop.createOrder([[shop.product, 1]]), shop.product, wine);

  expect(await shop.declineSubstitute(order, wine)).toMatchObject({ minimumAge: null });
});

test('an age check whose rule was deleted after checkout is kept', async () => {
  const order = await orderWineAndCoffee();
  await createAgeRule(await shop.addProduct({ name: 'Knife' }));
  await shop.owner.call(api.rules.delete, { ruleId: wineRule.id });

  expect(await shop.pickProduct(order, wine, 1)).toMatchObject({ minimumAge: 18 });
});
