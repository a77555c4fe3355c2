import type { Input } from '@grocer/core/endpoint';
import type { shopApi } from '@grocer/core/shop/api';
import type { PublicStore } from '@grocer/core/shop/public-store';
import { eq } from 'drizzle-orm';
import type { PublicContext } from '../../context';
import { found } from '../../db/rows';
import { stores } from '../../db/tables/stores';
import { getStore } from '../stores/get-store';

export async function findStore(
  { db }: PublicContext,
  { code }: Input<typeof shopApi.findStore>,
): Promise<PublicStore> {
  const store = found(await db.select().from(stores).where(eq(stores.code, code)), 'shop');
  return getStore({ db, store });
}
