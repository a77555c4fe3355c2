import type { Download } from '@grocer/core/endpoint';
import { and, eq } from 'drizzle-orm';
import { type RateLimit, spendTry } from '../../access/rate-limit';
import type { UserContext } from '../../context';
import type { Db } from '../../db/connect';
import { isOwnedBy } from '../../db/ownership';
import { one } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { cashUps } from '../../db/tables/cash';
import { products } from '../../db/tables/catalog';
import { deviceTokens } from '../../db/tables/notices';
import { shifts } from '../../db/tables/shifts';
import { carts, favourites, savedAddresses } from '../../db/tables/shoppers';
import { walletEntries } from '../../db/tables/wallets';
import { exportOrders } from './export-orders';
import { hasRider, listMemberships, type Membership } from './memberships';

const EXPORTS_PER_USER: RateLimit = { name: 'data-exports', tries: 10, perMinutes: 60 };

export async function exportData(ctx: UserContext): Promise<Download> {
  const { db, userId } = ctx;
  await spendTry(ctx, EXPORTS_PER_USER, userId);
  const { id, name, email, createdAt } = one(await db.select().from(users).where(eq(users.id, userId)));
  const stores: object[] = [];
  for (const member of await listMemberships(db, userId)) stores.push(await exportStoreData(db, member));

  const content = {
    about:
      "Your data. Amounts are in the smallest unit of each store's currency, such as pence. Times are in UTC.",
    exportedAt: ctx.clock.now(),
    account: { id, name, email, createdAt },
    stores,
  };
  return {
    contentType: 'application/json',
    fileName: 'my-data.json',
    body: JSON.stringify(content, null, 2),
  };
}

async function exportStoreData(db: Db, member: Membership): Promise<object> {
  const { store, role, active, blocked } = member;
  const { address, lat, lng, doorNote } = savedAddresses;
  const { kind, amount, balanceAfter, note, at } = walletEntries;
  const { float, collected, counted, countedAt } = cashUps;
  const [cart] = await db.select().from(carts).where(isOwnedBy(carts, member));
  return {
    name: store.name,
    currency: store.currency,
    membership: { role, active, blocked },
    savedAddresses: await db
      .select({ address, lat, lng, doorNote })
      .from(savedAddresses)
      .where(isOwnedBy(savedAddresses, member)),
    cart: cart?.items ?? [],
    favourites: await db
      .select({ productId: products.id, name: products.name })
      .from(favourites)
      .innerJoin(products, and(eq(products.storeId, store.id), eq(products.id, favourites.productId)))
      .where(isOwnedBy(favourites, member)),
    walletEntries: await db
      .select({ kind, amount, balanceAfter, note, at })
      .from(walletEntries)
      .where(isOwnedBy(walletEntries, member))
      .orderBy(walletEntries.id),
    notifiedDeviceCount: await db.$count(deviceTokens, isOwnedBy(deviceTokens, member)),
    shifts: await db
      .select({ startedAt: shifts.startedAt, endedAt: shifts.endedAt })
      .from(shifts)
      .where(hasRider(shifts, member))
      .orderBy(shifts.startedAt),
    cashUps: await db
      .select({ float, collected, counted, countedAt, note: cashUps.note })
      .from(cashUps)
      .where(hasRider(cashUps, member))
      .orderBy(cashUps.id),
    orders: await exportOrders(db, member),
  };
}
