import assert from 'node:assert';
import { api } from '@grocer/core/api';
import type { Demo } from '../demo';

const SHOPPING_LIST = 'milk, baguette, bananas 1kg, eggs, butter, carrots';

/** Switches collection on at the main branch, where one order taken by phone is ready to collect. */
export async function createCollections({ owner, staff, branchIds, paymentMethods }: Demo): Promise<void> {
  const branchId = branchIds.main;
  await owner.call(api.stores.updateBranch, { branchId, offersCollection: true });

  const matches = await staff.call(api.shoppingList.match, { text: SHOPPING_LIST, branchId });
  const items = matches.items
    .flatMap(({ options }) => options.find(({ product, qty }) => product.stock >= qty) ?? [])
    .map(({ product, qty }) => ({ productId: product.id, qty }));
  const slot = (await staff.call(api.delivery.listAvailableSlots, { branchId })).items.find(
    ({ full }) => !full,
  );
  const cashMethod = paymentMethods.find(({ kind }) => kind === 'cod');
  assert(slot && cashMethod, 'The main branch must have a free slot and accept cash');

  const { id: orderId } = await staff.call(api.checkout.placePhoneOrder, {
    items,
    collectionBranchId: branchId,
    slotId: slot.slotId,
    slotDate: slot.date,
    contactName: 'Edith Marlowe',
    phone: '020 7946 0518',
    paymentMethodId: cashMethod.id,
  });
  await staff.call(api.orders.advance, { orderId, status: 'preparing' });
  await staff.call(api.orders.advance, { orderId, status: 'ready' });
}
