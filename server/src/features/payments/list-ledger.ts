import type { Input } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import type { LedgerEntry, paymentsApi } from '@grocer/core/payments/api';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { ledgerEntries } from '../../db/tables/payments';
import { findOrder } from '../orders/find-order';

export async function listLedger(
  ctx: MemberContext,
  { orderId }: Input<typeof paymentsApi.listLedger>,
): Promise<Page<LedgerEntry>> {
  const order = await findOrder(ctx, orderId);
  const entries = await ctx.db
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.storeId, order.storeId), eq(ledgerEntries.orderId, order.id)))
    .orderBy(ledgerEntries.id);
  return wholeList(entries.map((entry) => ({ ...entry, at: entry.at.toISOString() })));
}
