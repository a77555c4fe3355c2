import { api } from '@grocer/core/api';
import { expect, test } from 'vitest';
import { openPaymentShop } from '../support/payments';
import { site } from '../support/site';

// To `Intl`, CET has summer time. PostgreSQL reads the same name as a fixed offset, and lacks some others.
test.each([
  ['accounts', api.billing.exportAccounts],
  ['orders', api.dataExports.orders],
  ['order items', api.dataExports.orderItems],
  ['stock movements', api.dataExports.stockMoves],
])("the export of %s has a sale at 00:30 on the store's date", async (_name, endpoint) => {
  site.clock.set(new Date('2027-07-04T22:30Z'));
  const shop = await openPaymentShop({ store: { timeZone: 'CET' } });
  await shop.placePaidOrder('cod');

  const response = await shop.owner.send(endpoint, { from: '2027-07-05', to: '2027-07-05' });

  expect(await response.text()).toContain('2027-07-05');
});
