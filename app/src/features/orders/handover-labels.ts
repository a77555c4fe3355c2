import type { Fulfilment } from '@grocer/core/orders/fulfilment';

interface HandoverLabels {
  button: string;
  /** Precedes the order number in a sheet's title. */
  title: string;
  submit: string;
  /** Follows the order number in the confirmation toast. */
  done: string;
}

export const HANDOVER_LABELS: Record<Fulfilment, HandoverLabels> = {
  delivery: { button: 'Delivered', title: 'Deliver', submit: 'Mark delivered', done: 'delivered' },
  collection: { button: 'Hand over', title: 'Hand over', submit: 'Mark collected', done: 'collected' },
};
