import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { checkMembership } from '../../src/access/check-access';
import { site } from '../support/site';

test('checks that share a query each get the result of their own session and store', async () => {
  const [shop, otherShop] = await Promise.all([openShop(site), openShop(site)]);
  await shop.rider.call(api.auth.signOut, {});
  const { services } = site.server;
  const getOutcome = ({ token }, { store }) =>
    checkMembership(services, services.tokens.verify(token), store.id, ['owner', 'staff']).then(
      ({ role }) => role,
      ({ code }) => code,
    );
  const outcomes = await Promise.all([
    getOutcome(shop.rider, shop),
    getOutcome(shop.owner, otherShop),
    getOutcome(shop.owner, shop),
    getOutcome(shop.customer, shop),
    getOutcome(otherShop.staff, otherShop),
  ]);
  expect(outcomes).toEqual(['not_signed_in', 'not_found', 'owner', 'forbidden', 'staff']);
});
