import { api } from '@grocer/core/api';
import { signIn } from '../fixtures/person';
import { openShop } from '../fixtures/shop';
import { startSite } from '../server/start-site';
import { demoEmail } from './people';

/** Makes the demo store through the API, unless the database already has it. */
export async function loadDemo(databaseUrl: string): Promise<void> {
  const site = await startSite({ databaseUrl });
  const owner = await signIn(site, demoEmail('owner'));
  if ((await owner.call(api.auth.getAccount, {})).memberships.length === 0) {
    const shop = await openShop(site, { emailFor: demoEmail });
    const milk = await shop.addProduct({ name: 'Whole milk', price: 129, stock: 40 });
    const bananas = await shop.addProduct({
      name: 'Bananas',
      price: 99,
      unit: 'kg',
      typeId: shop.types.weighed,
    });
    await shop.placeOrder([
      [milk, 2],
      [bananas, 1.5],
    ]);
  }
  await site.close();
}
