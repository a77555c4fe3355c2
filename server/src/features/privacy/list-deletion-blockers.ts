import { CHARGE_IN_PROGRESS_MESSAGE } from '@grocer/core/cards/charge';
import { moneyFormatter } from '@grocer/core/money';
import { type Page, wholeList } from '@grocer/core/page';
import type { DeletionBlocker } from '@grocer/core/privacy/api';
import { plural } from '@grocer/core/words';
import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { isClaimedBy, isOpenOrder } from '../../db/order-conditions';
import { isOwnedBy } from '../../db/ownership';
import { cardCharges } from '../../db/tables/cards';
import { cashCollections, riderFloats } from '../../db/tables/cash';
import { isUnsettled, orders } from '../../db/tables/orders';
import { wallets } from '../../db/tables/wallets';
import { countOwners } from '../team/update-membership';
import { hasRider, isPlacedBy, listMemberships, type Membership } from './memberships';

export async function listDeletionBlockers({
  db,
  userId,
}: {
  db: Db;
  userId: string;
}): Promise<Page<DeletionBlocker>> {
  const blockers: DeletionBlocker[] = [];
  for (const member of await listMemberships(db, userId)) {
    const checks = [...(await runCustomerChecks(db, member)), ...(await runTeamChecks(db, member))];
    for (const { isBlocking, kind, message } of checks) {
      if (isBlocking) blockers.push({ kind, message, store: member.store });
    }
  }
  return wholeList(blockers);
}

interface Check extends Pick<DeletionBlocker, 'kind' | 'message'> {
  isBlocking: boolean;
}

async function runCustomerChecks(db: Db, member: Membership): Promise<Check[]> {
  const openOrderCount = await db.$count(orders, and(isPlacedBy(member), isOpenOrder));
  const unsettledOrderCount = await db.$count(orders, and(isPlacedBy(member), isUnsettled(orders)));
  const pendingChargeCount = await db.$count(
    cardCharges,
    and(isOwnedBy(cardCharges, member), isNotNull(cardCharges.nextSyncAt)),
  );
  // Read last, because an order or a charge that completes during the reads above can credit the wallet.
  const [wallet] = await db.select().from(wallets).where(isOwnedBy(wallets, member));
  const balance = wallet?.balance ?? 0;
  return [
    {
      kind: 'wallet_balance',
      isBlocking: balance > 0,
      message: `Your wallet holds ${moneyFormatter(member.store.currency, 'en')(balance)}. Spend it, or ask the shop to pay it out.`,
    },
    {
      kind: 'open_orders',
      isBlocking: openOrderCount > 0,
      message: `You have ${plural(openOrderCount, 'open order')}. Wait until you have your shopping, or cancel.`,
    },
    {
      kind: 'unsettled_orders',
      isBlocking: unsettledOrderCount > 0,
      message: `There is money to pay or get back on ${plural(unsettledOrderCount, 'order')}. Ask the shop to settle it.`,
    },
    {
      kind: 'pending_card_payment',
      isBlocking: pendingChargeCount > 0 && openOrderCount === 0,
      message: CHARGE_IN_PROGRESS_MESSAGE,
    },
  ];
}

async function runTeamChecks(db: Db, member: Membership): Promise<Check[]> {
  const { store, userId, role, active } = member;
  const isAssigned = or(eq(orders.riderId, userId), isClaimedBy(userId));
  const assignedOrderCount = await db.$count(
    orders,
    and(eq(orders.storeId, store.id), isOpenOrder, isAssigned),
  );
  const floatCount = await db.$count(riderFloats, hasRider(riderFloats, member));
  const uncountedCollectionCount = await db.$count(
    cashCollections,
    and(hasRider(cashCollections, member), isNull(cashCollections.cashUpId)),
  );
  return [
    {
      kind: 'last_owner',
      isBlocking: role === 'owner' && active && !store.closed && (await countOwners(db, store.id)) === 1,
      message:
        'You are the only owner. Under More, make someone else an owner in Team, or close the store in Advanced.',
    },
    {
      kind: 'assigned_orders',
      isBlocking: assignedOrderCount > 0,
      message: `You have ${plural(assignedOrderCount, 'order')} to pick or deliver. Finish, or hand over to a colleague.`,
    },
    {
      kind: 'uncounted_cash',
      isBlocking: floatCount + uncountedCollectionCount > 0,
      message: "You still hold the shop's cash. Ask the shop to cash you up.",
    },
  ];
}
