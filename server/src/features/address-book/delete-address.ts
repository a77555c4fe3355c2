import type { addressBookApi, SavedAddress } from '@grocer/core/address-book/api';
import type { Input } from '@grocer/core/endpoint';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isOwnedBy } from '../../db/ownership';
import { found } from '../../db/rows';
import { savedAddresses } from '../../db/tables/shoppers';
import { transact } from '../../db/transact';
import { publishAddressChange } from './publish-address-change';

export function deleteAddress(
  ctx: MemberContext,
  { addressId }: Input<typeof addressBookApi.delete>,
): Promise<SavedAddress> {
  return transact(ctx, async (tx) => {
    const rows = await tx
      .delete(savedAddresses)
      .where(and(isOwnedBy(savedAddresses, ctx), eq(savedAddresses.id, addressId)))
      .returning();
    publishAddressChange(tx, ctx);
    return found(rows, 'address');
  });
}
