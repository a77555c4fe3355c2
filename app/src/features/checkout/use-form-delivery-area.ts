import { point } from '@grocer/core/addresses/point';
import { useWatch } from 'react-hook-form';
import type { Form } from '../../ui/form/use-form';
import { type DeliveryArea, useDeliveryArea } from '../cart/use-delivery-area';
import type { CheckoutValues } from './checkout-values';

/** The area of the destination that `form` currently holds. */
export function useFormDeliveryArea({ control }: Form<CheckoutValues>): DeliveryArea {
  const [fulfilment, collectionBranchId, lat, lng] = useWatch({
    control,
    name: ['fulfilment', 'collectionBranchId', 'lat', 'lng'],
  });
  return useDeliveryArea(
    point.safeParse({ lat, lng }).data,
    fulfilment === 'collection' ? collectionBranchId : undefined,
  );
}
