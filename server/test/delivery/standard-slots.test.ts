import { api } from '@grocer/core/api';
import { FAR_AWAY } from '@grocer/dev/fixtures/places';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { site } from '../support/site';

test('a new branch gets four slots a day, Monday to Saturday', async () => {
  const { owner } = await openShop(site);
  const { id: branchId } = await owner.call(api.stores.createBranch, { name: 'North', ...FAR_AWAY });

  await owner.call(api.delivery.createStandardSlots, { branchId });

  const { items } = await owner.call(api.delivery.listSlots, { branchId });
  expect(items).toHaveLength(24);
  expect([items[0], items.at(-1)]).toMatchObject([
    { weekday: 1, start: '10:00' },
    { weekday: 6, end: '18:00' },
  ]);
});

test('a branch that already has slots is refused', async () => {
  const { owner } = await openShop(site);
  await expect(owner.call(api.delivery.createStandardSlots, {})).rejects.toMatchObject({
    code: 'wrong_state',
  });
});
