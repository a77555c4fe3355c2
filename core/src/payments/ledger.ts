export const LEDGER_KINDS = [
  'held',
  'released',
  'captured',
  'collected',
  'refunded',
  'capture_failed',
  'refund_failed',
  'charged_back',
  'chargeback_reversed',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

type LedgerColumn = 'held' | 'paid' | 'repaid' | 'chargedBack';

/** The order column that each kind of entry is summed into, and its sign in that sum. */
export const LEDGER_EFFECTS: Record<LedgerKind, { column: LedgerColumn; sign: 1 | -1 }> = {
  held: { column: 'held', sign: 1 },
  released: { column: 'held', sign: -1 },
  captured: { column: 'paid', sign: 1 },
  collected: { column: 'paid', sign: 1 },
  capture_failed: { column: 'paid', sign: -1 },
  refunded: { column: 'repaid', sign: 1 },
  refund_failed: { column: 'repaid', sign: -1 },
  charged_back: { column: 'chargedBack', sign: 1 },
  chargeback_reversed: { column: 'chargedBack', sign: -1 },
};
