import type { Cart } from '@grocer/core/cart/api';
import type { MemberContext } from '../../context';
import { isOwnedBy } from '../../db/ownership';
import { carts } from '../../db/tables/shoppers';

export async function getCart(ctx: MemberContext): Promise<Cart> {
  const [cart] = await ctx.db.select().from(carts).where(isOwnedBy(carts, ctx));
  return cart ?? { items: [] };
}
