import type { SavedAddress } from '@grocer/core/address-book/api';
import { commonOrderDetails, deliveryAddress } from '@grocer/core/checkout/order-details';
import type { Order } from '@grocer/core/orders/order';
import type { z } from 'zod';

/** The fields that the customer fills in. `usePlaceOrder` supplies the rest of the request. */
export const checkoutValues = commonOrderDetails.extend(deliveryAddress.shape);
export type CheckoutValues = z.input<typeof checkoutValues>;

export function getCheckoutDefaults(
  accountName: string,
  currentAddress: SavedAddress | undefined,
  lastOrder: Order | undefined,
): Partial<CheckoutValues> {
  const destination = currentAddress ?? lastOrder;
  return {
    address: destination?.address ?? '',
    lat: destination?.lat ?? undefined,
    lng: destination?.lng ?? undefined,
    doorNote: destination?.doorNote ?? '',
    contactName: lastOrder?.contactName ?? accountName,
    phone: lastOrder?.phone ?? '',
    paymentMethodId: lastOrder?.paymentMethodId,
    slotId: '',
    slotDate: '',
  };
}
