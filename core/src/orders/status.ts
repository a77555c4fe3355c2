import type { Fulfilment } from './fulfilment';

export const ORDER_STATUSES = [
  'new',
  'preparing',
  'ready',
  'out',
  'delivered',
  'cancelled',
  'returned',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const STATUS_LABELS: Record<OrderStatus, string> = {
  new: 'New',
  preparing: 'Preparing',
  ready: 'Ready',
  out: 'Out for delivery',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
  returned: 'Returned',
};

const COLLECTION_STATUS_LABELS: Record<OrderStatus, string> = {
  ...STATUS_LABELS,
  ready: 'Ready to collect',
  delivered: 'Collected',
};

export interface OrderProgress {
  status: OrderStatus;
  fulfilment: Fulfilment;
}

export function getStatusLabel({ status, fulfilment }: OrderProgress): string {
  return fulfilment === 'collection' ? COLLECTION_STATUS_LABELS[status] : STATUS_LABELS[status];
}

export function isAwaitingCollection({ status, fulfilment }: OrderProgress): boolean {
  return fulfilment === 'collection' && status === 'ready';
}

const STEPS = {
  new: { next: 'preparing', cancellable: true },
  preparing: { next: 'ready', cancellable: true },
  ready: { next: 'out', cancellable: true },
  out: { next: 'delivered', cancellable: false },
  delivered: { next: null, cancellable: false },
  cancelled: { next: null, cancellable: false },
  returned: { next: null, cancellable: false },
} as const satisfies Record<OrderStatus, { next: OrderStatus | null; cancellable: boolean }>;

export type ForwardStatus = NonNullable<(typeof STEPS)[OrderStatus]['next']>;

export interface Workflow {
  workflowSkipReady: boolean;
}

/** A collection skips `out`. It never skips `ready`, which is what tells the customer to come. */
export function getNextStatus(
  { status, fulfilment }: OrderProgress,
  workflow: Workflow,
): ForwardStatus | null {
  const { next } = STEPS[status];
  if (fulfilment === 'collection') return next === 'out' ? STEPS.out.next : next;
  return next === 'ready' && workflow.workflowSkipReady ? STEPS.ready.next : next;
}

export function isCancellable(status: OrderStatus): boolean {
  return STEPS[status].cancellable;
}

/** Whether there is still work to do on an order. */
export function isOpen(status: OrderStatus): boolean {
  return STEPS[status].next !== null;
}

export const OPEN_STATUSES = ORDER_STATUSES.filter(isOpen);
export const CLOSED_STATUSES = ORDER_STATUSES.filter((status) => !isOpen(status));

/** Whether the order is past the statuses in which its quantities are still being picked. */
export function isPicked(status: OrderStatus): boolean {
  return status !== 'new' && status !== 'preparing';
}

/** The deadline is `slotEndsAt` for an order that is out or awaiting collection, and otherwise `slotStartsAt`. */
export function isLate(
  order: OrderProgress & { slotStartsAt: string; slotEndsAt: string },
  now: Date,
): boolean {
  const deadline =
    order.status === 'out' || isAwaitingCollection(order) ? order.slotEndsAt : order.slotStartsAt;
  return isOpen(order.status) && now > new Date(deadline);
}
