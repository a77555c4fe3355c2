import { isAtAnotherDoor } from '@grocer/core/tracking/door-privacy';
import type { OrderRow } from '../../db/tables/orders';
import type { RunRow } from '../../db/tables/runs';

/** The one rule, for HTTP and the socket, that withholds a run's position from one of its customers. */
export function isLocationHidden(
  { location, pastDoors }: RunRow,
  carriedOrders: OrderRow[],
  customerId: string | null,
): boolean {
  return location !== null && isAtAnotherDoor(location, [...pastDoors, ...carriedOrders], customerId);
}
