import type { OrderSummary } from '../orders/order';
import type { OrderProgress } from '../orders/status';
import type { RiderLocation } from '../tracking/location';

export interface StockLevel {
  id: string;
  branchId: string;
  stock: number;
  stockVersion: number;
}

/** The row that each table's events carry. */
export interface LiveRows {
  orders: OrderSummary;
  products: StockLevel;
  rider_locations: RiderLocation;
}

interface RowChange<Table extends keyof LiveRows> {
  table: Table;
  eventType: 'INSERT' | 'UPDATE' | 'DELETE';
  new: LiveRows[Table] | null;
  old: LiveRows[Table] | null;
}

/** Things that change seldom enough for clients to simply fetch them again. */
export type Topic =
  | 'store'
  | 'team'
  | 'catalog'
  | 'imports'
  | 'pricing'
  | 'delivery'
  | 'payment-methods'
  | 'wallet'
  | 'charges'
  | 'cart'
  | 'favourites'
  | 'address-book'
  | 'runs'
  | 'unseen-orders'
  | 'device-token'
  | 'assignments';

export type Notice =
  | ({ type: 'order_status'; orderId: string; number: number } & OrderProgress)
  | { type: 'assigned' | 'delivery_failed' | 'rebooked'; orderId: string; number: number };

export type LiveMessage =
  | { [Table in keyof LiveRows]: RowChange<Table> }[keyof LiveRows]
  | Notice
  | { type: 'changed'; topic: Topic }
  /** The token was accepted, and every later change will be sent. */
  | { type: 'ready' }
  | { type: 'heartbeat' };

export const HEARTBEAT_MS = 20_000;

/** The socket's close code when its token or membership is no longer good. */
export const CLOSE_ACCESS_ENDED = 4401;
/** The socket's close code when its user or client address is past a limit. */
export const CLOSE_TRY_AGAIN_LATER = 1013;
