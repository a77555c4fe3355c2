import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { MAX_FAVOURITES, type ProductIdList, type shopApi } from '@grocer/core/shop/api';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { isOwnedBy } from '../../db/ownership';
import { favourites } from '../../db/tables/shoppers';
import { transact, type Tx } from '../../db/transact';
import { publish } from '../../live/publish';
import { listFavourites } from './list-favourites';

export function setFavourite(
  ctx: MemberContext,
  { productId, isFavourite }: Input<typeof shopApi.setFavourite>,
): Promise<ProductIdList> {
  return transact(ctx, async (tx) => {
    if (isFavourite) await addFavourite(tx, ctx, productId);
    else
      await tx.delete(favourites).where(and(isOwnedBy(favourites, ctx), eq(favourites.productId, productId)));

    publish(tx, { storeId: ctx.store.id, userIds: [ctx.userId] }, { type: 'changed', topic: 'favourites' });
    return listFavourites({ ...ctx, db: tx });
  });
}

async function addFavourite(
  tx: Tx,
  { store, userId, clock }: MemberContext,
  productId: string,
): Promise<void> {
  const { productIds } = await listFavourites({ db: tx, store, userId });
  if (productIds.includes(productId)) return;
  if (productIds.length >= MAX_FAVOURITES) {
    throw new Refusal('limit_reached', `You can keep ${MAX_FAVOURITES} favourites. Remove one first.`);
  }
  await tx
    .insert(favourites)
    .values({ storeId: store.id, userId, productId, createdAt: clock.now() })
    .onConflictDoNothing();
}
