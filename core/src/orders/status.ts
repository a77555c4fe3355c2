export const ORDER_STATUSES = ['new', 'preparing', 'ready', 'out', 'delivered', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const STATUS_LABELS: Record<OrderStatus, string> = {
  new: 'New',
  preparing: 'Preparing',
  ready: 'Ready',
  out: 'Out for delivery',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

const STEPS = {
  new: { next: 'preparing', cancellable: true },
  preparing: { next: 'ready', cancellable: true },
  ready: { next: 'out', cancellable: true },
  out: { next: 'delivered', cancellable: false },
  delivered: { next: null, cancellable: false },
  cancelled: { next: null, cancellable: false },
} as const satisfies Record<OrderStatus, { next: OrderStatus | null; cancellable: boolean }>;

export type ForwardStatus = NonNullable<(typeof STEPS)[OrderStatus]['next']>;

export interface Workflow {
  workflowSkipReady: boolean;
}

export function nextStatus(status: OrderStatus, workflow: Workflow): ForwardStatus | null {
  const { next } = STEPS[status];
  return next === 'ready' && workflow.workflowSkipReady ? STEPS.ready.next : next;
}

export function isCancellable(status: OrderStatus): boolean {
  return STEPS[status].cancellable;
}

/** Whether there is still work to do on an order. */
export function isOpen(status: OrderStatus): boolean {
  return STEPS[status].next !== null;
}

/** Whether the order is past the statuses in which its quantities are still being picked. */
export function isPicked(status: OrderStatus): boolean {
  return status !== 'new' && status !== 'preparing';
}

/** Still in the shop when its slot has begun, or still on the road when the slot is over. */
export function isLate(
  order: { status: OrderStatus; slotStartsAt: string; slotEndsAt: string },
  now: Date,
): boolean {
  return (
    isOpen(order.status) && now > new Date(order.status === 'out' ? order.slotEndsAt : order.slotStartsAt)
  );
}
