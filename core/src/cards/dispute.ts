import type { Money } from '../money';

/** A cardholder's claim, made through their bank, against a captured charge. */
export interface Dispute {
  /** The gateway's id. */
  id: string;
  amount: Money;
  /** What the bank has taken from the store and not returned. It is 0 for an inquiry and for a dispute that was won. */
  chargedBack: Money;
}
