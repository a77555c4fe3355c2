import { randomUUID } from 'node:crypto';
import { api } from '@grocer/core/api';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { screen, waitFor } from '@testing-library/react-native/pure';
import { getDestinations } from '../src/navigation/destinations';
import { features } from '../src/navigation/features';
import { renderApp, site } from './support/render-app';
import { pressButton } from './support/user-actions';

const ROLES_BY_PRIVILEGE = ['customer', 'rider', 'staff', 'owner'] as const;
const definitions = features.flatMap(({ tabs = [], screens = [] }) => [...tabs, ...screens]);

let shop: Shop;
/** A path parameter without a sample gets an unknown id, so its screen renders its error state. */
let sampleParams: Record<string, string>;

beforeAll(async () => {
  shop = await openShop(site);
  const product = await shop.addProduct();
  const order = await createReadyOrder(shop);
  await shop.customer.call(api.cart.update, { items: [{ productId: product.id, qty: 1 }] });
  sampleParams = {
    branchId: shop.branchId,
    orderId: order.id,
    productId: product.id,
    storeId: shop.store.id,
    userId: shop.customer.id,
    zoneId: shop.zone.id,
  };
});

// The app preloads and keeps every screen, so all the spies must exist before the first render.
beforeAll(async () => {
  for (const definition of definitions) {
    const Screen = jest.fn(await definition.load());
    jest.spyOn(definition, 'load').mockResolvedValue(Screen);
  }
});

/** Opens the screen as the least privileged role that may see it, or else as a guest. */
async function openScreen(definition) {
  const allowedRole = ROLES_BY_PRIVILEGE.find((role) => {
    const { tabs, screens } = getDestinations(features, { role, isGuest: false });
    return [...tabs, ...screens].includes(definition);
  });
  if (allowedRole) {
    const path = definition.path.replace(/:(\w+)\??/g, (_match, name) => sampleParams[name] ?? randomUUID());
    await renderApp(shop[allowedRole], path);
  } else {
    await renderApp(null, `s/${shop.store.code}`);
    await pressButton(definition.title);
  }
}

test.each(definitions)('$name renders without errors', async (definition) => {
  const Screen = jest.mocked(await definition.load()).mockClear();

  await openScreen(definition);

  await waitFor(() => expect(Screen).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
});
