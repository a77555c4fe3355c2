import { randomInt } from 'node:crypto';
import { DEFAULT_BILLING_SETTINGS } from '@grocer/core/billing/settings';
import { BASE_KIND_LABELS, BASE_KINDS } from '@grocer/core/catalog/kinds';
import type { Input } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import { type Store, STORE_CODE_LENGTH, type storesApi } from '@grocer/core/stores/api';
import { DEFAULT_COLOR, DEFAULT_LAYOUT } from '@grocer/core/stores/layout';
import { eq } from 'drizzle-orm';
import { canCreateStore } from '../../access/store-creators';
import type { UserContext } from '../../context';
import { one } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { productTypes } from '../../db/tables/catalog';
import { paymentMethods } from '../../db/tables/payment-methods';
import { branches, storePolicies, type StoreRow, stores } from '../../db/tables/stores';
import { memberships } from '../../db/tables/team';
import { transact, type Tx } from '../../db/transact';
import { getStore } from './get-store';
import { startOrderNumbers } from './order-numbers';

// No 0, O, 1, I or L, which are misread off a poster.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function createStore(
  ctx: UserContext,
  {
    branch,
    primaryColor = DEFAULT_COLOR,
    pricesIncludeTax = DEFAULT_BILLING_SETTINGS.pricesIncludeTax,
    ...fields
  }: Input<typeof storesApi.create>,
): Promise<Store> {
  return transact(ctx, async (tx) => {
    const { email } = one(
      await tx.select({ email: users.email }).from(users).where(eq(users.id, ctx.userId)),
    );
    if (!canCreateStore(ctx.settings, email)) {
      throw new Refusal('forbidden', 'New stores are by invitation. Ask whoever runs this service.');
    }

    const createdAt = ctx.clock.now();
    const store = await insertWithFreeCode(tx, {
      ...fields,
      primaryColor,
      layout: DEFAULT_LAYOUT,
      billing: { ...DEFAULT_BILLING_SETTINGS, pricesIncludeTax },
      createdAt,
    });
    const storeId = store.id;

    await tx.insert(memberships).values({ storeId, userId: ctx.userId, role: 'owner' });
    await tx.insert(branches).values({ storeId, ...branch });
    await tx.insert(storePolicies).values({ storeId });
    await tx
      .insert(productTypes)
      .values([
        ...BASE_KINDS.map((baseKind) => ({ storeId, baseKind, name: BASE_KIND_LABELS[baseKind] })),
        { storeId, baseKind: 'produce', name: 'Produce by weight', sellByWeight: true },
      ]);
    await tx.insert(paymentMethods).values([
      { storeId, kind: 'card', label: 'Card', enabled: false },
      { storeId, kind: 'cod', label: 'Cash on delivery', enabled: true },
      { storeId, kind: 'wallet', label: 'Wallet', enabled: true },
    ]);
    await startOrderNumbers(tx, storeId);
    return getStore({ db: tx, store });
  });
}

async function insertWithFreeCode(
  tx: Tx,
  fields: Omit<typeof stores.$inferInsert, 'code'>,
): Promise<StoreRow> {
  const letters = Array.from(
    { length: STORE_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  );
  const [store] = await tx
    .insert(stores)
    .values({ ...fields, code: letters.join('') })
    .onConflictDoNothing({ target: stores.code })
    .returning();
  return store ?? insertWithFreeCode(tx, fields);
}
