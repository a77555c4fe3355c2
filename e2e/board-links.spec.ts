import { createOutOrder } from '@grocer/dev/fixtures/runs';
import { button } from './support/screen';
import { expect, test } from './support/test';

const TABLET = { viewport: { width: 820, height: 1180 } };

test('the order beside the board stays selected after a reload', async ({ shop, open }) => {
  await createOutOrder(shop);
  const page = await open(shop.staff, '/orders/out', TABLET);
  await button(page, /#1001/).click();
  await expect(page).toHaveURL(/\/orders\/out\?selected=/);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Order #1001' })).toBeVisible();
});
