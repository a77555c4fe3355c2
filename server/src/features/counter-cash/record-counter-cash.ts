import type { Money } from '@grocer/core/money';
import type { MemberContext } from '../../context';
import { counterCashEntries } from '../../db/tables/cash';
import type { Tx } from '../../db/transact';

interface CounterCashChange {
  branchId: string;
  orderId: string | null;
  /** Negative for cash that was paid out. An `amount` of 0 records nothing. */
  amount: Money;
}

export async function recordCounterCash(
  tx: Tx,
  { store, userId, clock }: MemberContext,
  change: CounterCashChange,
): Promise<void> {
  if (change.amount === 0) return;
  await tx.insert(counterCashEntries).values({ ...change, storeId: store.id, userId, at: clock.now() });
}
