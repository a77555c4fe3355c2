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
};

export function formatNotice(notice: Notice): string {
  const phrase = notice.type === 'assigned' ? 'is yours to deliver' : STATUS_PHRASES[notice.status];
  return `Order #${notice.number} ${phrase}`;
}

/** A link that switches to the order's store and opens the order screen for the user's role. */
export function getOrderLinkPath(storeId: string, orderId: string): string {
  return `/stores/${storeId}/orders/${orderId}`;
}
