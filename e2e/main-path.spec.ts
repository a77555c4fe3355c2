import { newEmail } from '@grocer/dev/fixtures/person';
import { joinStore, openCheckout } from './steps/ordering';
import {
  addStandardSlots,
  createStore,
  inviteRiders,
  readStoreCode,
  STORE_CHECKLIST,
} from './steps/store-setup';
import { getPlaceOrderButton } from './support/checkout';
import { button, field, openTab, sheet, signInByCode, text } from './support/screen';
import { expect, test } from './support/test';

test('three new users take a new store to a delivered order @tablet', async ({ site, open }) => {
  test.slow();
  const riderEmail = newEmail('rider');
  const [owner, customer, rider] = await Promise.all(
    [newEmail('owner'), newEmail('customer'), riderEmail].map(async (email) => {
      const page = await open(null, '/', { timezoneId: 'Europe/London' });
      await signInByCode(page, site, email);
      return page;
    }),
  );

  await test.step('the owner creates a store', () => createStore(owner, 'Corner Grocer'));

  await test.step('the owner draws a zone', async () => {
    await button(owner, /^Draw a delivery zone/).click();
    const canvas = owner.getByRole('group', { name: 'Zone map' }).locator('canvas');
    const { width, height } = await canvas.boundingBox();
    for (const [x, y] of [
      [0.2, 0.3],
      [0.75, 0.3],
      [0.5, 0.8],
    ]) {
      await canvas.tap({ position: { x: x * width, y: y * height } });
    }
    await field(owner, 'Name').fill('Town');
    await field(owner, 'Delivery fee').fill('3');
    await button(owner, 'Save zone').click();
    await expect(text(owner, 'Zone saved')).toBeVisible();
  });

  await test.step('the owner adds slots', () => addStandardSlots(owner, STORE_CHECKLIST));

  await test.step('the owner invites a rider', async () => {
    await inviteRiders(owner, [riderEmail]);
    const findLink = () =>
      site.mailbox.received.find((mail) => mail.to === riderEmail).text.match(/http\S+invitations/)?.[0];
    await expect.poll(findLink).toBeDefined();
    await rider.goto(findLink());
    await button(rider, 'Accept').click();
  });

  await test.step('the customer joins by store code', async () => {
    await button(customer, /Shop at a store/).click();
    await joinStore(customer, await readStoreCode(owner));
  });

  await test.step('the owner adds a category and a product', async () => {
    await owner.goto('/categories');
    await button(owner, /^Add .*category/)
      .first()
      .click();
    await field(owner, 'Name').fill('Dairy');
    await button(sheet(owner), 'Save').click();
    await expect(sheet(owner)).toBeHidden();

    await owner.goto('/products');
    await button(owner, 'Add product').first().click();
    await field(owner, 'Name').fill('Whole milk');
    await field(owner, 'SKU').fill('MILK-1');
    await field(owner, 'Price').fill('1,20');
    await field(owner, 'Opening stock').fill('5');
    await button(owner, /^Category/).click();
    await button(sheet(owner), /^Dairy/).click();
    await button(owner, 'Save').click();
    await expect(button(owner, /Whole milk/)).toContainText('5 in stock');
  });

  await test.step('the customer orders to a dropped pin', async () => {
    await button(customer, 'Search the shop').click();
    await customer.getByRole('searchbox').fill('milk');
    await customer.getByRole('link', { name: 'Whole milk' }).click();
    await button(customer, 'Add to cart').click();
    await button(customer, 'Increase Whole milk').click();
    await openCheckout(customer);
    await field(customer, 'Address').fill('The Old Forge');
    await button(customer, 'Drop a pin').click();
    await sheet(customer).locator('canvas').tap({ force: true });
    await button(customer, 'Use this spot').click();
    await customer
      .getByRole('radio', { name: /^\d\d:\d\d–/ })
      .last()
      .click();
    await field(customer, 'Phone').fill('07700 900123');
    await customer.getByRole('radio', { name: 'Cash on delivery' }).click();
    await getPlaceOrderButton(customer).click();
    await expect(customer.getByRole('heading', { name: 'Order received' })).toBeVisible();
  });

  await test.step('the owner sees the lower stock, prepares the order and assigns the rider', async () => {
    await expect(button(owner, /Whole milk/)).toContainText('3 in stock');
    await openTab(owner, 'Orders');
    await button(owner, /#1001/).click();
    await button(owner, 'Accept').last().click();
    await button(owner, 'Mark ready').last().click();
    // The change of status replaces the Assign rider button, which would close its sheet.
    await expect(button(owner, 'Mark ready')).toHaveCount(0);
    await button(owner, 'Assign rider').last().click();
    await button(sheet(owner), /^rider/i).click();
  });

  await test.step('the rider delivers while the customer follows', async () => {
    await button(rider, 'Start run').click();
    await expect(customer.getByRole('heading', { name: 'Out for delivery' })).toBeVisible();
    await button(rider, 'Delivered').click();
    await field(rider, 'Cash received').fill('5.40');
    await button(sheet(rider), 'Mark delivered').click();
    await expect(customer.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  });
});
