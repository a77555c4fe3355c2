import { openShop } from '@grocer/dev/fixtures/shop';
import { screen } from '@testing-library/react-native/pure';
import { Button } from 'react-native';
import { openLink, renderApp, site } from './support/render-app';
import { pressButton } from './support/user-actions';

test("a guest's cart reaches checkout after sign-in, with no browser URL to restore it", async () => {
  const [shop, otherShop] = await Promise.all([openShop(site), openShop(site)]);
  await shop.addProduct({ name: 'Milk' });
  const session = { token: otherShop.customer.token, user: otherShop.customer };
  await renderApp(null, `s/${shop.store.code}`, {
    OtherSignIn: ({ onSession }) => <Button title="Test sign-in" onPress={() => void onSession(session)} />,
  });

  await pressButton('Add Milk');
  await pressButton(/^View cart/);
  await pressButton(/^Check out/);
  await pressButton('Test sign-in');

  expect(await screen.findByText('1 × Milk')).toBeTruthy();
});

test('a shop link opens the shop while the app is running', async () => {
  const shop = await openShop(site);
  await shop.addProduct({ name: 'Milk' });
  await renderApp(shop.owner, 'more');
  await screen.findByRole('heading', { name: 'More' });

  await openLink(`s/${shop.store.code}`);

  expect(await screen.findByRole('button', { name: 'Add Milk' })).toBeTruthy();
});
