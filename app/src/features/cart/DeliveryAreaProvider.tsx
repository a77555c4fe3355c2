import type { ReactElement, ReactNode } from 'react';
import { requiredContext } from '../../required-context';
import { useDestination } from '../address-book/use-destination';
import { type DeliveryArea, useDeliveryArea } from './use-delivery-area';

const [DeliveryAreaContext, useCurrentDeliveryArea] = requiredContext<DeliveryArea>('delivery area');
export { useCurrentDeliveryArea };

/** Fetches the area of the shopper's current destination once, for every product list and the cart. */
export function DeliveryAreaProvider({ children }: { children: ReactNode }): ReactElement {
  const destination = useDestination();
  const area = useDeliveryArea(destination?.address, destination?.collectionBranch?.id);
  return (
    <DeliveryAreaContext value={destination ? area : { ...area, branchArgs: null }}>
      {children}
    </DeliveryAreaContext>
  );
}
