export const MOVE_REASONS = ['sale', 'restock', 'waste', 'correction', 'cancel'] as const;
export type MoveReason = (typeof MOVE_REASONS)[number];
