import type { billingApi } from '@grocer/core/billing/api';
import type { BillingSettings } from '@grocer/core/billing/settings';
import type { Input } from '@grocer/core/endpoint';
import { eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { one } from '../../db/rows';
import { stores } from '../../db/tables/stores';
import { transact } from '../../db/transact';
import { announceChange } from '../../live/publish';

export function updateBillingSettings(
  ctx: MemberContext,
  changes: Input<typeof billingApi.updateSettings>,
): Promise<BillingSettings> {
  return transact(ctx, async (tx) => {
    const store = one(
      await tx
        .update(stores)
        .set({ billing: sql`${stores.billing} || ${JSON.stringify(changes)}::jsonb`, billingConfirmed: true })
        .where(eq(stores.id, ctx.store.id))
        .returning(),
    );
    announceChange(tx, store.id, 'store');
    return store.billing;
  });
}
