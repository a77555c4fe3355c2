import { api } from '@grocer/core/api';
import { createCode } from '@grocer/dev/fixtures/offers';
import { getItem } from '@grocer/dev/fixtures/picking';
import { beforeEach, describe, expect, test } from 'vitest';
import { openPickingShop } from '../picking/picking-shop';

let shop: Awaited<ReturnType<typeof openPickingShop>>;

beforeEach(async () => {
  shop = await openPickingShop();
});

function refuseOneUnit(order, product) {
  const lines = [{ itemId: getItem(order, product).id, qty: 1 }];
  return shop.staff.call(api.doorstep.refuseItems, { orderId: order.id, lines, reason: 'Not needed' });
}

describe('with a code for 5.00 off two lines of 10.00, a line takes its share with it', () => {
  async function placeCodeOrder(fields = {}) {
    const { code: discountCode } = await createCode(shop, { deal: { kind: 'amount_off', amount: 500 } });
    const basket = [
      [shop.product, 1],
      [await shop.addProduct({ price: 1000 }), 1],
    ];
    return shop.placeOrder('cod', basket, { discountCode, ...fields });
  }

  test('when refused at the door', async () => {
    const order = await shop.advanceTo(await placeCodeOrder(), 'out');

    expect(await refuseOneUnit(order, shop.product)).toMatchObject({ total: 750 });
  });

  test('when refused at the counter', async () => {
    await shop.owner.call(api.stores.updateBranch, { branchId: shop.branchId, offersCollection: true });
    const order = await shop.advanceTo(await placeCodeOrder({ collectionBranchId: shop.branchId }), 'ready');

    expect(await refuseOneUnit(order, shop.product)).toMatchObject({ total: 750 });
  });
});

test.each(['cod', 'wallet', 'card'])(
  'refusing one of two dearer substitutes halves their cost on a %s order',
  async (kind) => {
    const substitute = await shop.addProduct({ name: 'Premium coffee', price: 2000 });
    const { id: orderId } = await shop.substituteProduct(
      await shop.createOrder([[shop.product, 2]], kind),
      shop.product,
      substitute,
    );

    const { total, refunded } = await refuseOneUnit(await shop.advanceTo(orderId, 'out'), substitute);

    expect(total - refunded).toBe(1000);
  },
);
