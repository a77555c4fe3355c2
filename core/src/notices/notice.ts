import type { Notice } from '../live/messages';
import type { OrderStatus } from '../orders/status';

/** The payload that the service worker displays. */
export interface PushMessage {
  title: string;
  body: string;
  /** The screen to open. A message replaces an earlier one with the same path. */
  path: string;
}

const STATUS_PHRASES: Record<OrderStatus, string> = {
  new: 'has come in',
  preparing: 'is being prepared',
  ready: 'is packed and ready',
  out: 'is out for delivery',
  delivered: 'has been delivered',
  cancelled: 'was cancelled',
  returned: 'went back to the shop',
};

const COLLECTION_PHRASES: Record<OrderStatus, string> = {
  ...STATUS_PHRASES,
  ready: 'is ready to collect',
  delivered: 'has been collected',
};

const EVENT_PHRASES = {
  assigned: 'is yours to deliver',
  delivery_failed: "couldn't be delivered",
  rebooked: 'has a new delivery time',
};

export function formatNotice(notice: Notice): string {
  if (notice.type !== 'order_status') return `Order #${notice.number} ${EVENT_PHRASES[notice.type]}`;
  const phrases = notice.fulfilment === 'collection' ? COLLECTION_PHRASES : STATUS_PHRASES;
  return `Order #${notice.number} ${phrases[notice.status]}`;
}

/** A link that switches to the order's store and opens the order screen for the user's role. */
export function getOrderLinkPath(storeId: string, orderId: string): string {
  return `/stores/${storeId}/orders/${orderId}`;
}
