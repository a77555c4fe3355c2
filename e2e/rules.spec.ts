import { createRule } from '@grocer/dev/fixtures/offers';
import { addToCart, fillCheckoutForm, getPlaceOrderButton } from './support/checkout';
import { button, field, sheet, text } from './support/screen';
import { expect, test } from './support/test';

test.beforeEach(async ({ shop }) => addToCart(shop.customer, await shop.addProduct({ price: 100 }), 3));

test('a fee is built from pickers, tried on a sample cart, and then charged', async ({ shop, open }) => {
  const page = await open(shop.owner, '/rules');
  await button(page, 'Add a rule').click();
  await button(page, 'Add a condition').click();
  await button(page, 'The subtotal').click();
  await field(page, 'Amount').fill('10');
  await button(page, /^What happens/).click();
  await button(page, 'Add a fee').click();
  await field(page, 'Name of the fee').fill('Small order');
  await field(page, 'Fee').fill('1.50');
  await button(page, 'Add to the sample').click();
  await button(sheet(page), /^Milk/).click();
  await expect(page.getByRole('group', { name: 'Total: £5.50' })).toBeVisible();
  await button(page, 'Save rule').click();
  await expect(button(page, 'When the subtotal is under £10.00, add £1.50 as “Small order”')).toBeVisible();

  const cartPage = await open(shop.customer, '/shop/cart');

  await expect(cartPage.getByRole('group', { name: 'Small order: £1.50' })).toBeVisible();
});

test('the cart shows free delivery for a first order', async ({ shop, open }) => {
  await createRule(shop, [{ kind: 'first_order' }], { kind: 'free_delivery' });
  const page = await open(shop.customer, '/shop/cart');
  await expect(page.getByRole('group', { name: 'Delivery: Free' })).toBeVisible();
  await expect(text(page, 'Your delivery is free')).toBeVisible();
});

test('the cart shows a quantity limit until the quantity is within it', async ({ shop, open }) => {
  await createRule(shop, [], { kind: 'limit_quantity', maxQty: 2, scope: 'each' });
  const page = await open(shop.customer, '/shop/cart');
  await expect(text(page, 'You can order at most 2 of Milk.')).toBeVisible();
  await button(page, 'Decrease Milk').click();
  await expect(text(page, 'You can order at most 2 of Milk.')).toBeHidden();
});

test('an open checkout drops a payment method when a rule hides it', async ({ shop, open }) => {
  const page = await open(shop.customer, '/shop/checkout');
  await expect(page.getByRole('radio', { name: 'Cash on delivery' })).toBeVisible();
  await createRule(shop, [], { kind: 'hide_payment_method', ids: [shop.methods.cod] });
  await expect(page.getByRole('radio', { name: 'Cash on delivery' })).toBeHidden();
});

test('the cart announces an age check', async ({ shop, open }) => {
  await createRule(shop, [], { kind: 'age_check', minimumAge: 18 });
  const page = await open(shop.customer, '/shop/cart');
  await expect(text(page, 'Whoever takes this order must be 18 or over.')).toBeVisible();
});

test('a refusal on the time blocks checkout once that slot is chosen', async ({ shop, open }) => {
  await createRule(shop, [{ kind: 'time', from: '09:00', to: '11:00' }], {
    kind: 'refuse',
    message: 'No milk before 11.',
  });
  const page = await open(shop.customer, '/shop/checkout');
  await fillCheckoutForm(page);
  await expect(text(page, 'No milk before 11.')).toBeVisible();
  await expect(getPlaceOrderButton(page)).toBeDisabled();
});
