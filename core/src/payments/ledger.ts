export const LEDGER_KINDS = [
  'held',
  'released',
  'captured',
  'collected',
  'refunded',
  'capture_failed',
  'refund_failed',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

/** The order column that each kind of entry is summed into, and its sign in that sum. */
export const LEDGER_EFFECTS: Record<LedgerKind, { column: 'held' | 'paid' | 'repaid'; sign: 1 | -1 }> = {
  held: { column: 'held', sign: 1 },
  released: { column: 'held', sign: -1 },
  captured: { column: 'paid', sign: 1 },
  collected: { column: 'paid', sign: 1 },
  capture_failed: { column: 'paid', sign: -1 },
  refunded: { column: 'repaid', sign: 1 },
  refund_failed: { column: 'repaid', sign: -1 },
};
