import type { CartTerms } from '@grocer/core/cart/price-cart';
import { COLLECTION_TERMS, type OrderDetails } from '@grocer/core/checkout/order-details';
import { Refusal } from '@grocer/core/refusal';
import type { Db } from '../../db/connect';
import type { OrderRow } from '../../db/tables/orders';
import { findZone } from '../delivery/find-zone';
import { branchToChange } from '../stores/branches';

interface Destination {
  columns: Pick<OrderRow, 'fulfilment' | 'branchId' | 'zoneId' | 'address' | 'lat' | 'lng' | 'doorNote'>;
  terms: CartTerms;
}

const NO_ADDRESS = { zoneId: null, address: null, lat: null, lng: null, doorNote: '' };

/** Returns the branch that serves an order and its terms. With `collectionBranchId`, the address is ignored. */
export function resolveDestination(db: Db, storeId: string, details: OrderDetails): Promise<Destination> {
  return details.collectionBranchId
    ? resolveCollection(db, storeId, details.collectionBranchId)
    : resolveDelivery(db, storeId, details);
}

async function resolveCollection(db: Db, storeId: string, branchId: string): Promise<Destination> {
  const branch = await branchToChange(db, storeId, branchId);
  if (!branch.open || !branch.offersCollection) {
    const message = `${branch.name} isn't taking orders for collection right now.`;
    throw new Refusal('branch_closed', message, 'collectionBranchId');
  }
  return { columns: { fulfilment: 'collection', branchId, ...NO_ADDRESS }, terms: COLLECTION_TERMS };
}

async function resolveDelivery(
  db: Db,
  storeId: string,
  { address, lat, lng, doorNote = '' }: OrderDetails,
): Promise<Destination> {
  if (address === undefined || lat === undefined || lng === undefined) {
    throw new Refusal('invalid_input', 'Enter the delivery address, and put a pin on the map.', 'address');
  }
  const zone = await findZone(db, storeId, { lat, lng });
  const { id: zoneId, branchId } = zone;
  return { columns: { fulfilment: 'delivery', branchId, zoneId, address, lat, lng, doorNote }, terms: zone };
}
