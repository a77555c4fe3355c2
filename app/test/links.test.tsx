import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { screen, waitFor } from '@testing-library/react-native/pure';
import { Button } from 'react-native';
import { openLink, renderApp, site } from './support/render-app';
import { fillField, pressButton } from './support/user-actions';

let shop: Shop;
beforeEach(async () => {
  shop = await openShop(site);
});

test('a link that arrives at the sign-in screen opens after sign-in', async () => {
  const session = { token: shop.owner.token, user: shop.owner };
  await renderApp(null, '', {
    OtherSignIn: ({ onSession }) => <Button title="Test sign-in" onPress={() => void onSession(session)} />,
  });
  await screen.findByRole('button', { name: 'Test sign-in' });

  await openLink('settings/team');
  await pressButton('Test sign-in');

  expect(await screen.findByRole('heading', { name: 'Team' })).toBeOnTheScreen();
});

test.each([
  ['products/new', 'Products'],
  ['settings/team', 'More'],
  ['shop/wallet', 'Account'],
])('a link to %s opens above the %s tab', async (path, tabTitle) => {
  await renderApp(shop.owner, path);

  expect(
    await screen.findByRole('heading', { name: tabTitle, includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('a link that arrives while a sheet is open', () => {
  beforeEach(async () => {
    const order = await shop.placeOrder([[await shop.addProduct(), 1]]);
    await renderApp(shop.owner, `orders/${order.id}`);
    await pressButton('Cancel order');
    await fillField('Reason', 'Out of stock');
    await openLink('settings/team');
    await screen.findByRole('heading', { name: 'Team' });
  });

  test('dismisses the modal, which would cover the linked screen', async () => {
    await waitFor(() =>
      expect(screen.queryByText('Cancel order #1001?', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test('keeps the typed text for when the user goes back', async () => {
    await pressButton('Back');

    expect(await screen.findByDisplayValue('Out of stock')).toBeOnTheScreen();
  });
});
