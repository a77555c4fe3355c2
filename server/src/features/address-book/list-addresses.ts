import type { SavedAddress } from '@grocer/core/address-book/api';
import { type Page, wholeList } from '@grocer/core/page';
import { desc } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isOwnedBy } from '../../db/ownership';
import { savedAddresses } from '../../db/tables/shoppers';

export async function listAddresses(ctx: MemberContext): Promise<Page<SavedAddress>> {
  return wholeList(
    await ctx.db
      .select()
      .from(savedAddresses)
      .where(isOwnedBy(savedAddresses, ctx))
      .orderBy(desc(savedAddresses.lastUsedAt)),
  );
}
