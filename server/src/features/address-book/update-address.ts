import type { addressBookApi, SavedAddress } from '@grocer/core/address-book/api';
import type { Input } from '@grocer/core/endpoint';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isOwnedBy } from '../../db/ownership';
import { found } from '../../db/rows';
import { savedAddresses } from '../../db/tables/shoppers';
import { transact } from '../../db/transact';
import { refuseDuplicate } from '../../db/violations';
import { publishAddressChange } from './publish-address-change';

export function updateAddress(
  ctx: MemberContext,
  { addressId, ...fields }: Input<typeof addressBookApi.update>,
): Promise<SavedAddress> {
  return transact(ctx, async (tx) => {
    const rows = await tx
      .update(savedAddresses)
      .set(fields)
      .where(and(isOwnedBy(savedAddresses, ctx), eq(savedAddresses.id, addressId)))
      .returning()
      .catch(refuseDuplicate('saved_addresses_address', "You've already saved this address.", 'address'));
    publishAddressChange(tx, ctx);
    return found(rows, 'address');
  });
}
