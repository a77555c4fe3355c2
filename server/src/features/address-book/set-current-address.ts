import { type addressBookApi, MAX_SAVED_ADDRESSES, type SavedAddress } from '@grocer/core/address-book/api';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { MemberContext } from '../../context';
import { isOwnedBy } from '../../db/ownership';
import { one } from '../../db/rows';
import { savedAddresses } from '../../db/tables/shoppers';
import { transact } from '../../db/transact';
import { publishAddressChange } from './publish-address-change';

export function setCurrentAddress(
  ctx: MemberContext,
  input: Input<typeof addressBookApi.setCurrent>,
): Promise<SavedAddress> {
  const fields = { ...input, lastUsedAt: ctx.clock.now() };

  return transact(ctx, async (tx) => {
    const rows = await tx
      .insert(savedAddresses)
      .values({ ...fields, storeId: ctx.store.id, userId: ctx.userId })
      .onConflictDoUpdate({
        target: [savedAddresses.storeId, savedAddresses.userId, savedAddresses.address],
        set: fields,
      })
      .returning();
    const addressCount = await tx.$count(savedAddresses, isOwnedBy(savedAddresses, ctx));
    if (addressCount > MAX_SAVED_ADDRESSES) {
      throw new Refusal('limit_reached', `You can save ${MAX_SAVED_ADDRESSES} addresses. Delete one first.`);
    }
    publishAddressChange(tx, ctx);
    return one(rows);
  });
}
