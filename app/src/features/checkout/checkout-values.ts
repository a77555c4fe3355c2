import { commonOrderDetails, deliveryAddress } from '@grocer/core/checkout/order-details';
import { id } from '@grocer/core/fields';
import type { Order } from '@grocer/core/orders/order';
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import type { Destination } from '../address-book/use-destination';

/** The form keeps the fields of both fulfilments, and parsing drops those of the one not selected. */
export const checkoutValues = z.discriminatedUnion('fulfilment', [
  commonOrderDetails.extend({ fulfilment: z.literal('delivery'), ...deliveryAddress.shape }),
  commonOrderDetails.extend({ fulfilment: z.literal('collection'), collectionBranchId: id }),
]);
export type CheckoutValues = z.input<typeof checkoutValues>;

export const BLANK_CHECKOUT_VALUES = {
  fulfilment: 'delivery',
  address: '',
  doorNote: '',
  contactName: '',
  phone: '',
  slotId: '',
  slotDate: '',
} as const;

export function getCheckoutDefaults(
  accountName: string,
  { address, collectionBranch }: Destination,
  lastOrder: Order | undefined,
): DefaultValues<CheckoutValues> {
  const lastAddress = address ?? lastOrder;
  const defaults = {
    ...BLANK_CHECKOUT_VALUES,
    address: lastAddress?.address ?? '',
    lat: lastAddress?.lat ?? undefined,
    lng: lastAddress?.lng ?? undefined,
    doorNote: lastAddress?.doorNote ?? '',
    contactName: lastOrder?.contactName ?? accountName,
    phone: lastOrder?.phone ?? '',
    paymentMethodId: lastOrder?.paymentMethodId,
  };
  if (!collectionBranch) return defaults;
  return { ...defaults, fulfilment: 'collection', collectionBranchId: collectionBranch.id };
}
