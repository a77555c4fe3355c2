/** An order for `collection` has no zone, address, fee or rider. */
export const FULFILMENTS = ['delivery', 'collection'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const FULFILMENT_LABELS: Record<Fulfilment, string> = {
  delivery: 'Delivery',
  collection: 'Collection',
};
