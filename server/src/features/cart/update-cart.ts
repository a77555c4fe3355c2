import type { Cart, cartApi, CartItem } from '@grocer/core/cart/api';
import { applyCartChanges, checkCartSize } from '@grocer/core/cart/cart-changes';
import type { ProductQuantity } from '@grocer/core/catalog/product';
import type { Input } from '@grocer/core/endpoint';
import { notFound } from '@grocer/core/refusal';
import { and, eq, inArray } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { isOwnedBy } from '../../db/ownership';
import { one } from '../../db/rows';
import { products } from '../../db/tables/catalog';
import { carts } from '../../db/tables/shoppers';
import { transact } from '../../db/transact';
import { publish } from '../../live/publish';

export function updateCart(ctx: MemberContext, input: Input<typeof cartApi.update>): Promise<Cart> {
  const { store, userId } = ctx;
  const updatedAt = ctx.clock.now();

  return transact(ctx, async (tx) => {
    const changes = await addProductNames(tx, store.id, input.items);
    // The upsert locks the row, so that concurrent updates apply one after the other.
    const cart = one(
      await tx
        .insert(carts)
        .values({ storeId: store.id, userId, items: [], updatedAt })
        .onConflictDoUpdate({ target: [carts.storeId, carts.userId], set: { updatedAt } })
        .returning(),
    );
    const items = applyCartChanges(cart.items, changes);
    checkCartSize(cart.items, items);

    await tx.update(carts).set({ items }).where(isOwnedBy(carts, ctx));
    publish(tx, { storeId: store.id, userIds: [userId] }, { type: 'changed', topic: 'cart' });
    return { items };
  });
}

async function addProductNames(db: Db, storeId: string, changes: ProductQuantity[]): Promise<CartItem[]> {
  const productIds = changes.map((change) => change.productId);
  const rows = await db
    .select({ id: products.id, name: products.name })
    .from(products)
    .where(and(eq(products.storeId, storeId), inArray(products.id, productIds)));
  const namesById = new Map(rows.map(({ id, name }) => [id, name]));

  return changes.map((change) => {
    const name = namesById.get(change.productId);
    // A removal must succeed even when its product row no longer exists.
    if (name === undefined && change.qty > 0) throw notFound('product');
    return { ...change, name: name ?? '' };
  });
}
