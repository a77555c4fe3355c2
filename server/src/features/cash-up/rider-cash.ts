import type { cashUpApi, RiderCash } from '@grocer/core/cash-up/api';
import type { Input, Output } from '@grocer/core/endpoint';
import { type Page, wholeList } from '@grocer/core/page';
import { notFound } from '@grocer/core/refusal';
import { isStaff, RIDERS, type Role } from '@grocer/core/team/roles';
import { and, eq, inArray, isNotNull, isNull, sql, sum } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import type { MemberContext } from '../../context';
import type { Db } from '../../db/connect';
import { found } from '../../db/rows';
import { users } from '../../db/tables/auth';
import { cashCollections, riderFloats } from '../../db/tables/cash';
import { shifts } from '../../db/tables/shifts';
import { memberships } from '../../db/tables/team';
import { listCollections } from './collections';

interface CashHolder extends RiderCash {
  role: Role;
  isActive: boolean;
}

export async function listRiderCash({ db, store }: MemberContext): Promise<Page<RiderCash>> {
  const holders = await listCashHolders(db, store.id);
  return wholeList(
    holders.filter(
      ({ expected, isActive, role, isOnShift }) =>
        expected > 0 || (isActive && (role === 'rider' || isOnShift)),
    ),
  );
}

export async function getRiderCash(
  { db, store, role, userId }: MemberContext,
  { riderId }: Input<typeof cashUpApi.getRiderCash>,
): Promise<Output<typeof cashUpApi.getRiderCash>> {
  if (!isStaff(role) && riderId !== userId) throw notFound('rider');
  return {
    ...(await findRiderCash(db, store.id, riderId)),
    collections: await listCollections(db, { storeId: store.id, riderId, cashUpId: null }),
  };
}

export async function findRiderCash(db: Db, storeId: string, riderId: string): Promise<RiderCash> {
  return found(await listCashHolders(db, storeId, riderId), 'rider');
}

/** Lists the members who may ride, and former ones whose cash has not been counted. */
async function listCashHolders(db: Db, storeId: string, riderId?: string): Promise<CashHolder[]> {
  const isUncounted = and(eq(cashCollections.storeId, storeId), isNull(cashCollections.cashUpId));
  const holderIds = union(
    db
      .select({ id: memberships.userId })
      .from(memberships)
      .where(and(eq(memberships.storeId, storeId), inArray(memberships.role, RIDERS), memberships.active)),
    db.select({ id: riderFloats.riderId }).from(riderFloats).where(eq(riderFloats.storeId, storeId)),
    db.select({ id: cashCollections.riderId }).from(cashCollections).where(isUncounted),
  );
  const collected = db
    .select({ riderId: cashCollections.riderId, total: sum(cashCollections.amount).as('collected_total') })
    .from(cashCollections)
    .where(isUncounted)
    .groupBy(cashCollections.riderId)
    .as('collected');

  const rows = await db
    .select({
      riderId: users.id,
      riderName: users.name,
      role: memberships.role,
      isActive: memberships.active,
      isOnShift: isNotNull(shifts.id).mapWith(Boolean),
      float: sql`coalesce(${riderFloats.amount}, 0)`.mapWith(Number),
      collected: sql`coalesce(${collected.total}, 0)`.mapWith(Number),
    })
    .from(users)
    .innerJoin(memberships, and(eq(memberships.storeId, storeId), eq(memberships.userId, users.id)))
    .leftJoin(collected, eq(collected.riderId, users.id))
    .leftJoin(riderFloats, and(eq(riderFloats.storeId, storeId), eq(riderFloats.riderId, users.id)))
    .leftJoin(shifts, and(eq(shifts.storeId, storeId), eq(shifts.riderId, users.id), isNull(shifts.endedAt)))
    .where(and(inArray(users.id, holderIds), riderId ? eq(users.id, riderId) : undefined))
    .orderBy(users.name);
  return rows.map((row) => ({ ...row, expected: row.float + row.collected }));
}
