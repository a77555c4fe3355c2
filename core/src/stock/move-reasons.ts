export const MOVE_REASONS = [
  'sale',
  'restock',
  'waste',
  'correction',
  'cancel',
  'count',
  'transfer',
] as const;
export type MoveReason = (typeof MOVE_REASONS)[number];

export const MOVE_REASON_LABELS: Record<MoveReason, string> = {
  sale: 'Sold',
  restock: 'Goods in',
  waste: 'Waste',
  correction: 'Correction',
  cancel: 'Put back',
  count: 'Shelf count',
  transfer: 'Transfer',
};
