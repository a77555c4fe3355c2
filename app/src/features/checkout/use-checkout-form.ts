import { point } from '@grocer/core/addresses/point';
import type { PricedCart } from '@grocer/core/cart/price-cart';
import type { AvailableSlot } from '@grocer/core/delivery/slot';
import { useState } from 'react';
import { type DefaultValues, useWatch } from 'react-hook-form';
import type { Query } from '../../data/use-query';
import { type Form, useForm } from '../../ui/form/use-form';
import { type DeliveryArea, useDeliveryArea } from '../cart/use-delivery-area';
import { usePricedCart } from '../cart/use-priced-cart';
import { type CheckoutValues, checkoutValues } from './checkout-values';

interface CheckoutFormState {
  form: Form<CheckoutValues>;
  area: DeliveryArea;
  cartQuery: Query<PricedCart>;
  slot: AvailableSlot | undefined;
  /** The form holds only a slot's id and date, and rules also need its times. */
  setSlot: (slot: AvailableSlot) => void;
}

/** An order form, with the cart priced for the destination, slot and payment method that it holds. */
export function useCheckoutForm(
  defaults: DefaultValues<CheckoutValues>,
  placeOrder: (values: CheckoutValues, cart: PricedCart) => Promise<void>,
): CheckoutFormState {
  const form: Form<CheckoutValues> = useForm({
    schema: checkoutValues,
    defaults,
    onSubmit: async (values) => cartQuery.data && placeOrder(values, cartQuery.data),
  });
  const [fulfilment, collectionBranchId, lat, lng, slotId, paymentMethodId] = useWatch({
    control: form.control,
    name: ['fulfilment', 'collectionBranchId', 'lat', 'lng', 'slotId', 'paymentMethodId'],
  });
  const [lastSelectedSlot, setSlot] = useState<AvailableSlot>();
  const slot = slotId ? lastSelectedSlot : undefined;
  const area = useDeliveryArea(
    point.safeParse({ lat, lng }).data,
    fulfilment === 'collection' ? collectionBranchId : undefined,
  );
  const cartQuery = usePricedCart(area, { slot, paymentMethodId });
  return { form, area, cartQuery, slot, setSlot };
}
