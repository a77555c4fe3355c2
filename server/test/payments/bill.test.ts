import { api } from '@grocer/core/api';
import { creditWallet } from '@grocer/dev/fixtures/payments';
import { describe, expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';

/** The basket is 1 kg of cheese at 20.00 a kg. */
async function openCheeseShop() {
  const shop = await openPaymentShop();
  const cheese = await shop.addProduct({
    name: 'Cheese',
    price: 2000,
    unit: 'kg',
    typeId: shop.types.weighed,
  });
  return {
    ...shop,
    basket: [[cheese, 1]],
    setWeight: (orderId, kg) => shop.setSuppliedQty(orderId, cheese.id, kg),
  };
}

describe('weighed lines', () => {
  test("the maximum total follows the owner's margin", async () => {
    const shop = await openCheeseShop();
    await shop.owner.call(api.billing.updateSettings, { weightMargin: 10 });
    expect(await shop.getOrder(await shop.placeOrder('cod', shop.basket))).toMatchObject({
      total: 2000,
      maxTotal: 2200,
    });
  });

  test('a card is held for the maximum total and captured for the final one', async () => {
    const shop = await openCheeseShop();
    const orderId = await shop.placePaidOrder('card', shop.basket);
    await shop.setWeight(orderId, 1.05);
    await shop.advanceTo(orderId, 'out');
    expect(await shop.getGatewayCharge(orderId)).toMatchObject({
      amount: 2300,
      capturedAmount: 2100,
      refunds: [],
    });
  });

  test('the cash due never exceeds the maximum total', async () => {
    const shop = await openCheeseShop();
    const orderId = await shop.placeOrder('cod', shop.basket);
    expect(await shop.setWeight(orderId, 1.5)).toMatchObject({
      estimatedTotal: 2000,
      total: 2300,
      due: 2300,
    });
  });

  test.each([
    [0.9, 3200],
    [1.1, 2800],
  ])('a wallet is settled for %d kg when the order leaves preparing', async (kg, expectedBalance) => {
    const shop = await openCheeseShop();
    const orderId = await shop.placePaidOrder('wallet', shop.basket);
    await shop.advanceTo(orderId, 'preparing');
    await shop.setWeight(orderId, kg);
    expect(await shop.getBalance()).toBe(3000);

    expect(await shop.advanceTo(orderId, 'ready')).toMatchObject({
      paymentState: 'paid',
      refunded: 0,
      due: 0,
      toRepay: 0,
    });
    expect(await shop.getBalance()).toBe(expectedBalance);
  });

  test('an extra amount that the wallet does not cover is collected in cash', async () => {
    const shop = await openCheeseShop();
    await creditWallet(shop.owner, shop.customer, 2100);
    const orderId = await shop.placeOrder('wallet', shop.basket);
    await shop.setWeight(orderId, 1.1);

    expect(await shop.advanceTo(orderId, 'out')).toMatchObject({ paymentState: 'cod_due', due: 200 });
    expect(await shop.advanceTo(orderId, 'delivered')).toMatchObject({ paymentState: 'paid', due: 0 });
    expect(await shop.getBalance()).toBe(100);
  });

  test('cash above the extra amount of a wallet order goes into the wallet', async () => {
    const shop = await openCheeseShop();
    await creditWallet(shop.owner, shop.customer, 2000);
    const orderId = await shop.placeOrder('wallet', shop.basket);
    await shop.setWeight(orderId, 1.1);
    expect(await shop.advanceTo(orderId, 'delivered', 500)).toMatchObject({ due: 0, toRepay: 0 });
    expect(await shop.getBalance()).toBe(300);
  });

  test('a reduction after the capture is refunded once', async () => {
    const shop = await openCheeseShop();
    const orderId = await shop.placePaidOrder('card', shop.basket);
    await shop.advanceTo(orderId, 'out');
    await shop.setWeight(orderId, 0.75);
    expect(await shop.setWeight(orderId, 0.75)).toMatchObject({ total: 2000, refunded: 500 });
    expect(await shop.getGatewayCharge(orderId)).toMatchObject({
      capturedAmount: 2000,
      refunds: [{ amount: 500 }],
    });
  });

  test('a hold is voided if nothing is left to bill', async () => {
    const shop = await openCheeseShop();
    const orderId = await shop.placePaidOrder('card', shop.basket);
    await shop.setWeight(orderId, 0);
    await shop.advanceTo(orderId, 'out');
    expect(await shop.getGatewayCharge(orderId)).toMatchObject({ status: 'cancelled', capturedAmount: 0 });
  });
});

describe('what checkout fixes', () => {
  test('free delivery is kept when a shortage takes the subtotal below the threshold', async () => {
    const shop = await openPaymentShop({ zone: { fee: 300, freeAbove: 2000 } });
    const orderId = await shop.placeOrder('cod');
    expect(await shop.setSuppliedQty(orderId, shop.product.id, 1)).toMatchObject({ fee: 0, total: 1000 });
  });

  test('tax is added at the rates of the product, the store and the fee', async () => {
    const shop = await openPaymentShop({ zone: { fee: 300 } });
    await shop.owner.call(api.billing.updateSettings, {
      pricesIncludeTax: false,
      defaultTaxRate: 7,
      feeTaxRate: 20,
    });
    const wine = await shop.addProduct({ price: 800, taxRate: 8.875 });
    const orderId = await shop.placeOrder('cod', [
      [shop.product, 1],
      [wine, 1],
    ]);
    expect(await shop.getOrder(orderId)).toMatchObject({
      subtotal: 1800,
      fee: 300,
      tax: 70 + 71 + 60,
      total: 2301,
    });
  });

  test('an order keeps its tax when the settings change', async () => {
    const shop = await openPaymentShop();
    await shop.owner.call(api.billing.updateSettings, { defaultTaxRate: 25 });
    const orderId = await shop.placeOrder('cod');
    await shop.owner.call(api.billing.updateSettings, { pricesIncludeTax: false, defaultTaxRate: 5 });
    expect(await shop.setSuppliedQty(orderId, shop.product.id, 1)).toMatchObject({ tax: 200, total: 1000 });
  });
});
