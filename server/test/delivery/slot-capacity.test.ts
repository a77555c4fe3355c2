import { api } from '@grocer/core/api';
import { enableCard } from '@grocer/dev/fixtures/payments';
import { openShop } from '@grocer/dev/fixtures/shop';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { site } from '../support/site';

test('two unpaid card orders fill a slot with a capacity of 2', async () => {
  const shop = await openShop(site, { slotCapacity: 2 });
  await enableCard(shop);
  const milk = await shop.addProduct();
  await shop.placeOrder([[milk, 1]], { paymentMethodId: shop.methods.card });
  await shop.placeOrder([[milk, 1]], { paymentMethodId: shop.methods.card });

  await expect(shop.placeOrder([[milk, 1]])).rejects.toMatchObject({ code: 'slot_full' });
});

test('after any sequence of changes, an order is accepted exactly when the slot has room', async () => {
  const WEEKLY_CAPACITY = 2;
  // A number or null sets the date's capacity.
  const command = fc.constantFrom('order', 'order', 'order', 'order', 'cancel', 0, 1, 3, null);

  await fc.assert(
    fc.asyncProperty(fc.array(command, { minLength: 12, maxLength: 12 }), async (commands) => {
      const shop = await openShop(site, { slotCapacity: WEEKLY_CAPACITY });
      const milk = await shop.addProduct();
      const orderIds: string[] = [];
      let capacity = WEEKLY_CAPACITY;

      for (const step of commands) {
        if (step === 'order') {
          const result = await shop.placeOrder([[milk, 1]]).catch((error) => error);
          expect(result.code).toBe(orderIds.length < capacity ? undefined : 'slot_full');
          if (result.id) orderIds.push(result.id);
        } else if (step === 'cancel') {
          const orderId = orderIds.pop();
          if (orderId) await shop.staff.call(api.orders.cancel, { orderId, reason: 'Away' });
        } else {
          await shop.owner.call(api.delivery.setDateCapacity, { ...shop.slot, dateCapacity: step });
          capacity = step ?? WEEKLY_CAPACITY;
        }
      }
    }),
    { seed: 1, numRuns: 4 },
  );
});
