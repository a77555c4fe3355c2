import { api } from '@grocer/core/api';
import { SHOP } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { openShop } from '@grocer/dev/fixtures/shop';
import { act, screen, waitFor } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import { renderApp, site } from './support/render-app';
import { fillField, pressButton } from './support/user-actions';

async function renderDeliveries() {
  const shop = await openShop(site);
  await createReadyOrder(shop);
  const stopTracking = jest.fn();
  const startTracking = jest.fn((_options) => stopTracking);
  await renderApp(shop.rider, 'ride', { location: { getPosition: async () => undefined, startTracking } });
  await screen.findByRole('button', { name: 'Start run' });
  return { shop, startTracking, stopTracking };
}

async function renderActiveRun() {
  const rendered = await renderDeliveries();
  await pressButton('Start run');
  await waitFor(() => expect(rendered.startTracking).toHaveBeenCalled());
  return rendered;
}

test('location is not tracked before Start run', async () => {
  const { startTracking } = await renderDeliveries();
  expect(startTracking).not.toHaveBeenCalled();
});

test("a position is uploaded from the location port's callback", async () => {
  const { shop, startTracking } = await renderActiveRun();
  const position = { lat: SHOP.lat, lng: SHOP.lng, heading: 90 };

  await act(() => startTracking.mock.lastCall[0].onPosition(position));

  await screen.findByLabelText('You');
  expect((await shop.staff.call(api.tracking.listActiveRiders, {})).items).toMatchObject([
    { location: position },
  ]);
});

test('End run stops tracking', async () => {
  const { stopTracking } = await renderActiveRun();

  await pressButton('End run');
  await screen.findByText('End this run?');
  await pressButton('End run');

  await waitFor(() => expect(stopTracking).toHaveBeenCalledTimes(1));
});

test.each([
  ['Call', 'tel:07700900123'],
  ['Navigate', 'https://maps.apple.com/?daddr=51.505000,-0.095000'],
])('%s opens %s', async (label, expectedUrl) => {
  await renderActiveRun();
  await pressButton(label);
  expect(jest.mocked(Linking).openURL.mock.lastCall).toEqual([expectedUrl]);
});

test("a delivery is completed with the customer's PIN", async () => {
  const { shop } = await renderActiveRun();
  await shop.owner.call(api.stores.update, { deliveryProof: 'pin' });
  const [order] = (await shop.customer.call(api.orders.list, {})).items;
  const { pin } = await shop.customer.call(api.doorstep.getProof, { orderId: order.id });

  await pressButton('Delivered');
  await fillField("Customer's PIN", pin);
  await pressButton('Mark delivered');

  expect(await screen.findByText('Nothing to deliver')).toBeOnTheScreen();
});
