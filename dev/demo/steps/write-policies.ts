import { api } from '@grocer/core/api';
import type { DemoStore } from '../demo';

const TERMS = `Delivery
We deliver within the time slot that you choose. Someone needs to be in to take the order.

Cancelling
You can cancel in the app until we start on your order. After that, please ring us.

Refunds
If anything is missing, damaged or not fresh, tell us within two days and we will refund it.`;

const PRIVACY_NOTICE = `We use your name, address and phone number to deliver your orders, and your email address to sign you in and to write about them.

Your rider sees your details only until the order is delivered. We do not sell them.`;

export async function writePolicies({ owner }: DemoStore): Promise<void> {
  await owner.call(api.stores.updatePolicies, { terms: TERMS, privacyNotice: PRIVACY_NOTICE });
}
