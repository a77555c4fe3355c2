import { api } from '@grocer/core/api';
import type { PaymentMethod } from '@grocer/core/payments/api';
import { FAKE_API_KEY } from '../../fixtures/payments';
import type { DemoStore } from '../demo';

/** Returns one enabled method of each kind. */
export async function createPaymentMethods({ owner }: DemoStore): Promise<PaymentMethod[]> {
  await owner.call(api.cards.connectAccount, { apiKey: FAKE_API_KEY });
  await owner.call(api.payments.createMethod, {
    label: 'Bank transfer',
    instructions: 'Sort code 00-00-00, account 12345678. Use your order number as the reference.',
  });
  const { items } = await owner.call(api.payments.listMethods, {});
  return Promise.all(
    items.map(({ id }) => owner.call(api.payments.updateMethod, { methodId: id, enabled: true })),
  );
}
