import type { Input } from '@grocer/core/endpoint';
import { notFound } from '@grocer/core/refusal';
import type { shopApi } from '@grocer/core/shop/api';
import type { PublicStore } from '@grocer/core/shop/public-store';
import type { PublicContext } from '../../context';
import { getStore } from '../stores/get-store';
import { findStoreByCode } from '../stores/load-store';

export async function findStore(
  { db }: PublicContext,
  { code }: Input<typeof shopApi.findStore>,
): Promise<PublicStore> {
  const store = await findStoreByCode(db, code);
  if (!store) throw notFound('shop');
  return getStore({ db, store });
}
