import { randomUUID } from 'node:crypto';
import { ROLES } from '@grocer/core/team/roles';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { screen, waitFor } from '@testing-library/react-native/pure';
import { getDestinations } from '../src/navigation/destinations';
import { features } from '../src/navigation/features';
import { renderApp, site } from './support/render-app';

const definitions = features
  .flatMap(({ tabs = [], screens = [] }) => [...tabs, ...screens])
  .filter(({ guestAccess }) => guestAccess !== 'only');

let shop: Shop;
/** A path parameter without a sample gets an unknown id, so its screen renders its error state. */
let sampleParams: Record<string, string>;

beforeAll(async () => {
  shop = await openShop(site);
  const product = await shop.addProduct();
  const order = await shop.placeOrder([[product, 1]]);
  sampleParams = { branchId: shop.branchId, orderId: order.id, productId: product.id, zoneId: shop.zone.id };
});

function findAllowedRole(definition) {
  return ROLES.find((role) => {
    const { tabs, screens } = getDestinations(features, { role, isGuest: false });
    return [...tabs, ...screens].includes(definition);
  });
}

test.each(definitions)('$name opens from its link and renders without errors', async (definition) => {
  const Screen = jest.fn(await definition.load());
  jest.spyOn(definition, 'load').mockResolvedValue(Screen);
  const path = definition.path.replace(/:(\w+)\??/g, (_match, name) => sampleParams[name] ?? randomUUID());

  await renderApp(shop[findAllowedRole(definition)], path);

  await waitFor(() => expect(Screen).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
});
