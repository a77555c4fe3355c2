import { isAtAnotherDoor } from '@grocer/core/tracking/door-privacy';
import type { RunRow } from '../../db/tables/runs';
import type { DeliveryOrderRow } from '../runs/delivery-order';

/** The one rule, for HTTP and the socket, that withholds a run's position from one of its customers. */
export function isLocationHidden(
  { location, pastDoors }: RunRow,
  carriedOrders: DeliveryOrderRow[],
  customerId: string | null,
): boolean {
  return location !== null && isAtAnotherDoor(location, [...pastDoors, ...carriedOrders], customerId);
}
